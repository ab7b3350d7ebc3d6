import type { Challenge } from '@hoops/core/arena/challenge.ts';
import groupBy from 'lodash/groupBy.js';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { arenaStrings } from '@/i18n/arena';
import { useStrings } from '@/i18n/strings';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { ActiveChallenge } from './ActiveChallenge';
import { ClosedChallenge, SentChallenge } from './ChallengeRows';
import { Invitation } from './Invitation';

/** What needs an answer comes first. */
const GROUPS = [
  ['invitations', Invitation],
  ['active', ActiveChallenge],
  ['waiting', SentChallenge],
  ['closed', ClosedChallenge],
] as const;

function groupOf({ status, toId }: Challenge, userId: string): (typeof GROUPS)[number][0] {
  if (status === 'pending') return toId === userId ? 'invitations' : 'waiting';
  return status === 'active' ? 'active' : 'closed';
}

export function Challenges({
  challenges,
  onFindPlayer,
}: {
  challenges: Challenge[];
  onFindPlayer: () => void;
}): ReactElement {
  const t = useStrings(arenaStrings);
  const { id } = useAccount();
  const grouped = groupBy(challenges, (challenge) => groupOf(challenge, id));
  if (challenges.length === 0) {
    return (
      <EmptyState icon="trophy-outline" title={t('noChallenges')} message={t('noChallengesHint')}>
        <Button icon="search" label={t('findOpponent')} onPress={onFindPlayer} />
      </EmptyState>
    );
  }
  return (
    <Column gap={16}>
      {GROUPS.filter(([group]) => grouped[group]).map(([group, Item]) => (
        <Section key={group} title={t(`group.${group}`)}>
          {grouped[group]?.map((challenge) => (
            <Item key={challenge.id} challenge={challenge} />
          ))}
        </Section>
      ))}
    </Column>
  );
}
