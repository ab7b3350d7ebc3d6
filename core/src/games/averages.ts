import { outcomeOf, STATS, type BoxScore, type Game, type Outcome, type Target } from './game.ts';

export type Average = Target | 'spg' | 'bpg' | 'topg';

/** Unrounded. Null without games, or for a percentage without attempts. `GET /seasons/:id/summary` answers this. */
export type Averages = Record<Average, number | null> & { games: number; totals: BoxScore };

const NO_STATS = Object.fromEntries(STATS.map((stat) => [stat, 0])) as BoxScore;

function addBoxScore(totals: BoxScore, game: BoxScore): BoxScore {
  for (const stat of STATS) totals[stat] += game[stat];
  return totals;
}

function averagesFrom(totals: BoxScore, games: number): Averages {
  const ratio = (part: number, whole: number): number | null => (whole > 0 ? part / whole : null);
  return {
    games,
    ppg: ratio(totals.pts, games),
    rpg: ratio(totals.reb, games),
    apg: ratio(totals.ast, games),
    spg: ratio(totals.stl, games),
    bpg: ratio(totals.blk, games),
    topg: ratio(totals.tov, games),
    p2: ratio(100 * totals.fg2m, totals.fg2a),
    p3: ratio(100 * totals.fg3m, totals.fg3a),
    ft: ratio(100 * totals.ftm, totals.fta),
    totals,
  };
}

/** A percentage is all makes over all attempts, so a 1-of-1 night does not weigh as much as a 5-of-12. */
export function averagesOf(games: readonly BoxScore[]): Averages {
  return averagesFrom(games.reduce(addBoxScore, { ...NO_STATS }), games.length);
}

/** The averages as they stood at the end of each game day, oldest first. */
export function runningAverages(games: readonly Game[]): (Averages & { date: string })[] {
  const totals = { ...NO_STATS };
  const byDate = new Map<string, Averages>();
  [...games]
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
    .forEach((game, index) => byDate.set(game.date, averagesFrom({ ...addBoxScore(totals, game) }, index + 1)));
  return [...byDate].map(([date, averages]) => ({ ...averages, date }));
}

/** One decimal, with halves going up even where a binary fraction falls a hair short. */
export function asShown(average: number): number {
  return Math.round(average * 10 + 1e-9) / 10;
}

/** Judged on the figures as shown, so that 15.0 never misses a target of 15.0. */
export function meetsTarget(average: number | null, target: number): boolean {
  return average !== null && asShown(average) >= asShown(target);
}

export function outcomesOf(games: readonly Game[]): Record<Outcome, number> {
  const count = (outcome: Outcome): number => games.filter((game) => outcomeOf(game) === outcome).length;
  return { win: count('win'), loss: count('loss'), tie: count('tie') };
}
