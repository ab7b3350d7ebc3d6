import type { CoachTotals } from '@hoops/core/coaching/report.ts';
import { STAFF_ROLES, type CoachedTeam, type StaffRole } from '@hoops/core/teams/team.ts';
import { localDate } from '@/i18n/format';
import { useCurrentTeam } from '../teams/useCurrentTeam';
import { useAccount } from '../useAccount';
import { useServerRead } from '../useServerRead';

export interface CoachProfile {
  teams: CoachedTeam[];
  /** The highest on any team. */
  role: StaffRole | undefined;
  /** The year of joining the first of these teams. */
  since: string | undefined;
  /** Undefined until the server has answered once. */
  totals: Record<'teams' | 'players' | keyof CoachTotals, number | undefined>;
}

export function useCoachProfile(): CoachProfile {
  const { id } = useAccount();
  const { teams, data } = useCurrentTeam();
  const counted = useServerRead<CoachTotals>('/me/coaching').data;
  const known = data !== undefined;
  const [firstJoin] = teams.flatMap(({ staff }) => staff.find(({ userId }) => userId === id)?.joinedAt ?? []).sort();
  // A player with an account on two of the teams is one player.
  const players = new Set(teams.flatMap(({ roster }) => roster.map((entry) => entry.userId ?? entry.id)));
  return {
    teams,
    role: STAFF_ROLES.find((role) => teams.some((team) => team.role === role)),
    since: firstJoin && localDate(firstJoin).slice(0, 4),
    totals: {
      teams: known ? teams.length : undefined,
      players: known ? players.size : undefined,
      practices: counted?.practices,
      endorsements: counted?.endorsements,
    },
  };
}
