import { addDays, daysBetween } from '../dates.ts';
import { resultOf, type SessionItem } from '../plan/session.ts';
import type { DatedResult } from '../rating/card.ts';
import { gainBetween, typicalError, type TestId } from '../rating/tests.ts';

/** Results closer together than this say more about the day than about training. */
export const MIN_SPAN_DAYS = 14;
export const SHOTS_PER_TRY = 25;

/** The typical error of one try: of the share made in 25 shots, and of the logarithm of a count or time. */
const DRILL_ERROR = { makes: 0.1, reps: 0.1, seconds: 0.05 };

/** A before-and-after comparison in typical errors, which lets shots, times and tests be added up. */
export interface Evidence {
  gain: number;
  variance: number;
  /** How much data it rests on, whatever the results were. Equal halves of n tries in all give n. */
  tries: number;
}

export interface DrillPoint {
  date: string;
  item: SessionItem;
}

/** One drill's earlier results against its later ones. Shooting figures are in percent. */
export interface DrillChange extends Evidence {
  before: number;
  after: number;
}

export interface Retest extends Evidence {
  testId: TestId;
  before: DatedResult;
  after: DatedResult;
  /** In the test's own unit, and positive for better. */
  change: number;
  typicalError: number;
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

function balancedTries(before: number, after: number): number {
  return (4 * before * after) / (before + after);
}

/** In percent for shooting, so that results with different numbers of shots compare. */
export function figureOf(item: SessionItem): number {
  return (resultOf(item) ?? 0) * (item.attempts ? 100 / item.attempts : 1);
}

function compareShots(before: SessionItem[], after: SessionItem[]): DrillChange {
  const made = (items: SessionItem[]): number => sum(items.map(({ madeReps = 0 }) => madeReps));
  const taken = (items: SessionItem[]): number => sum(items.map(({ attempts = 0 }) => attempts));
  const [early, late] = [made(before) / taken(before), made(after) / taken(after)];
  // One added make and miss keep a run of all makes from looking infinitely precise.
  const share = (made(before) + made(after) + 1) / (taken(before) + taken(after) + 2);
  return {
    before: 100 * early,
    after: 100 * late,
    gain: (late - early) / DRILL_ERROR.makes,
    variance: (share * (1 - share) * (1 / taken(before) + 1 / taken(after))) / DRILL_ERROR.makes ** 2,
    tries: balancedTries(taken(before), taken(after)) / SHOTS_PER_TRY,
  };
}

function compareFigures(before: SessionItem[], after: SessionItem[], measure: 'reps' | 'seconds'): DrillChange {
  const scale = (item: SessionItem): number =>
    (measure === 'seconds' ? -Math.log(figureOf(item)) : Math.log(figureOf(item) + 1)) / DRILL_ERROR[measure];
  const [early, late] = [before.map(scale), after.map(scale)];
  const squares = (values: number[], centre = mean(values)): number =>
    sum(values.map((value) => (value - centre) ** 2));
  // A player who is less steady than the typical error needs a larger change. Dividing by n - 4, not n - 2,
  // gives the variance of Student's t, which allows for judging steadiness from so few results.
  const spread = Math.max(1, (squares(early) + squares(late)) / Math.max(1, early.length + late.length - 4));
  return {
    before: mean(before.map(figureOf)),
    after: mean(after.map(figureOf)),
    gain: mean(late) - mean(early),
    variance: spread * (1 / early.length + 1 / late.length),
    tries: balancedTries(early.length, late.length),
  };
}

/** The date that cuts a period into halves. It belongs to the earlier one. */
export function midpoint(first: string, last: string): string {
  return addDays(first, Math.floor(daysBetween(first, last) / 2));
}

/** `points` are all of one drill. Undefined unless it was done on both sides of the split. */
export function compareDrill(points: readonly DrillPoint[], split: string): DrillChange | undefined {
  const before = points.filter(({ date }) => date <= split).map(({ item }) => item);
  const after = points.filter(({ date }) => date > split).map(({ item }) => item);
  const measure = before[0]?.measure;
  if (!measure || after.length === 0) return undefined;
  return measure === 'makes' ? compareShots(before, after) : compareFigures(before, after, measure);
}

/**
 * A test's latest result against the first one of the period, or failing that the last before it. It compares raw
 * results, which know nothing of levels. `results` are all of one test, oldest first.
 */
export function compareTest(results: readonly DatedResult[], since: string): Retest | undefined {
  const after = results.at(-1);
  if (!after || after.date < since) return undefined;
  const earlier = results.filter(({ date }) => daysBetween(date, after.date) >= MIN_SPAN_DAYS);
  const before = earlier.find(({ date }) => date >= since) ?? earlier.at(-1);
  if (!before) return undefined;
  const change = gainBetween(before, after);
  const error = Math.sqrt((typicalError(before) ** 2 + typicalError(after) ** 2) / 2);
  return {
    testId: after.testId,
    before,
    after,
    change,
    typicalError: error,
    gain: change / error,
    variance: 2,
    tries: 2,
  };
}

/** The precision-weighted gain, in standard errors. */
export function strengthOf(evidence: readonly Evidence[]): number {
  const precision = sum(evidence.map(({ variance }) => 1 / variance));
  return precision > 0 ? sum(evidence.map(({ gain, variance }) => gain / variance)) / Math.sqrt(precision) : 0;
}

export function triesIn(evidence: readonly Evidence[]): number {
  return sum(evidence.map(({ tries }) => tries));
}
