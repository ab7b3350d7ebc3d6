import { addDays } from '../dates.ts';
import type { CombineRun } from '../rating/run.ts';

export const RETEST_AFTER_DAYS = 28;

/** Four weeks after the latest combine, or undefined before the first. */
export function retestDate(runs: readonly CombineRun[]): string | undefined {
  const dates = runs.filter(({ results }) => results.length > 0).map(({ date }) => date);
  const latest = dates.sort().at(-1);
  return latest && addDays(latest, RETEST_AFTER_DAYS);
}
