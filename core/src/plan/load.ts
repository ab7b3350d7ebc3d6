import { PHASES, type DrillSummary } from '../catalog/drill.ts';
import type { Level } from '../player/terms.ts';
import { SESSIONS_PER_WEEK, type SessionItem } from './session.ts';

export const SESSION_MINUTES: Record<Level, number> = { beginner: 30, intermediate: 45, advanced: 60, elite: 75 };
/** How far a session may be from its length and still be "about" that long. */
export const MINUTES_LEEWAY = 5;
export const JUMPS_PER_SESSION: Record<Level, number> = { beginner: 60, intermediate: 80, advanced: 100, elite: 120 };
export const JUMP_DAYS_PER_WEEK = 2;
export const MAX_USES_PER_WEEK = 2;
export const MIN_TOPIC_USES = 2;

const SUNDAY = 7;

/** What the load rules read of a session. */
export interface TrainingDay {
  day: number;
  items: SessionItem[];
}

/** Sunday and Monday count too, since weeks follow each other. */
export function inARow(a: number, b: number): boolean {
  return [1, 6].includes(Math.abs(a - b));
}

export function jumpsIn(items: readonly SessionItem[]): number {
  return items.reduce((total, item) => total + item.jumps, 0);
}

function jumpsFit(drill: DrillSummary, slot: TrainingDay, week: readonly TrainingDay[], level: Level): boolean {
  if (drill.jumps === 0) return true;
  const otherJumpDays = week.filter((other) => other !== slot && jumpsIn(other.items) > 0);
  return (
    jumpsIn(slot.items) + drill.jumps <= JUMPS_PER_SESSION[level] &&
    otherJumpDays.length < JUMP_DAYS_PER_WEEK &&
    !otherJumpDays.some((other) => inARow(other.day, slot.day))
  );
}

/** The rules that hold for every drill added to a week, by the generator or by a swap. `slot` is one of `week`. */
export function mayAdd(drill: DrillSummary, slot: TrainingDay, week: readonly TrainingDay[], level: Level): boolean {
  let uses = 0;
  for (const day of week) {
    if (!day.items.some(({ drillId }) => drillId === drill.id)) continue;
    if (day === slot || ++uses >= MAX_USES_PER_WEEK) return false;
  }
  return jumpsFit(drill, slot, week, level);
}

/** Warm-up first, speed and jumps while fresh, conditioning last. Within a phase the given order stays. */
export function inTrainingOrder(items: readonly SessionItem[]): SessionItem[] {
  return PHASES.flatMap((phase) => items.filter((item) => item.phase === phase));
}

function subsets(days: readonly number[], size: number): number[][] {
  if (size === 0) return [[]];
  return days.flatMap((day, index) => subsets(days.slice(index + 1), size - 1).map((rest) => [day, ...rest]));
}

function pairsInARow(days: readonly number[]): number {
  return subsets(days, 2).filter(([a = 0, b = 0]) => inARow(a, b)).length;
}

/** Days for the sessions still to plan: as few as possible in the past, then as few as possible in a row. */
export function suggestDays(trainingDays: readonly number[], takenDays: readonly number[], today: number): number[] {
  const free = [...new Set(trainingDays)].filter((day) => !takenDays.includes(day)).sort((a, b) => a - b);
  const cost = (days: number[]): number =>
    10 * days.filter((day) => day < today).length + pairsInARow([...takenDays, ...days]);
  const options = subsets(free, Math.min(free.length, SESSIONS_PER_WEEK - takenDays.length));
  return options.reduce((best, days) => (cost(days) < cost(best) ? days : best));
}

/** Leaving Sunday out keeps jumps off two days in a row whatever the next week brings. */
export function chooseJumpDays(week: readonly TrainingDay[], openDays: readonly number[]): number[] {
  const used = week.filter(({ items }) => jumpsIn(items) > 0).map(({ day }) => day);
  const free = openDays.filter((day) => day !== SUNDAY);
  for (let size = JUMP_DAYS_PER_WEEK - used.length; size > 0; size--) {
    const days = subsets(free, size).find((option) => pairsInARow([...used, ...option]) === 0);
    if (days) return days;
  }
  return [];
}
