import { pageOf, type Board } from '@hoops/core/board/board.ts';
import { handlesOf } from '@hoops/core/board/grip.ts';
import { pictureOf } from '@hoops/core/board/picture.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import { memo, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCourtInks } from '@/hooks/court/useCourtInks';
import type { ChangeBoard } from '@/hooks/plays/useBoard';
import { useBoardTouch } from '@/hooks/plays/useBoardTouch';
import { useObserved } from '@/hooks/useObserved';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { boardStrings } from '@/i18n/board';
import { useStrings } from '@/i18n/strings';
import type { Observable } from '@/observable';
import { CourtFloor } from '../court/CourtFloor';
import { IconButton } from '../ui/Button';
import { ProblemMarks } from './FrameLines';
import { FramePicture } from './FramePicture';
import { Handles, UnderFinger } from './UnderFinger';

interface BoardCourtProps {
  store: Observable<Board>;
  change: ChangeBoard;
  /** What shows without zoom. Give the court a new `key` with another. */
  whole: CourtView;
  width: number;
}

/** The only part that renders between a stroke and its picture. */
function OpenFrame({ store, ...court }: { store: Observable<Board>; view: CourtView; width: number }): ReactElement {
  const { view, width } = court;
  const board = useObserved(store);
  const reducedMotion = useReducedMotion();
  const { frames, at } = pageOf(board);
  const picture = useMemo(() => pictureOf(frames, at, view), [frames, at, view]);
  const earlier = useMemo(() => (at > 0 ? pictureOf(frames, at - 1, view) : undefined), [frames, at, view]);
  return (
    <>
      {/* A marker that was just dropped is already there, and a zoom moves them all. */}
      <FramePicture
        key={`${view.x} ${view.y} ${view.width} ${width}`}
        {...{ picture, earlier }}
        editable
        selected={board.selected}
        glides={!reducedMotion && board.tool !== 'move'}
        {...court}
      />
      <ProblemMarks picture={picture} view={view} />
      <Handles handles={handlesOf(board, picture)} {...court} />
    </>
  );
}

export const BoardCourt = memo(function BoardCourt({ store, change, whole, width }: BoardCourtProps): ReactElement {
  const t = useStrings(boardStrings);
  const { apron } = useCourtInks();
  const at = useSyncExternalStore(store.subscribe, () => pageOf(store.get()).at);
  const tool = useSyncExternalStore(store.subscribe, () => store.get().tool);
  const [view, setView] = useState(whole);
  const { gesture, live } = useBoardTouch({ store, whole, view, width, change, onView: setView });

  // During a pinch the picture is stretched. When it ends, the court is drawn sharp for the new view.
  const { camera } = live;
  const stretched = useAnimatedStyle(() => {
    const { x, y, width: metres } = camera.get();
    const scale = width / metres;
    return {
      transform: [
        { translateX: (view.x - x) * scale },
        { translateY: (view.y - y) * scale },
        { scale: view.width / metres },
      ],
    };
  });

  function zoomOut(): void {
    camera.set(whole);
    setView(whole);
  }

  const court = { view, width };
  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('court', { frame: at + 1 })}
          testID="board"
          collapsable={false}
          style={[styles.window, { backgroundColor: apron }]}
        >
          <Animated.View style={[styles.picture, stretched]}>
            <CourtFloor {...court}>
              <OpenFrame store={store} {...court} />
              <UnderFinger live={live} tool={tool} {...court} />
            </CourtFloor>
          </Animated.View>
        </View>
      </GestureDetector>
      {view.width < whole.width && (
        <IconButton
          round
          look="primary"
          icon="contract"
          label={t('zoomOut')}
          onPress={zoomOut}
          style={styles.zoomOut}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  window: { borderRadius: 18, overflow: 'hidden' },
  picture: { transformOrigin: 'top left', pointerEvents: 'none' },
  zoomOut: { position: 'absolute', right: 8, bottom: 8 },
});
