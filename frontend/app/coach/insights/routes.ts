import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type InsightRoutes = {
  PlayerOverview: { teamId: string };
  PlayerView: { teamId: string; entryId: string };
  EndorseDrill: { teamId: string; entryId: string };
};

export const insightArea: Area<InsightRoutes> = {
  screens: {
    PlayerOverview: {
      path: 'teams/:teamId/players',
      screen: lazyPart(async () => (await import('./OverviewScreen')).OverviewScreen),
    },
    PlayerView: {
      path: 'teams/:teamId/players/:entryId',
      screen: lazyPart(async () => (await import('./PlayerViewScreen')).PlayerViewScreen),
    },
    EndorseDrill: {
      path: 'teams/:teamId/players/:entryId/endorse',
      screen: lazyPart(async () => (await import('./EndorseScreen')).EndorseScreen),
    },
  },
};
