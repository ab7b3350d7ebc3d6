import type { List } from '@hoops/core/api/list.ts';
import { isCoached, type CoachedTeam, type Team } from '@hoops/core/teams/team.ts';
import { useServerRead } from '../useServerRead';

export const TEAMS_PATH = '/teams';

/** What `Loaded` takes. */
export interface TeamRead<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** One read holds all of the account's teams with their rosters, so any of them opens offline. */
export function useTeams(): TeamRead<Team[]> & { isFetching: boolean } {
  const read = useServerRead<List<Team>>(TEAMS_PATH);
  return {
    data: read.data?.items,
    error: read.error,
    refetch: read.refetch,
    // A getter, so that only those who ask are rendered again for each fetch.
    get isFetching() {
      return read.isFetching;
    },
  };
}

function useTeamWhere<Found extends Team>(teamId: string, fits: (team: Team) => team is Found): TeamRead<Found> {
  const read = useTeams();
  const data = read.data?.filter(fits).find(({ id }) => id === teamId);
  const missing = read.data && !data && !read.isFetching;
  return { data, error: missing ? 'notFound' : read.error, refetch: read.refetch };
}

export function useTeam(teamId: string): TeamRead<Team> {
  return useTeamWhere(teamId, (team): team is Team => true);
}

export function useCoachedTeam(teamId: string): TeamRead<CoachedTeam> {
  return useTeamWhere(teamId, isCoached);
}
