import { pageOf, type Board } from '@hoops/core/board/board.ts';
import { frameCount } from '@hoops/core/board/frames.ts';
import { BOARD_VIEWS, extentOf, type Extent } from '@hoops/core/board/picture.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ChangeBoard } from '@/hooks/plays/useBoard';
import { useFrameWords } from '@/hooks/plays/useFrameWords';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import { TOUCH, useIsWide } from '@/theme/layout';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { BoardButtons, BUTTON_GAP } from './BoardButtons';
import { BoardCourt } from './BoardCourt';
import { Dock } from './Dock';
import { FrameActions, FrameDetails } from './FrameDetails';

const BUTTON_ROOM = TOUCH + BUTTON_GAP;
const SUMMARY_ROOM = 96;

interface TacticBoardProps {
  board: Board;
  change: ChangeBoard;
  onPreview: () => void;
}

/** The coach's last choice, except that a play which reaches into the back court is shown whole. */
function useExtent(needed: Extent): [Extent, (extent: Extent) => void] {
  const [preferred = 'full', prefer] = useDeviceValue<Extent>('plays.extent');
  const [chosenFor, setChosenFor] = useState<Extent>();
  const choose = useCallback(
    (extent: Extent) => {
      setChosenFor(needed);
      prefer(extent);
    },
    [needed, prefer],
  );
  return [needed === 'full' && chosenFor !== 'full' ? 'full' : preferred, choose];
}

export function TacticBoard({ board, change, onPreview }: TacticBoardProps): ReactElement {
  const t = useStrings(boardStrings);
  const words = useFrameWords();
  const isWide = useIsWide();
  const { frames, at } = pageOf(board);
  const [extent, setExtent] = useExtent(extentOf(frames));
  const [room, setRoom] = useState<LayoutRectangle>();
  const [detailed, setDetailed] = useState(false);
  const openFrame = useCallback(() => setDetailed(true), []);
  const closeFrame = (): void => setDetailed(false);

  // A full court on a phone leaves room at its side, and half of one above it.
  const whole = BOARD_VIEWS[extent];
  const beside = !isWide && extent === 'full';
  const under = !isWide && !beside;
  const aspect = whole.width / whole.height;
  const height = (room?.height ?? 0) - (under ? BUTTON_ROOM : 0);
  const width = Math.min((room?.width ?? 0) - (beside ? BUTTON_ROOM : 0), height * aspect);

  const { past, future } = board.history;
  const editing = { board, change };
  const title = t('frameOf', { frame: at + 1, count: frameCount(frames) });
  const note = words.note(frames[at]!);
  const buttons = (
    <BoardButtons
      {...{ change, extent }}
      onExtent={setExtent}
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
          {under && height - width / aspect > SUMMARY_ROOM && (
            <ScrollView contentContainerStyle={styles.summary}>
              <Txt kind="section" tone="blueText">
                {title}
              </Txt>
              {!!note && <Txt kind="strong">{note}</Txt>}
              <FrameActions {...editing} />
            </ScrollView>
          )}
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
              <FrameDetails {...editing} />
            </Card>
          </ScrollView>
          {buttons}
          <Dock {...editing} onPreview={onPreview} />
        </Column>
      ) : (
        <>
          <Dock {...editing} onPreview={onPreview} onOpenFrame={openFrame} />
          <Sheet visible={detailed} title={title} onClose={closeFrame}>
            <FrameDetails {...editing} onDone={closeFrame} />
          </Sheet>
        </>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, paddingHorizontal: 6, paddingBottom: 8 },
  panes: { flexDirection: 'row', gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  stage: { flex: 1 },
  // Out of the flow, so that the court's own size never feeds back into the room that it is fitted to.
  staged: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', gap: BUTTON_GAP },
  beside: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  summary: { gap: 8, paddingHorizontal: 14, paddingVertical: 6 },
  sidePane: { width: 350 },
});
