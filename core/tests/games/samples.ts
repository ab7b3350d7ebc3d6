import { randomUUID } from 'node:crypto';
import { STATS, type BoxScore, type Game, type Season } from '../../src/games/game.ts';

const EDITED_AT = '2027-01-01T12:00:00.000Z';

export function sampleSeason(fields: Partial<Season> = {}): Season {
  return {
    id: randomUUID(),
    updatedAt: EDITED_AT,
    name: 'Sample Season',
    startDate: '2026-10-01',
    targets: {},
    ...fields,
  };
}

/** Every figure that is not given is 0. */
export function sampleGame(fields: Partial<Game> = {}): Game {
  const box = Object.fromEntries(STATS.map((stat) => [stat, 0])) as BoxScore;
  const game = { id: randomUUID(), updatedAt: EDITED_AT, seasonId: randomUUID(), date: '2027-01-01' };
  return { ...game, opponent: 'Sample Rivals', ...box, ...fields };
}
