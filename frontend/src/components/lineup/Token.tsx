import { TOKEN } from '@hoops/core/lineup/layout.ts';
import type { Position } from '@hoops/core/player/terms.ts';
import { memo, type ReactElement } from 'react';
import { View, type TextProps } from 'react-native';
import type { TokenPlayer } from '@/hooks/lineup/useLineupWords';
import { lineupStrings } from '@/i18n/lineup';
import { useStrings } from '@/i18n/strings';
import { themedStyles } from '@/theme/usePalette';
import { Avatar } from '../ui/Avatar';
import { Txt, type Tone } from '../ui/Txt';

export const COURT_TOKEN_WIDTH = 88;
const RING = 3;

interface TokenProps {
  player: TokenPlayer;
  name: string;
  /** Where the player starts, if they do. */
  spot?: Position;
  /** In hand: selected, or being dragged. */
  active?: boolean;
}

/** A token's size is fixed by the court. Its button's label has everything for those who need larger text. */
function Print(props: TextProps & { tone: Tone }): ReactElement {
  return <Txt kind="strong" numberOfLines={1} allowFontScaling={false} {...props} />;
}

function Rating({ player: { overall, available } }: Pick<TokenProps, 'player'>): ReactElement | null {
  const t = useStrings(lineupStrings);
  const styles = useStyles();
  if (overall === undefined) return null;
  const out = available === false;
  if (overall !== null && !out) {
    return (
      <View style={[styles.tag, styles.rated]}>
        <Print tone="card" style={styles.figure}>
          {overall}
        </Print>
      </View>
    );
  }
  return (
    <View style={[styles.tag, out && styles.out]}>
      <Print tone={out ? 'redText' : 'muted'} style={styles.small}>
        {t(out ? 'unavailable' : 'unrated')}
      </Print>
    </View>
  );
}

export const Token = memo(function Token({ player, name, spot, active }: TokenProps): ReactElement {
  const styles = useStyles();
  const misplaced = spot !== undefined && spot !== player.position;
  return (
    <View aria-hidden style={styles.token}>
      <View style={[styles.disc, spot && styles.starting, active && styles.active]}>
        <Avatar name={player.name} url={player.avatarUrl} size={TOKEN.disc - 2 * RING} />
        {player.number !== null && (
          <View style={[styles.badge, styles.number]}>
            <Print tone="text" style={styles.small}>
              {player.number}
            </Print>
          </View>
        )}
        <View style={[styles.badge, styles.position, misplaced && styles.misplaced]}>
          <Print tone={misplaced ? 'amberText' : 'muted'} style={styles.small}>
            {player.position}
          </Print>
        </View>
      </View>
      <Rating player={player} />
      <View
        style={[
          styles.plate,
          (spot || active) && styles.raisedPlate,
          player.overall === undefined && styles.plainPlate,
        ]}
      >
        {spot && (
          <Print tone="blueText" style={styles.small}>
            {spot}
          </Print>
        )}
        <Print tone="text" style={styles.name}>
          {name}
        </Print>
      </View>
    </View>
  );
});

export function OpenSpot({ spot, inviting }: { spot: Position; inviting?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.token}>
      <View style={[styles.disc, styles.open, inviting && styles.inviting]}>
        <Print tone={inviting ? 'blueText' : 'muted'}>{spot}</Print>
      </View>
    </View>
  );
}

const centre = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  token: {
    alignItems: 'center',
    paddingTop: TOKEN.above - TOKEN.disc / 2,
    paddingHorizontal: 2,
    pointerEvents: 'none',
  },
  disc: {
    ...centre,
    width: TOKEN.disc,
    height: TOKEN.disc,
    borderRadius: TOKEN.disc / 2,
    borderWidth: RING,
    borderColor: colors.blueTint,
    backgroundColor: colors.blueTint,
  },
  starting: { borderColor: colors.blue },
  active: { borderColor: colors.amber },
  open: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.card },
  inviting: { borderColor: colors.blueText, backgroundColor: colors.blueTint },
  badge: {
    ...centre,
    position: 'absolute',
    top: -7,
    minWidth: 20,
    height: 17,
    paddingHorizontal: 2,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  number: { left: -8 },
  position: { right: -8 },
  misplaced: { borderStyle: 'dashed', borderColor: colors.amberText, backgroundColor: colors.amberTint },
  tag: { ...centre, height: 18, marginTop: -11, paddingHorizontal: 6, borderRadius: 9, backgroundColor: colors.fill },
  rated: { minWidth: 30, backgroundColor: colors.text },
  out: { backgroundColor: colors.redTint },
  plate: { ...centre, flexDirection: 'row', gap: 4, maxWidth: '100%', height: 18, marginTop: 2, borderRadius: 7 },
  raisedPlate: { paddingHorizontal: 6, backgroundColor: colors.card },
  plainPlate: { marginTop: 4 },
  small: { flexShrink: 0, fontSize: 10, lineHeight: 14 },
  figure: { fontSize: 13, lineHeight: 16 },
  name: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
}));
