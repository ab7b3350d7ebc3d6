import type { Area } from '../../navigation/screenTable';

/** With `teamId` a screen works on that team's games, and otherwise on the player's own. */
export type GameRoutes = {
  Badges: undefined;
  TeamGames: { teamId: string };
  GameForm: { gameId?: string; teamId?: string } | undefined;
  SeasonForm: { seasonId?: string; teamId?: string } | undefined;
  SeasonTargets: { seasonId: string; teamId?: string };
};

export const gameArea: Area<GameRoutes> = { screens: {} };
