import { zoomOn, type BoardLayout } from '@hoops/core/lineup/layout.ts';
import { POSITIONS } from '@hoops/core/player/terms.ts';
import type { RosterEntry } from '@hoops/core/teams/team.ts';
import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useIsBelow, useIsCarried, type Drag } from '@/hooks/lineup/useDrag';
import { OWN_LAYER } from '@/platform/ownLayer';
import { Gliding } from './Gliding';
import { COURT_TOKEN_WIDTH, Token } from './Token';

interface StarterProps {
  entry: RosterEntry;
  name: string;
  index: number;
  layout: BoardLayout;
  drag: Drag;
  selected: boolean;
}

/** A player on the court, drawn above the spot's button. They fade while another hovers to take their place. */
export const Starter = memo(function Starter({
  entry,
  name,
  index,
  layout,
  drag,
  selected,
}: StarterProps): ReactElement {
  const { bench, court, spots } = layout;
  const isBelow = useIsBelow(drag, index);
  const carried = useIsCarried(drag, entry.id);
  const yielding = useAnimatedStyle(() => ({ opacity: withTiming(isBelow.get() ? 0.2 : 1, { duration: 120 }) }));
  return (
    <Gliding
      to={spots[index]!}
      from={{ x: bench.x + bench.width / 2, y: bench.y }}
      width={COURT_TOKEN_WIDTH}
      zoom={zoomOn(court)}
      jump={carried}
    >
      <Animated.View style={[OWN_LAYER, yielding]}>
        {!carried && <Token player={entry} name={name} spot={POSITIONS[index]} active={selected} />}
      </Animated.View>
    </Gliding>
  );
});
