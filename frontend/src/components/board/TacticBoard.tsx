import { pageOf, type Board } from '@hoops/core/board/board.ts';
import { frameCount } from '@hoops/core/board/frames.ts';
import { BOARD_VIEWS, type Extent } from '@hoops/core/board/picture.ts';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ChangeBoard } from '@/hooks/plays/useBoard';
import { useObserved } from '@/hooks/useObserved';
import { useObservedAfterPaint } from '@/hooks/useObservedAfterPaint';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import type { Observable } from '@/observable';
import { TOUCH, useIsWide } from '@/theme/layout';
import { whileShown } from '../ui/whileShown';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { BoardButtons, BUTTON_GAP } from './BoardButtons';
import { BoardCourt } from './BoardCourt';
import { Dock } from './Dock';
import { FrameDetails } from './FrameDetails';
import { PlayScript, SCRIPT_ROOM } from './PlayScript';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

const BUTTON_ROOM = TOUCH + BUTTON_GAP;

/** The buttons go beside the court or under it, whichever leaves the larger court. `spare` is the height left over. */
function fitCourt(room: Size, aspect: number, buttons: number): { width: number; beside: boolean; spare: number } {
  const besideButtons = Math.min(room.width - buttons, room.height * aspect);
  const overButtons = Math.min(room.width, (room.height - buttons) * aspect);
  if (besideButtons > overButtons) return { width: besideButtons, beside: true, spare: 0 };
  return { width: overButtons, beside: false, spare: room.height - buttons - overButtons / aspect };
}

interface TacticBoardProps {
  store: Observable<Board>;
  change: ChangeBoard;
  extent: Extent;
  onExtent: (extent: Extent) => void;
  onPreview: () => void;
}

type Editing = Pick<TacticBoardProps, 'store' | 'change'>;

/** It has a text field, so it cannot follow late. */
function OpenFrameDetails({ store, ...details }: Editing & { onDone?: () => void }): ReactElement {
  return <FrameDetails board={useObserved(store)} {...details} />;
}

interface FrameSheetProps extends Editing {
  visible: boolean;
  title: string;
  onClose: () => void;
}

const FrameSheet = whileShown(function FrameSheet({ store, change, ...sheet }: FrameSheetProps) {
  return (
    <Sheet {...sheet}>
      <OpenFrameDetails store={store} change={change} onDone={sheet.onClose} />
    </Sheet>
  );
});

export const TacticBoard = memo(function TacticBoard({
  store,
  change,
  extent,
  onExtent,
  onPreview,
}: TacticBoardProps): ReactElement {
  const t = useStrings(boardStrings);
  // What only describes the play follows the court a moment later.
  const described = useObservedAfterPaint(store);
  const isWide = useIsWide();
  const { frames, at } = pageOf(described);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [detailed, setDetailed] = useState(false);
  const openFrame = useCallback(() => setDetailed(true), []);
  const closeFrame = useCallback(() => setDetailed(false), []);

  const whole = BOARD_VIEWS[extent];
  const { width, beside, spare } = fitCourt(room, whole.width / whole.height, isWide ? 0 : BUTTON_ROOM);

  const { past, future } = described.history;
  const editing = { store, change };
  const count = frameCount(frames);
  const title = t('frameOf', { frame: at + 1, count });
  const buttons = (
    <BoardButtons
      {...{ change, extent, onExtent }}
      canUndo={past.length > 0}
      canRedo={future.length > 0}
      upright={beside}
    />
  );

  return (
    <GestureHandlerRootView style={[styles.board, isWide && styles.panes]}>
      <View
        testID="stage"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
        style={styles.stage}
      >
        <View style={[styles.staged, beside && styles.beside, isWide && styles.centred]}>
          {!isWide && spare > SCRIPT_ROOM && <PlayScript board={described} change={change} height={spare} />}
          <View style={styles.centred}>
            {width > 0 && <BoardCourt key={extent} {...editing} whole={whole} width={width} />}
          </View>
          {!isWide && buttons}
        </View>
      </View>
      {isWide ? (
        <Column gap={8} style={styles.sidePane}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Card look="outlined">
              <Txt kind="heading" role="heading">
                {title}
              </Txt>
              <OpenFrameDetails {...editing} />
            </Card>
          </ScrollView>
          {buttons}
          <Dock board={described} change={change} onPreview={onPreview} />
        </Column>
      ) : (
        <>
          <Dock board={described} change={change} onPreview={onPreview} onOpenFrame={openFrame} />
          <FrameSheet {...editing} visible={detailed} title={title} onClose={closeFrame} />
        </>
      )}
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({
  board: { flex: 1, paddingHorizontal: 6, paddingBottom: 8 },
  panes: { flexDirection: 'row', gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  stage: { flex: 1 },
  // Out of the flow, so that the court's own size never feeds back into the room that it is fitted to.
  staged: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', gap: BUTTON_GAP },
  beside: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  sidePane: { width: 350 },
});
