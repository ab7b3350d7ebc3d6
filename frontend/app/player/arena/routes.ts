import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type ArenaRoutes = { Challenge: { handle: string } };

export const arenaArea: Area<ArenaRoutes> = {
  tabs: { Arena: lazyPart(async () => (await import('./ArenaScreen')).ArenaScreen) },
  screens: {
    Challenge: {
      path: 'arena/challenge/:handle',
      screen: lazyPart(async () => (await import('./ChallengeScreen')).ChallengeScreen),
    },
  },
};
