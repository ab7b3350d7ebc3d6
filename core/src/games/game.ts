import type { RecordKind, SyncedRecord, Tombstone } from '../sync/records.ts';

/** Each kind of shot, with its two box score fields and what a make is worth. */
export const SHOTS = [
  { rate: 'p2', made: 'fg2m', taken: 'fg2a', worth: 2 },
  { rate: 'p3', made: 'fg3m', taken: 'fg3a', worth: 3 },
  { rate: 'ft', made: 'ftm', taken: 'fta', worth: 1 },
] as const;

export const OTHER_STATS = ['reb', 'ast', 'stl', 'blk', 'tov'] as const;
export const STATS = ['pts', ...OTHER_STATS, 'fg2m', 'fg2a', 'fg3m', 'fg3a', 'ftm', 'fta'] as const;
export type Stat = (typeof STATS)[number];
export type BoxScore = Record<Stat, number>;

export interface Game extends SyncedRecord, BoxScore {
  seasonId: string;
  /** The server sets it on a player's game. */
  userId?: string;
  teamId?: string;
  date: string;
  /** May be empty, as for a pick-up game. */
  opponent: string;
  /** The opponent's score, in a team's game. */
  opponentPts?: number;
}

export const TARGETS = ['ppg', 'rpg', 'apg', 'p2', 'p3', 'ft'] as const;
export type Target = (typeof TARGETS)[number];
/** Percentages run from 0 to 100. */
export type Targets = Partial<Record<Target, number>>;

export interface Season extends SyncedRecord {
  /** The server sets it: the player whose season it is, or the team. */
  ownerId?: string;
  teamId?: string;
  name: string;
  startDate: string;
  endDate?: string;
  targets: Targets;
}

export const SEASONS: RecordKind<Season> = { name: 'season', path: (id) => `/seasons/${id}` };
export const GAMES: RecordKind<Game> = { name: 'game', path: (id) => `/games/${id}` };

// The phone files a team's edits apart, so that they never count as the coach's own. The server knows only the two above.
export const TEAM_SEASONS: RecordKind<Season> = { ...SEASONS, name: 'teamSeason' };
export const TEAM_GAMES: RecordKind<Game> = { ...GAMES, name: 'teamGame' };

/** What `GET /teams/:id/games` answers. The tombstones let a phone drop its copy of what another coach deleted. */
export interface TeamGameLog {
  seasons: (Season | Tombstone)[];
  games: (Game | Tombstone)[];
}

export type Outcome = 'win' | 'loss' | 'tie';

export function outcomeOf({ pts, opponentPts }: Game): Outcome | undefined {
  if (opponentPts === undefined) return undefined;
  if (pts === opponentPts) return 'tie';
  return pts > opponentPts ? 'win' : 'loss';
}

export function isRate(target: Target): boolean {
  return SHOTS.some(({ rate }) => rate === target);
}
