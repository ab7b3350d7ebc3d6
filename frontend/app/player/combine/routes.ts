import type { Area } from '../../navigation/screenTable';

export type CombineRoutes = { RatingCard: undefined };

export const combineArea: Area<CombineRoutes> = { screens: {} };
