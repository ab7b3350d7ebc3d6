import type { Area } from '../../navigation/screenTable';

export type ArenaRoutes = { Challenge: { userId: string } };

export const arenaArea: Area<ArenaRoutes> = { screens: {} };
