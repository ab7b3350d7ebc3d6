import { MAX_ATTEMPTS, shownRange } from '@hoops/core/rating/entry.ts';
import type { TestUnit } from '@hoops/core/rating/tests.ts';
import { useAccount } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import { numberStrings } from '@/i18n/numbers';
import { hasString, useStrings } from '@/i18n/strings';
import { testFormStrings } from '@/i18n/testForm';
import { useResultText } from './useResultText';

/** Words for a problem with a result, naming the allowed range in the player's unit. */
export function useEntryErrorText(unit: TestUnit): (problem: string | undefined) => string | undefined {
  const t = useStrings<string>(testFormStrings);
  const numberText = useErrorText(numberStrings);
  const [min, max] = shownRange(unit, useAccount().units);
  const values = { min, max: `${max} ${useResultText().unit(unit)}`.trim(), attempts: MAX_ATTEMPTS };
  return (problem) =>
    problem && (hasString(testFormStrings, `error.${problem}`) ? t(`error.${problem}`, values) : numberText(problem));
}
