import type { Area } from '../../navigation/screenTable';

export type PlayRoutes = { SharedPlay: { teamId: string; playId: string } };

export const playArea: Area<PlayRoutes> = { screens: {} };
