import type { Game, Season } from '@hoops/core/games/game.ts';
import { seasonNameFor } from '@hoops/core/games/seasons.ts';
import type { Unstamped } from '@/offline/recordStore';
import { newId } from '@/platform/ids';
import { useRecordWriter } from '../useRecords';
import { reportingFailure, useWorkspace } from '../useWorkspace';
import type { GameLog } from './useGameLog';

interface GameActions {
  /** Without a `seasonId` the game starts a season. */
  saveGame: (game: Omit<Unstamped<Game>, 'seasonId'>, seasonId: string | undefined) => Promise<unknown>;
  removeGame: (id: string) => Promise<unknown>;
  saveSeason: (season: Unstamped<Season>) => Promise<unknown>;
  removeSeason: (id: string) => Promise<unknown>;
}

export function useGameActions({ teamId, kinds, games, season: shown, chooseSeason }: GameLog): GameActions {
  const { records } = useWorkspace();
  const gameWriter = useRecordWriter(kinds.games);
  const seasonWriter = useRecordWriter(kinds.seasons);

  function saveSeason(season: Unstamped<Season>): Promise<void> {
    chooseSeason(season.id);
    return seasonWriter.save({ ...season, teamId });
  }

  return {
    saveSeason,
    removeGame: gameWriter.remove,
    saveGame: (game, chosenId) => {
      const seasonId = chosenId ?? newId();
      if (seasonId !== shown?.id) chooseSeason(seasonId);
      const unsent = records.pendingEdit(kinds.games.name, game.id);
      return Promise.all([
        // An edit would keep the unsent game's place in the queue, which may be ahead of its new season's.
        unsent && reportingFailure(records.discard(unsent)),
        !chosenId && saveSeason({ id: seasonId, name: seasonNameFor(game.date), startDate: game.date, targets: {} }),
        gameWriter.save({ ...game, seasonId, teamId }),
      ]);
    },
    removeSeason: (id) => {
      // The server removes the games that it has. Unsent ones would reach it without a season, and be refused.
      const unsent = games.filter((game) => game.seasonId === id && records.pendingEdit(kinds.games.name, game.id));
      return Promise.all([...unsent.map((game) => gameWriter.remove(game.id)), seasonWriter.remove(id)]);
    },
  };
}
