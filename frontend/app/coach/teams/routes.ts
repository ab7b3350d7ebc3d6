import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type TeamRoutes = {
  NewTeam: undefined;
  JoinTeam: { code?: string } | undefined;
  TeamSettings: { teamId: string };
  RosterEntry: { teamId: string; entryId?: string };
  Lineup: { teamId: string };
  MyTeam: { teamId: string };
};

export const teamArea: Area<TeamRoutes> = {
  screens: {
    NewTeam: { path: 'new-team', screen: lazyPart(async () => (await import('./NewTeamScreen')).NewTeamScreen) },
  },
};
