import { lazyPart } from '@/components/ui/lazyPart';
import type { PlayAddress } from '@/hooks/plays/usePlaybook';
import type { Area } from '../../navigation/screenTable';

export type PlayRoutes = {
  Board: PlayAddress;
  PlaySheet: PlayAddress;
  SharedPlay: { teamId: string; playId: string };
};

export const playArea: Area<PlayRoutes> = {
  tabs: { Plays: lazyPart(async () => (await import('./PlaysScreen')).PlaysScreen) },
  screens: {
    Board: {
      path: 'teams/:teamId/board/:playId',
      screen: lazyPart(async () => (await import('./BoardScreen')).BoardScreen),
      // A stroke from the left corner would otherwise leave the screen.
      options: { gestureEnabled: false },
    },
    PlaySheet: {
      path: 'teams/:teamId/sheet/:playId',
      screen: lazyPart(async () => (await import('./PlaySheetScreen')).PlaySheetScreen),
    },
    SharedPlay: {
      path: 'my-teams/:teamId/plays/:playId',
      screen: lazyPart(async () => (await import('./SharedPlayScreen')).SharedPlayScreen),
    },
  },
};
