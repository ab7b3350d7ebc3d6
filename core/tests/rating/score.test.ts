import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CATEGORIES } from '../../src/player/terms.ts';
import { STAGES, STAGE_TESTS } from '../../src/rating/protocols.ts';
import { rateResults, scoreOf } from '../../src/rating/score.ts';
import { gainBetween, TEST_IDS, TESTS, testsOfCategory } from '../../src/rating/tests.ts';
import { anyLevel, anyResultOf, anyResults, anyTest, result } from './samples.ts';

it('groups the 13 tests into the six categories', () => {
  expect(Object.fromEntries(CATEGORIES.map((category) => [category, testsOfCategory(category).sort()]))).toEqual({
    perimeter: ['freeThrows', 'onMove', 'spotUp'],
    paint: ['maxVertical', 'standingVertical', 'weakHand'],
    playmaking: ['lineDribbling', 'wallPasses'],
    pace: ['sprint'],
    agility: ['laneAgility', 'tTest'],
    stamina: ['seventeens', 'yoYo'],
  });
  expect(STAGES.flatMap((stage) => STAGE_TESTS[stage])).toEqual(TEST_IDS);
});

it('interpolates between floor and ceiling, with times inverted and shots in percent', () => {
  expect(scoreOf(result('standingVertical', 70), 'elite')).toBeCloseTo(49.5);
  expect(scoreOf(result('sprint', 3.8), 'intermediate')).toBeCloseTo(74.25);
  expect(scoreOf(result('spotUp', 12), 'intermediate')).toBeCloseTo(74.25);
  expect(scoreOf(result('spotUp', 24, 50), 'intermediate')).toBeCloseTo(74.25);
});

it('leaves untested categories blank and averages the rest', () => {
  expect(rateResults([result('sprint', 3.8), result('tTest', 12)], 'intermediate')).toEqual({
    ratings: { perimeter: null, paint: null, playmaking: null, pace: 74, agility: 50, stamina: null },
    overall: 62,
  });
  expect(rateResults([], 'elite').overall).toBeNull();
});

it('counts a score of zero', () => {
  const { ratings, overall } = rateResults([result('sprint', 9), result('tTest', 9)], 'intermediate');
  expect([ratings.pace, ratings.agility, overall]).toEqual([0, 99, 50]);
});

it('averages unrounded scores, and rounds an exact half up', () => {
  // 49.5 and 16.5 would give 34 if each were rounded first.
  expect(rateResults([result('tTest', 12), result('laneAgility', 15.783)], 'intermediate').ratings.agility).toBe(33);
  expect(rateResults([result('sprint', 4.65)], 'beginner').ratings.pace).toBe(50);
});

it('keeps every rating a whole number from 0 to 99', () => {
  fc.assert(
    fc.property(anyResults, anyLevel, (results, level) => {
      const { ratings, overall } = rateResults(results, level);
      for (const rating of [overall, ...Object.values(ratings).filter((value) => value !== null)]) {
        expect(rating).toSatisfy((value) => Number.isInteger(value) && value >= 0 && value <= 99);
        expect(rating).not.toBe(-0);
      }
    }),
  );
});

it('never scores a better result lower, in its test, its category or overall', () => {
  const twoTries = anyTest.chain((testId) => fc.tuple(anyResultOf(testId), anyResultOf(testId)));
  fc.assert(
    fc.property(twoTries, anyResults, anyLevel, ([a, b], others, level) => {
      const [worse, better] = gainBetween(a, b) >= 0 ? [a, b] : [b, a];
      const rest = others.filter(({ testId }) => testId !== a.testId);
      const low = rateResults([...rest, worse], level);
      const high = rateResults([...rest, better], level);
      const { category } = TESTS[a.testId];
      expect(scoreOf(better, level)).toBeGreaterThanOrEqual(scoreOf(worse, level));
      expect(high.ratings[category]).toBeGreaterThanOrEqual(low.ratings[category]!);
      expect(high.overall).toBeGreaterThanOrEqual(low.overall!);
    }),
    { numRuns: 500 },
  );
});
