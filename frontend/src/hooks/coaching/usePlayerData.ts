import type { Overview } from '@hoops/core/coaching/overview.ts';
import type { PlayerReport } from '@hoops/core/coaching/report.ts';
import type { CoachedTeam, RosterEntry } from '@hoops/core/teams/team.ts';
import { useMemo } from 'react';
import { useCoachedTeam, type TeamRead } from '../teams/useTeams';
import { useServerRead } from '../useServerRead';

// Players' own data is never written to a coach's phone, so none stays there when a player leaves. What is still in
// memory shows only while the roster has that account.
const UNSTORED = { keep: 'transient' } as const;

export function useOverview(teamId: string): TeamRead<Overview> {
  const { data, error, refetch } = useServerRead<Overview>(`/teams/${encodeURIComponent(teamId)}/overview`, UNSTORED);
  const team = useCoachedTeam(teamId);
  const roster = team.data?.roster;
  const current = useMemo(() => {
    if (!data || !roster) return undefined;
    const accounts = new Map(roster.map(({ id, userId }) => [id, userId]));
    return { ...data, items: data.items.filter(({ entryId, userId }) => accounts.get(entryId) === userId) };
  }, [data, roster]);
  return { data: current, error: error ?? team.error, refetch: () => Promise.all([refetch(), team.refetch()]) };
}

export interface RosterPlace {
  team: CoachedTeam;
  entry: RosterEntry;
}

export function useRosterPlace(teamId: string, entryId: string): TeamRead<RosterPlace> {
  const { data: team, error, refetch } = useCoachedTeam(teamId);
  const entry = team?.roster.find(({ id }) => id === entryId);
  return { data: team && entry && { team, entry }, error: team && !entry ? 'notFound' : error, refetch };
}

export function usePlayerReport({ team, entry }: RosterPlace): TeamRead<PlayerReport> {
  const { data, error, refetch } = useServerRead<PlayerReport>(
    `/teams/${team.id}/players/${entry.id}/report`,
    UNSTORED,
  );
  return { data: data?.userId === entry.userId ? data : undefined, error, refetch };
}
