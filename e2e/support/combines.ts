import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoops/core/dates.ts';
import { BENCHMARKS } from '@hoops/core/rating/benchmarks.ts';
import { PROTOCOLS } from '@hoops/core/rating/protocols.ts';
import { TEST_IDS, TESTS, type TestId } from '@hoops/core/rating/tests.ts';
import type { Person } from './people.ts';

type Values = Partial<Record<TestId, number>>;

export function resultsOf(values: Values) {
  return TEST_IDS.flatMap((testId) => {
    const value = values[testId];
    return value === undefined ? [] : { testId, value, unit: TESTS[testId].unit, attempts: PROTOCOLS[testId].attempts };
  });
}

/** All 13 tests, each the given share of the way up the Intermediate scale. */
export function sampleValues(shareOf: (testIndex: number) => number): Values {
  return Object.fromEntries(
    TEST_IDS.map((testId, index) => {
      const [floor, ceiling] = BENCHMARKS[testId].intermediate;
      const measure = floor + (ceiling - floor) * shareOf(index);
      const { attempts } = PROTOCOLS[testId];
      const { unit } = TESTS[testId];
      if (unit === 's') return [testId, Number(measure.toFixed(2))];
      if (unit === 'm') return [testId, 40 * Math.round(measure / 40)];
      return [testId, Math.round(attempts ? (measure * attempts) / 100 : measure)];
    }),
  );
}

/** Stores a finished combine through the API. */
export function addCombine(person: Person, values: Values, daysAgo = 0) {
  const takenAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const run = { date: takenAt.slice(0, 10), takenAt, updatedAt: takenAt, level: person.user.level };
  return person.call('PUT', `/combine-runs/${randomUUID()}`, { ...run, results: resultsOf(values) });
}
