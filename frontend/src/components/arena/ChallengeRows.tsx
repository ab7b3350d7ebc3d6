import type { Challenge } from '@hoops/core/arena/challenge.ts';
import { useState, type ReactElement } from 'react';
import { useChallengeWords } from '@/hooks/arena/useChallengeWords';
import { useAccount } from '@/hooks/useAccount';
import { arenaStrings } from '@/i18n/arena';
import { localDate, useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { ListRow } from '../ui/ListRow';
import { Scoreboard } from './Scoreboard';

const OUTCOME_LOOKS = {
  won: { icon: 'trophy', accent: 'amber' },
  lost: { icon: 'flag-outline', accent: 'red' },
  draw: { icon: 'swap-horizontal', accent: 'blue' },
  declined: { icon: 'close-circle-outline', accent: 'blue' },
  expired: { icon: 'time-outline', accent: 'blue' },
} as const;

function outcomeFor({ status, winnerId }: Challenge, userId: string): keyof typeof OUTCOME_LOOKS {
  if (status === 'declined' || status === 'expired') return status;
  if (!winnerId) return 'draw';
  return winnerId === userId ? 'won' : 'lost';
}

export function SentChallenge({ challenge }: { challenge: Challenge }): ReactElement {
  const { opponent, terms, timeLeft } = useChallengeWords(challenge);
  return <ListRow icon="hourglass-outline" title={opponent.displayName} caption={`${terms} · ${timeLeft}`} />;
}

export function ClosedChallenge({ challenge }: { challenge: Challenge }): ReactElement {
  const t = useStrings(arenaStrings);
  const format = useFormat();
  const { opponent, terms } = useChallengeWords(challenge);
  const outcome = outcomeFor(challenge, useAccount().id);
  const [expanded, setExpanded] = useState(false);
  const { endAt } = challenge;
  return (
    <ListRow
      {...OUTCOME_LOOKS[outcome]}
      title={t(`outcome.${outcome}`, { name: opponent.displayName })}
      caption={endAt ? `${terms} · ${format.date(localDate(endAt))}` : terms}
      {...(endAt && { expanded, onPress: () => setExpanded(!expanded) })}
    >
      <Scoreboard challenge={challenge} />
    </ListRow>
  );
}
