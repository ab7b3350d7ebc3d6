import type { RosterEntry } from '@hoops/core/teams/team.ts';
import { TOKEN } from '@hoops/core/lineup/layout.ts';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Drag } from '@/hooks/lineup/useDrag';
import type { LineupWords } from '@/hooks/lineup/useLineupWords';
import { OWN_LAYER } from '@/platform/ownLayer';
import { themedStyles } from '@/theme/usePalette';
import { tokenAt } from './placement';
import { COURT_TOKEN_WIDTH, Token } from './Token';

interface CarriedTokenProps {
  drag: Drag;
  roster: RosterEntry[];
  words: LineupWords;
}

/** The copy under the finger. It lies above the whole board, since the bench would clip the token itself. */
export function CarriedToken({ drag, roster, words }: CarriedTokenProps): ReactElement | undefined {
  const { carry } = drag;
  const entryId = useSyncExternalStore(carry.subscribe, () => carry.get()?.entryId);
  const player = roster.find(({ id }) => id === entryId);
  return player && <InTheAir drag={drag} player={player} name={words.shortName(player.id)} />;
}

function InTheAir({ drag, player, name }: { drag: Drag; player: RosterEntry; name: string }): ReactElement {
  const styles = useStyles();
  const { x, y, scale, grip, slack } = drag;
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + grip.get().x * slack.get() },
      { translateY: y.get() + grip.get().y * slack.get() },
      { scale: scale.get() },
    ],
  }));
  return (
    <Animated.View testID="carried-token" style={[tokenAt({ x: 0, y: 0 }, COURT_TOKEN_WIDTH), styles.layer, motion]}>
      <View style={styles.shadow} />
      <Token player={player} name={name} active />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...OWN_LAYER, pointerEvents: 'none' },
  shadow: {
    position: 'absolute',
    alignSelf: 'center',
    top: TOKEN.above - TOKEN.disc / 2,
    width: TOKEN.disc,
    height: TOKEN.disc,
    borderRadius: TOKEN.disc / 2,
    boxShadow: `0 6px 14px ${colors.scrim}`,
  },
}));
