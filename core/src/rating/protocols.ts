import type { TestId } from './tests.ts';

const KIT = ['ball', 'hoop', 'wall', 'cones', 'tape', 'chalk'] as const;
export type Kit = (typeof KIT)[number];

export interface Protocol {
  kit: Kit[];
  /** The best of this many counts. */
  tries: number;
  /** Shooting tests only. */
  attempts?: number;
  /** With set-up and rests. */
  minutes: number;
  /** A result outside this is allowed, but more likely a slip of the thumb. Shooting tests have none. */
  plausible?: readonly [min: number, max: number];
}

export const WALL_PASS_SECONDS = 30;

export const PROTOCOLS: Record<TestId, Protocol> = {
  standingVertical: { kit: ['wall', 'chalk', 'tape'], tries: 3, minutes: 4, plausible: [12, 110] },
  maxVertical: { kit: ['wall', 'chalk', 'tape'], tries: 3, minutes: 4, plausible: [15, 125] },
  sprint: { kit: ['cones', 'tape'], tries: 2, minutes: 5, plausible: [2.8, 8] },
  laneAgility: { kit: ['cones', 'tape'], tries: 2, minutes: 6, plausible: [9.5, 28] },
  tTest: { kit: ['cones', 'tape'], tries: 3, minutes: 8, plausible: [8, 24] },
  spotUp: { kit: ['ball', 'hoop'], tries: 1, attempts: 25, minutes: 6 },
  onMove: { kit: ['ball', 'hoop'], tries: 1, attempts: 25, minutes: 6 },
  freeThrows: { kit: ['ball', 'hoop'], tries: 1, attempts: 25, minutes: 6 },
  weakHand: { kit: ['ball', 'hoop'], tries: 1, attempts: 20, minutes: 4 },
  wallPasses: { kit: ['ball', 'wall', 'tape'], tries: 2, minutes: 3, plausible: [5, 60] },
  lineDribbling: { kit: ['ball'], tries: 1, minutes: 3, plausible: [23, 80] },
  yoYo: { kit: ['cones', 'tape'], tries: 1, minutes: 15, plausible: [40, 3000] },
  seventeens: { kit: [], tries: 1, minutes: 3, plausible: [45, 120] },
};

export const STAGES = ['fresh', 'ball', 'last'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_TESTS: Record<Stage, TestId[]> = {
  fresh: ['standingVertical', 'maxVertical', 'sprint', 'laneAgility', 'tTest'],
  ball: ['spotUp', 'onMove', 'freeThrows', 'weakHand', 'wallPasses', 'lineDribbling'],
  last: ['yoYo', 'seventeens'],
};

export function kitFor(testIds: readonly TestId[]): Kit[] {
  return KIT.filter((item) => testIds.some((testId) => PROTOCOLS[testId].kit.includes(item)));
}

export function minutesFor(testIds: readonly TestId[]): number {
  return testIds.reduce((sum, testId) => sum + PROTOCOLS[testId].minutes, 0);
}
