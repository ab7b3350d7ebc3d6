import type { Area } from '../../navigation/screenTable';

export type GameRoutes = { Badges: undefined };

export const gameArea: Area<GameRoutes> = { screens: {} };
