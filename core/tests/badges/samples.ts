import { randomUUID } from 'node:crypto';
import type { Feat } from '../../src/badges/feats.ts';
import { addDays } from '../../src/dates.ts';
import type { Game } from '../../src/games/game.ts';
import type { Session } from '../../src/plan/session.ts';
import { BENCHMARKS } from '../../src/rating/benchmarks.ts';
import type { CombineRun } from '../../src/rating/run.ts';
import { TEST_IDS, TESTS, type TestId } from '../../src/rating/tests.ts';
import { sampleGame } from '../games/samples.ts';

export function doneSession(completedOn: string, minutes = 1, fields: Partial<Session> = {}): Session {
  const completedAt = `${completedOn}T10:00:00.000Z`;
  const drill = { drillId: 'form-shooting', skill: 'shooting', phase: 'skill', measure: 'reps', jumps: 0 } as const;
  return {
    id: randomUUID(),
    updatedAt: '2027-01-01T12:00:00.000Z',
    planId: null,
    day: 1,
    items: [{ ...drill, minutes, reason: 'chosen', targetReps: 10, outcome: 'done' }],
    status: 'done',
    completedAt,
    completedOn,
    ...fields,
  };
}

/** Every given test at exactly this score. */
function runScoring(score: number, testIds: readonly TestId[]): CombineRun {
  const results = testIds.map((testId) => {
    const [floor, ceiling] = BENCHMARKS[testId].intermediate;
    const { unit } = TESTS[testId];
    return {
      testId,
      unit,
      value: floor + ((ceiling - floor) * score) / 99,
      ...(unit === 'makes' && { attempts: 100 }),
    };
  });
  const takenAt = '2027-01-01T12:00:00.000Z';
  return { id: randomUUID(), updatedAt: takenAt, takenAt, date: '2027-01-01', level: 'intermediate', results };
}

export interface History {
  games?: Game[];
  sessions?: Session[];
  runs?: CombineRun[];
}

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, at) => make(at));

/** `total` in helpings of at most `most`. */
const helpings = (total: number, most: number) =>
  times(Math.ceil(total / most), (at) => Math.min(most, total - at * most));

/** For each feat, a history that reaches just the given amount of it. */
export const HISTORIES: Record<Feat, (amount: number) => History> = {
  streak: (days) => ({ sessions: times(days, (at) => doneSession(addDays('2026-01-01', at))) }),
  sessions: (count) => ({ sessions: times(count, () => doneSession('2026-01-01')) }),
  minutes: (total) => ({ sessions: helpings(total, 90).map((minutes) => doneSession('2026-01-01', minutes)) }),
  tests: (count) => ({ runs: [runScoring(10, TEST_IDS.slice(0, count))] }),
  category: (score) => ({ runs: [runScoring(score, ['sprint'])] }),
  overall: (score) => ({ runs: [runScoring(score, TEST_IDS)] }),
  gamePoints: (pts) => ({ games: [sampleGame({ pts }), sampleGame({ pts: 9 })] }),
  gameRebounds: (reb) => ({ games: [sampleGame({ reb }), sampleGame({ reb: 9 })] }),
  bigReboundGames: (count) => ({ games: [...times(count, () => sampleGame({ reb: 10 })), sampleGame({ reb: 9 })] }),
  games: (count) => ({ games: times(count, () => sampleGame()) }),
  points: (total) => ({ games: helpings(total, 40).map((pts) => sampleGame({ pts })) }),
  rebounds: (total) => ({ games: helpings(total, 20).map((reb) => sampleGame({ reb })) }),
  assists: (total) => ({ games: helpings(total, 20).map((ast) => sampleGame({ ast })) }),
  threes: (total) => ({ games: helpings(total, 7).map((fg3m) => sampleGame({ fg3m, fg3a: 12 })) }),
};
