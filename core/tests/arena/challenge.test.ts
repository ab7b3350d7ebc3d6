import fc from 'fast-check';
import { expect, test } from 'vitest';
import { leaderOf } from '../../src/arena/challenge.ts';
import { baselineOf, gainSince } from '../../src/arena/gain.ts';
import { DAY_MS } from '../../src/dates.ts';
import { LEVELS, type Level } from '../../src/player/terms.ts';
import type { CombineRun } from '../../src/rating/run.ts';
import type { TestId } from '../../src/rating/tests.ts';

const START = Date.parse('2027-03-10T12:00:00Z');
const WEEK = { startAt: START, endAt: START + 7 * DAY_MS };
const onDay = (day: number) => new Date(START + day * DAY_MS).toISOString();

function run(times: Partial<Record<TestId, number>>, taken: number, received = taken, level: Level = 'intermediate') {
  const results = Object.entries(times).map(([testId, value]) => ({
    testId,
    value,
    unit: 's',
    receivedAt: onDay(received),
  }));
  const takenAt = onDay(taken);
  return { id: takenAt, date: takenAt.slice(0, 10), takenAt, updatedAt: takenAt, level, results } as CombineRun;
}

const first = run({ sprint: 4.1, tTest: 12 }, -3);
const pace = baselineOf([first], 'pace', 'intermediate')!;
const paceGain = (...runs: CombineRun[]) => gainSince(pace, [first, ...runs], 'pace', WEEK);

test.each([
  [null, 4, 'to'],
  [0, 4, 'to'],
  [5, 4, 'from'],
  [-1, -3, 'from'],
  [0, -3, 'from'],
  [4, 4, null],
  [null, null, null],
  [null, 0, null],
  [null, -3, null],
])('gains of %s and %s put %s ahead', (from, to, leader) => {
  expect(leaderOf({ from, to })).toBe(leader);
});

test('it makes no difference who sent the challenge', () => {
  const gain = fc.option(fc.integer({ min: -5, max: 5 }));
  fc.assert(
    fc.property(gain, gain, (a, b) => {
      const leader = leaderOf({ from: a, to: b });
      expect(leaderOf({ from: b, to: a })).toBe(leader && (leader === 'from' ? 'to' : 'from'));
    }),
  );
});

test('a baseline needs a result in the category', () => {
  expect(pace.rating).toBe(50);
  expect(baselineOf([first], 'stamina', 'intermediate')).toBeUndefined();
});

test('the latest re-test counts, not the best', () => {
  expect(paceGain()).toBeNull();
  expect(paceGain(run({ sprint: 4.05 }, 5), run({ sprint: 3.5 }, 2, 6))).toBe(4);
});

test('a first try at a test is no gain', () => {
  const agility = baselineOf([first], 'agility', 'intermediate')!;
  expect(gainSince(agility, [first, run({ laneAgility: 12.2 }, 1)], 'agility', WEEK)).toBeNull();
});

test('nothing taken before the window, or received outside it, changes a gain', () => {
  const outside = fc.oneof(
    fc.tuple(fc.integer({ min: -30, max: -1 }), fc.integer({ min: -30, max: 30 })),
    fc.tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: 7, max: 30 })),
    fc.tuple(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -30, max: 0 })),
  );
  fc.assert(
    fc.property(fc.array(outside), fc.constantFrom(...LEVELS), (days, level) => {
      const others = days.map(([taken, received]) => run({ sprint: 3 }, taken, received));
      expect(paceGain(run({ sprint: 4.05 }, 2, 2, level), ...others)).toBe(4);
    }),
  );
});
