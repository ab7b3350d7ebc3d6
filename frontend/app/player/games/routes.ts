import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

/** With `teamId` a screen works on that team's games, and otherwise on the player's own. */
export type GameRoutes = {
  Badges: undefined;
  TeamGames: { teamId: string };
  GameForm: { gameId?: string; teamId?: string } | undefined;
  SeasonForm: { seasonId?: string; teamId?: string } | undefined;
  SeasonTargets: { seasonId: string; teamId?: string };
};

export const gameArea: Area<GameRoutes> = {
  tabs: { Games: lazyPart(async () => (await import('./GamesScreen')).GamesScreen) },
  screens: {
    GameForm: { path: 'games/edit', screen: lazyPart(async () => (await import('./GameFormScreen')).GameFormScreen) },
    SeasonForm: {
      path: 'seasons/edit',
      screen: lazyPart(async () => (await import('./SeasonFormScreen')).SeasonFormScreen),
    },
    SeasonTargets: {
      path: 'seasons/:seasonId/targets',
      screen: lazyPart(async () => (await import('./TargetsScreen')).TargetsScreen),
    },
    Badges: { path: 'badges', screen: lazyPart(async () => (await import('./BadgesScreen')).BadgesScreen) },
    TeamGames: {
      path: 'coach/teams/:teamId/games',
      screen: lazyPart(async () => (await import('./TeamGamesScreen')).TeamGamesScreen),
    },
  },
};
