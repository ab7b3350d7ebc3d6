import { openBoard } from '@hoops/core/board/board.ts';
import { drawStroke } from '@hoops/core/board/draw.ts';
import { newPlay } from '@hoops/core/board/formations.ts';
import { BOARD_VIEWS } from '@hoops/core/board/picture.ts';
import { LEGEND } from '@hoops/core/catalog/legend.ts';
import { SPOTS } from '@hoops/core/court/spots.ts';
import noop from 'lodash/noop.js';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useClock } from '@/hooks/court/useClock';
import { useAccount } from '@/hooks/useAccount';
import { observable } from '@/observable';
import { whenIdle } from '@/platform/idle';
import { BoardCourt } from '../board/BoardCourt';
import { Sheet } from '../ui/Sheet';
import { DiagramThumbnail } from './DiagramThumbnail';
import { Example } from './HowToRead';

function Diagram(): ReactElement {
  return <Example symbol="pass" time={useClock({ running: false, speed: 1, until: 0, loops: false })} />;
}

function DrawnPlay(): ReactElement {
  const points = [SPOTS.leftCorner, SPOTS.leftBlock, SPOTS.rightWing];
  const drawn = drawStroke(newPlay(), 0, { tool: 'auto', actor: 'O3', carriesOn: false, points, reach: 1 });
  const store = observable(openBoard('frames' in drawn ? drawn.frames : newPlay()));
  return (
    <GestureHandlerRootView>
      <BoardCourt store={store} change={noop} whole={BOARD_VIEWS.full} width={300} />
    </GestureHandlerRootView>
  );
}

const SCENES = [
  () => <DiagramThumbnail frames={LEGEND.shot.frames} />,
  () => <Diagram />,
  () => (
    <Sheet visible={false} title="" onClose={noop}>
      {null}
    </Sheet>
  ),
];

const COACH_SCENES = [...SCENES, () => <DrawnPlay />];

/**
 * A browser compiles and runs a library when it is first used, which would take most of the 100 ms in which a tap must
 * open a court. So each kind of court is mounted once in idle time, and taken away before it is painted.
 */
export function Rehearsal(): ReactElement | null {
  const scenes = useAccount().coachModeOn ? COACH_SCENES : SCENES;
  const [next, setNext] = useState(0);
  const [shown, setShown] = useState<number>();
  useEffect(() => {
    if (next < scenes.length) void whenIdle().then(() => setShown(next));
  }, [next, scenes]);
  const Scene = shown === next && scenes[next];
  if (!Scene) return null;
  return (
    // A ref is set while React commits, so the update takes the scene away in the same task.
    <View ref={() => setNext(next + 1)} style={styles.unseen}>
      <Scene />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
