import { buildCard, type RatingCard } from '@hoops/core/rating/card.ts';
import {
  COMBINE_RUNS,
  resultIn,
  resumableRun,
  withoutResult,
  withResult,
  type CombineRun,
} from '@hoops/core/rating/run.ts';
import type { TestId, TestResult } from '@hoops/core/rating/tests.ts';
import { useMemo } from 'react';
import { usePlayer } from '@/hooks/useAccount';
import { serverNow, useToday } from '@/hooks/useNow';
import { useRecords, useRecordWriter } from '@/hooks/useRecords';
import { localDate } from '@/i18n/format';
import { newId } from '@/platform/ids';

export interface Combine {
  runs: CombineRun[];
  /** The unfinished combine that new results go into. */
  openRun: CombineRun | undefined;
  card: RatingCard;
}

export function useCombine(): Combine {
  const runs = useRecords(COMBINE_RUNS);
  const { level } = usePlayer();
  const today = useToday();
  return useMemo(
    () => ({ runs, openRun: resumableRun(runs, today), card: buildCard(runs, level) }),
    [runs, level, today],
  );
}

export interface CombineEdits {
  /** Saves into the open combine, or starts one. */
  enter: (result: TestResult, options: { finish: boolean }) => void;
  correct: (run: CombineRun, result: TestResult) => void;
  /** A combine goes with its last result. */
  removeResult: (run: CombineRun, testId: TestId) => void;
  finish: (run: CombineRun) => void;
  removeRun: (run: CombineRun) => void;
}

export function useCombineEdits(): CombineEdits {
  const runs = useRecords(COMBINE_RUNS);
  const { save, remove } = useRecordWriter(COMBINE_RUNS);
  const { level } = usePlayer();
  return {
    enter: (result, { finish }) => {
      const takenAt = new Date(serverNow()).toISOString();
      const date = localDate(takenAt);
      const run = resumableRun(runs, date) ?? { id: newId(), date, takenAt, updatedAt: takenAt, level, results: [] };
      void save({ ...withResult(run, { ...result, takenAt }), open: !finish });
    },
    correct: (run, result) => void save(withResult(run, { ...result, takenAt: resultIn(run, result.testId)?.takenAt })),
    removeResult: (run, testId) => {
      const rest = withoutResult(run, testId);
      void (rest.results.length > 0 ? save(rest) : remove(run.id));
    },
    finish: (run) => void save({ ...run, open: false }),
    removeRun: (run) => void remove(run.id),
  };
}
