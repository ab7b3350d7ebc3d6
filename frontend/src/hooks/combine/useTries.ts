import { personalBest } from '@hoops/core/rating/insight.ts';
import { TESTS, type TestId, type TestResult } from '@hoops/core/rating/tests.ts';
import { useState } from 'react';

export interface Tries {
  all: TestResult[];
  best: TestResult | undefined;
  add: (value: number) => void;
  drop: (index: number) => void;
}

/** Several tries at one test. `onBest` hears of the best after each change. */
export function useTries(testId: TestId, onBest: (best: TestResult | undefined) => void): Tries {
  const [all, setAll] = useState<TestResult[]>([]);
  function change(next: TestResult[]): void {
    setAll(next);
    onBest(personalBest(next));
  }
  return {
    all,
    best: personalBest(all),
    add: (value) => change([...all, { testId, value, unit: TESTS[testId].unit }]),
    drop: (index) => change(all.filter((_, other) => other !== index)),
  };
}
