import { CM_PER } from '../input/length.ts';
import { roundTo } from '../input/number.ts';
import { LEVELS, type Category, type LengthUnit, type Level } from '../player/terms.ts';
import { BENCHMARKS } from './benchmarks.ts';
import { resultsOfTest, type DatedResult } from './card.ts';
import type { CombineRun } from './run.ts';
import { roundScore, scoreOf, TOP_SCORE } from './score.ts';
import { gainBetween, TEST_IDS, testsOfCategory, type TestId, type TestResult, type TestUnit } from './tests.ts';
import { SHUTTLE_METRES } from './yoYo.ts';

const GOAL_POINTS = 5;
/** Fewer results than this say too little about a player's level. */
const RESULTS_TO_JUDGE_LEVEL = 3;

export interface Goal {
  result: TestResult;
  /** What it adds to the test's score: five, more where one step is worth more, fewer just below 99. */
  points: number;
}

export interface TestInsight {
  testId: TestId;
  /** Missing until the test has been taken. */
  taken?: { latest: DatedResult; score: number; best: DatedResult; goal?: Goal };
}

/** The smallest improvement that can be measured and typed. */
function stepOf(unit: TestUnit, lengthUnit: LengthUnit): number {
  return { makes: 1, count: 1, m: SHUTTLE_METRES, s: -0.01, cm: CM_PER[lengthUnit] / 2 }[unit];
}

/** The easiest result that adds five points to the test's score. There is none at 99. */
export function nextGoal(from: TestResult, level: Level, lengthUnit: LengthUnit): Goal | undefined {
  const score = roundScore(scoreOf(from, level));
  if (score === TOP_SCORE) return undefined;
  const { testId, unit, attempts } = from;
  const [floor, ceiling] = BENCHMARKS[testId][level];
  const lowestThatRoundsUp = Math.min(TOP_SCORE, score + GOAL_POINTS) - 0.5;
  const measure = floor + ((ceiling - floor) * lowestThatRoundsUp) / TOP_SCORE;
  const step = stepOf(unit, lengthUnit);
  const steps = Math.ceil(roundTo((attempts ? (measure * attempts) / 100 : measure) / step, 9));
  const result = { testId, unit, attempts, value: roundTo(steps * step, 6) };
  return { result, points: roundScore(scoreOf(result, level)) - score };
}

/** Of equal results the first keeps the record. */
export function personalBest<Result extends TestResult>(results: readonly Result[]): Result | undefined {
  return results.reduce<Result | undefined>(
    (best, result) => (!best || gainBetween(best, result) > 0 ? result : best),
    undefined,
  );
}

/** Each test's personal best, the highest-scoring first. */
export function topBests(runs: readonly CombineRun[], level: Level): TestResult[] {
  const everyResult = runs.flatMap(({ results }) => results);
  const bests = TEST_IDS.flatMap(
    (testId) => personalBest(everyResult.filter((result) => result.testId === testId)) ?? [],
  );
  return bests.sort((a, b) => scoreOf(b, level) - scoreOf(a, level));
}

export function explainCategory(
  runs: readonly CombineRun[],
  category: Category,
  level: Level,
  lengthUnit: LengthUnit,
): TestInsight[] {
  return testsOfCategory(category).map((testId) => {
    const results = resultsOfTest(runs, testId);
    const latest = results[results.length - 1];
    const best = personalBest(results);
    if (!latest || !best) return { testId };
    const score = roundScore(scoreOf(latest, level));
    return { testId, taken: { latest, score, best, goal: nextGoal(latest, level, lengthUnit) } };
  });
}

/** When most scores sit at 99 or at 0, the nearest level at which they no longer do. */
export function suggestedLevel(results: readonly TestResult[], level: Level): Level | undefined {
  if (results.length < RESULTS_TO_JUDGE_LEVEL) return undefined;
  const mostAre = (score: number, at: Level): boolean =>
    results.filter((result) => roundScore(scoreOf(result, at)) === score).length > results.length / 2;
  const index = LEVELS.indexOf(level);
  const [end, levels] = mostAre(TOP_SCORE, level)
    ? [TOP_SCORE, LEVELS.slice(index + 1)]
    : [0, LEVELS.slice(0, index).reverse()];
  if (!mostAre(end, level)) return undefined;
  return levels.find((other) => !mostAre(end, other)) ?? levels.pop();
}
