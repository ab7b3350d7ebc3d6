import type { Area } from '../../navigation/screenTable';

export type TeamRoutes = { JoinTeam: { code?: string } | undefined };

export const teamArea: Area<TeamRoutes> = { screens: {} };
