import { SECOND_MS } from '../dates.ts';

// Yo-Yo Intermittent Recovery test, level 1.

export const SHUTTLE_METRES = 40;
const REST_MS = 10 * SECOND_MS;

const SHUTTLES_BY_LEVEL: [level: number, shuttles: number][] = [
  [5, 1],
  [9, 1],
  [11, 2],
  [12, 3],
  [13, 4],
  ...Array.from({ length: 10 }, (_, index): [number, number] => [14 + index, 8]),
];

/** Times are in ms from the first start, so a late timer cannot push the cues after it. */
export interface Shuttle {
  level: number;
  /** Within its level, from 1. */
  number: number;
  speedKmh: number;
  /** Metres covered once it is complete. */
  distance: number;
  startMs: number;
  turnMs: number;
  finishMs: number;
}

function listShuttles(): Shuttle[] {
  const shuttles: Shuttle[] = [];
  let startMs = 0;
  for (const [level, count] of SHUTTLES_BY_LEVEL) {
    const speedKmh = 7.5 + level / 2;
    const runMs = (SHUTTLE_METRES / (speedKmh / 3.6)) * SECOND_MS;
    for (let number = 1; number <= count; number++) {
      const distance = (shuttles.length + 1) * SHUTTLE_METRES;
      const times = { startMs, turnMs: startMs + runMs / 2, finishMs: startMs + runMs };
      shuttles.push({ level, number, speedKmh, distance, ...times });
      startMs = times.finishMs + REST_MS;
    }
  }
  return shuttles;
}

export const SHUTTLES: readonly Shuttle[] = listShuttles();
export const YO_YO_MAX_METRES = SHUTTLES.length * SHUTTLE_METRES;

export interface PacerMoment {
  /** The shuttle being run, or the one just run during a rest. */
  shuttle: Shuttle;
  phase: 'out' | 'back' | 'rest' | 'over';
  fromMs: number;
  untilMs: number;
  /** Metres of the shuttles whose finish has sounded. */
  covered: number;
}

export function pacerAt(elapsedMs: number): PacerMoment {
  const shuttle = SHUTTLES.reduce((current, next) => (next.startMs <= elapsedMs ? next : current));
  const { startMs, turnMs, finishMs, distance } = shuttle;
  const covered = distance - SHUTTLE_METRES;
  if (elapsedMs < turnMs) return { shuttle, phase: 'out', fromMs: startMs, untilMs: turnMs, covered };
  if (elapsedMs < finishMs) return { shuttle, phase: 'back', fromMs: turnMs, untilMs: finishMs, covered };
  const phase = distance === YO_YO_MAX_METRES ? 'over' : 'rest';
  return { shuttle, phase, fromMs: finishMs, untilMs: finishMs + REST_MS, covered: distance };
}

/** The result when the second miss is called: the shuttle that was missed does not count. */
export function distanceAtSecondMiss(elapsedMs: number): number {
  return pacerAt(elapsedMs).shuttle.distance - SHUTTLE_METRES;
}
