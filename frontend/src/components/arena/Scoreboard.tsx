import { leaderOf, sidesOf, type Challenge } from '@hoops/core/arena/challenge.ts';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { arenaStrings } from '@/i18n/arena';
import { BLANK, useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { themedStyles } from '@/theme/usePalette';
import { Column, EvenRow } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Both gains side by side, one's own first. Whoever is ahead is solid blue. */
export function Scoreboard({ challenge }: { challenge: Challenge }): ReactElement | null {
  const t = useStrings(arenaStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const styles = useStyles();
  const { mine, theirs } = sidesOf(challenge, useAccount().id);
  const { standings, startRatings, players } = challenge;
  if (!standings || !startRatings) return null;
  const leader = leaderOf({ from: standings.from.gain, to: standings.to.gain });

  return (
    <EvenRow gap={8}>
      {[mine, theirs].map((side) => {
        const { gain, level } = standings[side];
        const start = startRatings[side];
        const tone = side === leader ? 'onBlue' : 'text';
        return (
          <Column key={side} accessible gap={2} style={[styles.side, side === leader && styles.ahead]}>
            <Txt kind="label" tone={tone} centered numberOfLines={1}>
              {side === mine ? t('you') : players[side].displayName}
            </Txt>
            <Txt kind="result" tone={gain === null ? 'muted' : tone} centered>
              {gain === null ? BLANK : format.change(gain)}
            </Txt>
            <Txt kind="caption" tone={tone} centered>
              {gain === null ? t('noRetest', { start }) : t('fromTo', { start, now: start + gain })}
            </Txt>
            <Txt kind="caption" tone={tone} centered>
              {term(`level.${level}`)}
            </Txt>
          </Column>
        );
      })}
    </EvenRow>
  );
}

const useStyles = themedStyles((colors) => ({
  side: { flexGrow: 1, paddingVertical: 14, paddingHorizontal: 8, borderRadius: 16, backgroundColor: colors.fill },
  ahead: { backgroundColor: colors.blue },
}));
