import type { Area } from '../../navigation/screenTable';

export type TrainingRoutes = { Session: { sessionId: string } | { drillId: string }; Progress: undefined };

export const trainingArea: Area<TrainingRoutes> = { screens: {} };
