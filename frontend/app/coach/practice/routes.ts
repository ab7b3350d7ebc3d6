import type { Area } from '../../navigation/screenTable';

export type PracticeRoutes = { PracticeDetail: { teamId: string; practiceId: string } };

export const practiceArea: Area<PracticeRoutes> = { screens: {} };
