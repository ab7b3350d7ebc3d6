import { roundTo } from '@hoops/core/input/number.ts';
import type { Retest } from '@hoops/core/progress/evidence.ts';
import type { ReactElement } from 'react';
import { useResultText } from '@/hooks/combine/useResultText';
import { useFormat } from '@/i18n/format';
import { progressStrings } from '@/i18n/progress';
import { useStrings } from '@/i18n/strings';
import { testStrings } from '@/i18n/tests';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const TONES = { better: 'greenText', worse: 'redText', within: 'muted' } as const;

export function RetestLine({
  retest: { testId, before, after, change, typicalError },
}: {
  retest: Retest;
}): ReactElement {
  const t = useStrings(progressStrings);
  const test = useStrings(testStrings);
  const result = useResultText();
  const format = useFormat();
  const { unit } = after;
  const size = (value: number): string =>
    unit === 'makes'
      ? t('points', { value: format.number(value, 0) })
      : result.full({ unit, value: roundTo(value, { s: 2, cm: 1, m: 0, count: 0 }[unit]) });
  const direction = change > 0 ? 'better' : 'worse';
  const reading = Math.abs(change) > typicalError ? direction : 'within';
  return (
    <Column gap={0}>
      <Txt kind="strong">{`${test(`name.${testId}`)}: ${t('fromTo', { before: result.full(before), after: result.full(after) })}`}</Txt>
      <Txt kind="caption" tone={TONES[reading]}>
        {t(`retest.${reading}`, { change: size(Math.abs(change)), error: size(typicalError) })}
      </Txt>
    </Column>
  );
}
