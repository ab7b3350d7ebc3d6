import type { DrillSummary } from '../catalog/drill.ts';
import { roundTo } from '../input/number.ts';
import { LEVELS, type Level, type Skill } from '../player/terms.ts';
import { MAX_REPS } from './result.ts';
import {
  doneSessions,
  metTarget,
  resultOf,
  targetOf,
  type NextStep,
  type Reason,
  type Session,
  type SessionItem,
} from './session.ts';

/** The share of shots that a beginner is first asked to make. Each level adds ten points. */
const FIRST_SHARE: Partial<Record<Skill, number>> = { shooting: 0.3 };
const FIRST_SHARE_ELSEWHERE = 0.5;
const STEP_SHARE = { makes: 0.04, reps: 0.04, seconds: 0.015 };
const RECENT_RESULTS = 3;
/** Half a year of full weeks. An older result says less about today than the first target does. */
export const RECENT_SESSIONS = 100;

/** For each drill its last few counted results, oldest first. */
export type RecentResults = ReadonlyMap<string, SessionItem[]>;

export function recentResults(history: readonly Session[]): RecentResults {
  const recent = new Map<string, SessionItem[]>();
  for (const session of doneSessions(history).slice(-RECENT_SESSIONS)) {
    if (session.lighter) continue;
    for (const item of session.items) {
      if (resultOf(item) === undefined) continue;
      recent.set(item.drillId, [...(recent.get(item.drillId) ?? []).slice(1 - RECENT_RESULTS), item]);
    }
  }
  return recent;
}

function firstTarget(drill: DrillSummary, level: Level): number {
  if (drill.measure !== 'makes') return drill.reps;
  return drill.reps * ((FIRST_SHARE[drill.skill] ?? FIRST_SHARE_ELSEWHERE) + 0.1 * LEVELS.indexOf(level));
}

/** A target that was met moves one step past it or past recent form. A missed one comes halfway back to that form. */
function nextTarget(drill: DrillSummary, last: SessionItem, results: SessionItem[], next?: NextStep): number {
  // Times change sign here, so that more is better for every measure.
  const sign = drill.measure === 'seconds' ? -1 : 1;
  const scaled = (item: SessionItem, value = 0): number =>
    sign * value * (item.attempts ? drill.reps / item.attempts : 1);
  const form = results.reduce((total, item) => total + scaled(item, resultOf(item)), 0) / results.length;
  const target = scaled(last, targetOf(last));
  const step = Math.max(sign > 0 ? 1 : 0.01, Math.abs(target) * STEP_SHARE[drill.measure]);

  if (next === 'easeOff') return sign * (Math.min(target, form) - step);
  if (metTarget(last)) return sign * (Math.max(target, form) + (next === 'stepUp' ? 2 : 1) * step);
  return sign * Math.min(target - step, (target + form) / 2);
}

function reachable(drill: DrillSummary, target: number): number {
  if (drill.measure === 'seconds') return Math.max(0.01, roundTo(target, 2));
  return Math.max(
    1,
    Math.min(drill.measure === 'makes' ? drill.reps : (drill.maxReps ?? MAX_REPS), Math.round(target)),
  );
}

export interface TargetBasis {
  level: Level;
  recent: RecentResults;
  next?: NextStep;
}

export function itemFor(drill: DrillSummary, reason: Reason, { level, recent, next }: TargetBasis): SessionItem {
  const { id: drillId, skill, phase, measure, durationMin: minutes, jumps } = drill;
  // A warm-up stays easy.
  const results = phase === 'warmUp' ? [] : (recent.get(drillId) ?? []).filter((item) => item.measure === measure);
  const last = results.at(-1);
  const target = reachable(drill, last ? nextTarget(drill, last, results, next) : firstTarget(drill, level));

  const item: SessionItem = { drillId, skill, phase, measure, minutes, jumps, reason, targetReps: target };
  if (measure === 'makes') item.attempts = drill.reps;
  if (measure === 'seconds') Object.assign(item, { targetReps: 1, targetSeconds: target });
  if (last && last.attempts === item.attempts && target !== targetOf(last)) {
    item.step = target > targetOf(last) === (measure !== 'seconds') ? 'up' : 'down';
  }
  return item;
}
