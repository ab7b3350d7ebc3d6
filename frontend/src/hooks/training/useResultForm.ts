import { readResult, type DrillResult, type TypedResult } from '@hoops/core/plan/result.ts';
import { resultOf, type SessionItem } from '@hoops/core/plan/session.ts';
import { useFormat } from '@/i18n/format';
import { useProblemForm } from '../useProblemForm';

export interface ResultForm {
  values: TypedResult;
  /** Problem codes, from the first try to save. */
  problems: Partial<TypedResult>;
  dirty: boolean;
  change: (field: keyof TypedResult, text: string) => void;
  submit: () => void;
}

interface ResultFormOptions {
  /** What was typed before the app was closed. */
  typed?: TypedResult;
  onTyped?: (typed: TypedResult) => void;
  onResult: (result: DrillResult) => void;
}

export function useResultForm(item: SessionItem, { typed, onTyped, onResult }: ResultFormOptions): ResultForm {
  const format = useFormat();
  const saved = resultOf(item);
  const { values, errors, dirty, submitCount, setValues, submitForm } = useProblemForm<TypedResult>({
    initialValues: typed ?? {
      result: saved === undefined ? '' : format.number(saved),
      attempts: String(item.attempts ?? ''),
    },
    problemsOf: (entered) => {
      const { problems } = readResult(item, entered);
      return { result: problems.madeReps ?? problems.seconds, attempts: problems.attempts };
    },
    submit: (entered) => onResult(readResult(item, entered).result),
  });
  return {
    values,
    problems: submitCount > 0 ? errors : {},
    dirty,
    change: (field, text) => {
      const next = { ...values, [field]: text };
      void setValues(next);
      onTyped?.(next);
    },
    submit: () => void submitForm(),
  };
}
