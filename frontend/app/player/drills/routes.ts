import type { Area } from '../../navigation/screenTable';

export type DrillRoutes = { DrillLibrary: undefined; DrillDetail: { drillId: string } };

export const drillArea: Area<DrillRoutes> = { screens: {} };
