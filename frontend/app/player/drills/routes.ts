import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type DrillRoutes = { DrillLibrary: undefined; DrillDetail: { drillId: string } };

export const drillArea: Area<DrillRoutes> = {
  screens: {
    DrillLibrary: {
      path: 'drills',
      screen: lazyPart(async () => (await import('./DrillLibraryScreen')).DrillLibraryScreen),
    },
    DrillDetail: {
      path: 'drills/:drillId',
      screen: lazyPart(async () => (await import('./DrillDetailScreen')).DrillDetailScreen),
    },
  },
};
