import { trainedMinutes, type DoneSession } from '@hoops/core/plan/session.ts';
import sumBy from 'lodash/sumBy.js';
import type { ReactElement } from 'react';
import { useFormat } from '@/i18n/format';
import { progressStrings } from '@/i18n/progress';
import { useStrings } from '@/i18n/strings';
import { EvenRow } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

export function TrainingTotals({ done }: { done: DoneSession[] }): ReactElement {
  const t = useStrings(progressStrings);
  const format = useFormat();
  return (
    <EvenRow gap={14}>
      <StatTile icon="checkmark-done" accent="green" figure={String(done.length)} label={t('sessions')} />
      <StatTile icon="time-outline" figure={format.number(sumBy(done, trainedMinutes) / 60, 1)} label={t('hours')} />
    </EvenRow>
  );
}
