import { sidesOf, type Challenge } from '@hoops/core/arena/challenge.ts';
import type { ArenaPlayer } from '@hoops/core/arena/players.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hoops/core/dates.ts';
import { arenaStrings } from '@/i18n/arena';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { useAccount } from '../useAccount';
import { useNow } from '../useNow';

interface ChallengeWords {
  opponent: ArenaPlayer;
  /** Pace · 7 days */
  terms: string;
  /** Until it expires or ends. */
  timeLeft: string;
}

export function useChallengeWords(challenge: Challenge): ChallengeWords {
  const t = useStrings(arenaStrings);
  const term = useStrings(termStrings);
  const { theirs } = sidesOf(challenge, useAccount().id);
  const leftMs = Date.parse(challenge.endAt ?? challenge.answerBy) - useNow(MINUTE_MS);

  function timeLeft(): string {
    if (leftMs >= 2 * DAY_MS) return t('daysLeft', { count: Math.round(leftMs / DAY_MS) });
    if (leftMs >= HOUR_MS) return t('hoursLeft', { count: Math.floor(leftMs / HOUR_MS) });
    return t('minutesLeft', { count: Math.floor(leftMs / MINUTE_MS) });
  }
  const left = challenge.endAt ? timeLeft() : t('toAnswer', { timeLeft: timeLeft() });

  return {
    opponent: challenge.players[theirs],
    terms: `${term(`category.${challenge.category}`)} · ${t('days', { count: challenge.days })}`,
    timeLeft: leftMs > 0 ? left : t('timeUp'),
  };
}
