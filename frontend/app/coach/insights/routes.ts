import type { Area } from '../../navigation/screenTable';

export type InsightRoutes = { PlayerView: { teamId: string; entryId: string } };

export const insightArea: Area<InsightRoutes> = { screens: {} };
