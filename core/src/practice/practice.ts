import type { DrillSummary } from '../catalog/drill.ts';
import type { Allowance } from '../limits/limits.ts';
import type { Category, Level } from '../player/terms.ts';

export const PRACTICE_MINUTES = { min: 15, max: 180 };
export const ITEM_MINUTES = { min: 1, max: 90 };
export const MAX_PRACTICE_ITEMS = 40;

/** In the order of a generated practice. */
export const PRACTICE_PARTS = ['warmUp', 'skill', 'team', 'finish'] as const;
export type PracticePart = (typeof PRACTICE_PARTS)[number];

export type PracticeErrorCode = 'emptyRoster' | 'nobodyAvailable';

export interface PracticeItem {
  drillId: string;
  minutes: number;
}

/** What a coach can change. */
export interface PracticeEdit {
  date: string;
  items: PracticeItem[];
}

export interface Practice extends PracticeEdit {
  id: string;
  teamId: string;
  /** Null once that account is deleted. */
  createdBy: string | null;
  updatedAt: string;
  // What it was generated for. Edits leave these as they are.
  durationMin: number;
  focus: Category;
  level: Level;
  players: number;
  /** Those of the roster's two lowest that got a drill. A short practice has no room for both. */
  weakCategories: Category[];
}

/** What `POST /teams/:id/practices` answers. */
export interface GeneratedPractice extends Practice {
  allowance: Allowance;
}

export function partOf({ phase, players }: DrillSummary): PracticePart {
  if (phase === 'warmUp') return 'warmUp';
  if (phase === 'conditioning') return 'finish';
  return players > 1 ? 'team' : 'skill';
}

export function totalMinutes(items: readonly PracticeItem[]): number {
  return items.reduce((total, { minutes }) => total + minutes, 0);
}

export function availablePlayers<Entry extends { available: boolean }>(roster: readonly Entry[]): Entry[] {
  return roster.filter(({ available }) => available);
}

export function rosterProblem(roster: readonly { available: boolean }[]): PracticeErrorCode | undefined {
  if (roster.length === 0) return 'emptyRoster';
  return availablePlayers(roster).length === 0 ? 'nobodyAvailable' : undefined;
}
