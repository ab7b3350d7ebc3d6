import { readDate } from '@hoops/core/input/date.ts';
import type { Practice, PracticeItem } from '@hoops/core/practice/practice.ts';
import type { FormikContextType } from 'formik';
import { useCallback, useEffect } from 'react';
import { isRefusal } from '@/api/failure';
import { ask, toast } from '@/context/overlays';
import { useFormat } from '@/i18n/format';
import { practiceStrings } from '@/i18n/practice';
import { useStrings } from '@/i18n/strings';
import { useToday } from '../useNow';
import { useProblemForm } from '../useProblemForm';
import { usePracticeRequests } from './usePractices';

/** A date typed without a year is read as the nearest one, since practices are planned ahead. */
export const PLANNED_DAYS_AHEAD = 182;

interface PracticeValues {
  date: string;
  items: PracticeItem[];
  /** The version that these edits began from. */
  baseUpdatedAt: string;
}

export function usePracticeForm(practice: Practice): FormikContextType<PracticeValues> {
  const t = useStrings(practiceStrings);
  const format = useFormat();
  const today = useToday();
  const { save } = usePracticeRequests(practice.id);
  const valuesOf = useCallback(
    ({ date, items, updatedAt }: Practice) => ({ date: format.date(date, 'dated'), items, baseUpdatedAt: updatedAt }),
    [format],
  );

  const form = useProblemForm<PracticeValues>({
    initialValues: valuesOf(practice),
    problemsOf: ({ date }) => ({ date: readDate(date, today, PLANNED_DAYS_AHEAD).problem }),
    submit: async ({ date, items, baseUpdatedAt }): Promise<void> => {
      const edit = { date: readDate(date, today, PLANNED_DAYS_AHEAD).value ?? practice.date, items };
      const saved = await save({ ...edit, baseUpdatedAt }).catch(async (failure: unknown) => {
        if (!isRefusal(failure, 409)) throw failure;
        const question = { title: t('conflictTitle'), message: t('conflictBody'), confirmLabel: t('overwrite') };
        return (await ask(question)) ? save(edit) : undefined;
      });
      if (!saved) return;
      form.resetForm({ values: valuesOf(saved) });
      toast(t('savedToast'), 'success');
    },
  });

  // Another coach's save shows at once, unless it would replace edits made here.
  const { dirty, values, resetForm } = form;
  useEffect(() => {
    if (!dirty && practice.updatedAt > values.baseUpdatedAt) resetForm({ values: valuesOf(practice) });
  }, [dirty, practice, values.baseUpdatedAt, resetForm, valuesOf]);

  return form;
}
