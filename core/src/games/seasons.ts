import type { Game, Season } from './game.ts';

function descending(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}

function newestGamesFirst(games: readonly Game[]): Game[] {
  return [...games].sort((a, b) => descending(a.date, b.date) || descending(a.updatedAt, b.updatedAt));
}

export function newestSeasonsFirst(seasons: readonly Season[]): Season[] {
  return [...seasons].sort((a, b) => descending(a.startDate, b.startDate) || descending(a.id, b.id));
}

/** The newest season that is running, else the newest that has begun, else the next to begin. */
export function currentSeason(seasons: readonly Season[], today: string): Season | undefined {
  const sorted = newestSeasonsFirst(seasons);
  const begun = sorted.filter(({ startDate }) => startDate <= today);
  return begun.find(({ endDate = today }) => endDate >= today) ?? begun[0] ?? sorted.at(-1);
}

/** Newest first. */
export function gamesOfSeason(games: readonly Game[], seasonId: string | undefined): Game[] {
  return newestGamesFirst(games.filter((game) => game.seasonId === seasonId));
}

/** "2026/27". A basketball year turns in the summer break. */
export function seasonNameFor(date: string): string {
  const firstYear = Number(date.slice(0, 4)) - (date.slice(5) < '08' ? 1 : 0);
  return `${firstYear}/${String(firstYear + 1).slice(-2)}`;
}
