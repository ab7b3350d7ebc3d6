import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type PracticeRoutes = { PracticeDetail: { teamId: string; practiceId: string } };

export const practiceArea: Area<PracticeRoutes> = {
  tabs: { Practice: lazyPart(async () => (await import('./PracticeScreen')).PracticeScreen) },
  screens: {
    PracticeDetail: {
      path: 'teams/:teamId/practices/:practiceId',
      screen: lazyPart(async () => (await import('./PracticeDetailScreen')).PracticeDetailScreen),
    },
  },
};
