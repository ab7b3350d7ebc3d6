import { isCoached, type CoachedTeam } from '@hoops/core/teams/team.ts';
import { useDeviceValue } from '../useDeviceValue';
import { useTeams, type TeamRead } from './useTeams';

/** `data` is null for a coach without a team. */
export interface CurrentTeam extends TeamRead<CoachedTeam | null> {
  /** All that the account coaches. */
  teams: CoachedTeam[];
  choose: (teamId: string) => void;
}

/** The team that the coach's tabs show. The choice is shared between them and outlasts the app. */
export function useCurrentTeam(): CurrentTeam {
  const { data, error, refetch } = useTeams();
  const [chosenId, choose] = useDeviceValue<string>('teams.current');
  const teams = data?.filter(isCoached) ?? [];
  const current = teams.find(({ id }) => id === chosenId) ?? teams[0] ?? null;
  return { data: data && current, error, refetch, teams, choose };
}
