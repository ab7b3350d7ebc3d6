import { shownValue } from '@hoops/core/rating/entry.ts';
import type { TestResult, TestUnit } from '@hoops/core/rating/tests.ts';
import { useMemo } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { testStrings } from '@/i18n/tests';

type Amount = Omit<TestResult, 'testId'>;

export interface ResultText {
  /** The number alone, as it is typed. */
  value: (result: Amount) => string;
  /** Empty for makes. */
  unit: (unit: TestUnit) => string;
  /** "3.45 s", "28.5 in" or "12/25". */
  full: (result: Amount) => string;
}

/** Results in the reader's language and length unit. */
export function useResultText(): ResultText {
  const { units } = useAccount();
  const format = useFormat();
  const t = useStrings(testStrings);
  return useMemo(() => {
    const value: ResultText['value'] = (result) =>
      format.number(shownValue(result, units), result.unit === 's' ? 2 : undefined);
    const unit: ResultText['unit'] = (stored) => ({ makes: '', s: 's', m: 'm', cm: units, count: t('passes') })[stored];
    return {
      value,
      unit,
      full: (result) =>
        result.attempts ? `${result.value}/${result.attempts}` : `${value(result)} ${unit(result.unit)}`,
    };
  }, [units, format, t]);
}
