import type { Category, Level } from '../player/terms.ts';
import { allResults, latestResults, likeForLikeChange, type DatedResult } from '../rating/card.ts';
import type { CombineRun } from '../rating/run.ts';
import { rateResults } from '../rating/score.ts';
import { TESTS, type TestResult } from '../rating/tests.ts';

/** Where a player stood when the challenge was accepted. It is a copy, so no later edit reaches it. */
export interface Baseline {
  level: Level;
  rating: number;
  results: TestResult[];
}

/** In milliseconds. */
export interface ChallengeWindow {
  startAt: number;
  endAt: number;
}

/** Undefined without a result in the category. */
export function baselineOf(runs: readonly CombineRun[], category: Category, level: Level): Baseline | undefined {
  const results = latestResults(runs)
    .filter(({ testId }) => TESTS[testId].category === category)
    .map(({ testId, value, unit, attempts }) => ({ testId, value, unit, attempts }));
  const rating = rateResults(results, level).ratings[category];
  return rating === null ? undefined : { level, rating, results };
}

/** The phone says when a result was taken, but only the server says when it arrived. */
function isWithin({ takenAt, receivedAt }: DatedResult, { startAt, endAt }: ChallengeWindow): boolean {
  if (!receivedAt) return false;
  return Date.parse(takenAt) >= startAt && Date.parse(receivedAt) > startAt && Date.parse(receivedAt) < endAt;
}

/** What the latest re-test of each baseline test adds to the rating. Null without any. */
export function gainSince(
  baseline: Baseline,
  runs: readonly CombineRun[],
  category: Category,
  window: ChallengeWindow,
): number | null {
  const newestFirst = allResults(runs)
    .filter((result) => isWithin(result, window))
    .reverse();
  return likeForLikeChange(baseline.results, newestFirst, baseline.level).ratings[category];
}
