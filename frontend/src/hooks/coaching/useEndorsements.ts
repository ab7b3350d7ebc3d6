import type { List } from '@hoops/core/api/list.ts';
import type { Endorsement } from '@hoops/core/coaching/endorsement.ts';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { server } from '@/api/server';
import type { TeamRead } from '../teams/useTeams';
import { useDeviceValue } from '../useDeviceValue';
import { useServerRead } from '../useServerRead';

interface MyEndorsements extends TeamRead<Endorsement[]> {
  isNew: (endorsement: Endorsement) => boolean;
  markSeen: (drillId: string) => void;
}

/** The drills that coaches endorsed for this player, newest first. One that is endorsed again is news again. */
export function useMyEndorsements(): MyEndorsements {
  const { data, error, refetch } = useServerRead<List<Endorsement>>('/endorsements');
  const items = data?.items;
  // By drill, the time of the newest endorsement that the player has seen.
  const [seen, setSeen] = useDeviceValue<Record<string, string>>('endorsements.seen');
  const markSeen = useCallback(
    (drillId: string) => {
      const newest = items?.find((endorsement) => endorsement.drillId === drillId)?.createdAt;
      if (newest && newest > (seen?.[drillId] ?? '')) setSeen({ ...seen, [drillId]: newest });
    },
    [items, seen, setSeen],
  );
  return {
    data: items,
    error,
    refetch,
    markSeen,
    isNew: ({ drillId, createdAt }) => createdAt > (seen?.[drillId] ?? ''),
  };
}

type Word = Pick<Endorsement, 'teamId' | 'playerId' | 'drillId' | 'note'>;

export function useEndorsing(): { endorse: (word: Word) => Promise<void>; withdraw: (id: string) => Promise<void> } {
  const endorse = useMutation({
    mutationFn: ({ teamId, ...body }: Word) => server.post(`/teams/${teamId}/endorsements`, body),
  });
  const withdraw = useMutation({ mutationFn: (id: string) => server.delete(`/endorsements/${id}`) });
  return { endorse: endorse.mutateAsync, withdraw: withdraw.mutateAsync };
}
