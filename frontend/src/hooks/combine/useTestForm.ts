import { doubtAbout, readEntry, type TypedEntry } from '@hoops/core/rating/entry.ts';
import { PROTOCOLS } from '@hoops/core/rating/protocols.ts';
import type { TestId, TestResult } from '@hoops/core/rating/tests.ts';
import { useFormik } from 'formik';
import { ask } from '@/context/overlays';
import { useAccount } from '@/hooks/useAccount';
import { useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { haptic } from '@/platform/haptics';
import { useResultText } from './useResultText';

const TIME_DOUBTS = { low: 'fast', high: 'slow' } as const;

export interface EntryField {
  value: string;
  problem: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface TestForm {
  field: (name: keyof TypedEntry) => EntryField;
  /** What the fields mean as they stand, if they are valid. */
  result: TestResult | undefined;
  unsaved: boolean;
  /** Puts a tool's result into the fields. */
  fill: (result: TestResult | undefined) => void;
  /** Gives the result to save. Otherwise shows the problems, or was told that a doubtful result is wrong. */
  submit: () => Promise<TestResult | undefined>;
}

export function useTestForm(testId: TestId, stored: TestResult | undefined): TestForm {
  const t = useStrings(testFormStrings);
  const text = useResultText();
  const { units } = useAccount();

  const typedFrom = (result: TestResult | undefined): TypedEntry => ({
    value: result ? text.value(result) : '',
    attempts: String(result?.attempts ?? PROTOCOLS[testId].attempts ?? ''),
  });

  /** Left as it was, a result keeps its stored value: 60 cm shows as 23.6 in, which is not quite 60 cm. */
  function read(typed: TypedEntry): ReturnType<typeof readEntry> {
    const shown = typedFrom(stored);
    const untouched = stored && typed.value === shown.value && typed.attempts === shown.attempts;
    return untouched ? { result: stored, problems: {} } : readEntry(testId, typed, units);
  }

  async function confirmed(typed: TypedEntry): Promise<TestResult | undefined> {
    const { result } = read(typed);
    const doubt = result && result !== stored && doubtAbout(result);
    if (!doubt) return result;
    const reason = result.unit === 's' && doubt !== 'fewAttempts' ? TIME_DOUBTS[doubt] : doubt;
    const question = { title: t('doubtTitle', { result: text.full(result) }), message: t(`doubt.${reason}`) };
    return (await ask({ ...question, confirmLabel: t('saveAnyway'), cancelLabel: t('check') })) ? result : undefined;
  }

  const formik = useFormik({ initialValues: typedFrom(stored), onSubmit: confirmed });
  // Read on each render, so that the score and the messages never lag a keystroke behind.
  const { result, problems } = read(formik.values);

  return {
    result,
    unsaved: formik.dirty,
    field: (name) => ({
      value: formik.values[name],
      problem: formik.touched[name] ? problems[name] : undefined,
      onChangeText: (typed) => void formik.setFieldValue(name, typed),
      onBlur: () => formik.values[name] !== '' && void formik.setFieldTouched(name),
    }),
    fill: (measured) => void formik.setValues(typedFrom(measured)),
    submit: async () => {
      if (formik.isSubmitting) return undefined;
      const accepted = (await formik.submitForm()) as TestResult | undefined;
      haptic(accepted ? 'success' : 'warning');
      return accepted;
    },
  };
}
