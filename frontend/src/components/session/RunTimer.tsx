import { readSeconds } from '@hoops/core/input/number.ts';
import type { SessionItem } from '@hoops/core/plan/session.ts';
import { START_CUES } from '@hoops/core/rating/cues.ts';
import type { ReactElement, ReactNode } from 'react';
import { useTestClock } from '@/hooks/combine/useTestClock';
import { useItemText } from '@/hooks/training/useItemText';
import type { ResultForm } from '@/hooks/training/useResultForm';
import { useFormat } from '@/i18n/format';
import { sessionStrings } from '@/i18n/session';
import { useStrings } from '@/i18n/strings';
import { Stopwatch } from '../combine/tools/Stopwatch';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface RunTimerProps {
  item: SessionItem;
  form: ResultForm;
  offered: boolean;
  /** Gives way to the stopwatch while a run is being timed. */
  children: ReactNode;
}

/** A timed drill's stopwatch. The best run goes into the result field. */
export function RunTimer({ item, form, offered, children }: RunTimerProps): ReactElement {
  const t = useStrings(sessionStrings);
  const text = useItemText();
  const format = useFormat();
  const clock = useTestClock(START_CUES);
  const best = readSeconds(form.values.result).value;

  if (clock.zero !== null) {
    const keepBest = (seconds: number): void =>
      form.change('result', format.number(Math.min(seconds, best ?? Infinity), 2));
    return (
      <Card>
        <Stopwatch clock={clock} label={t('targetIs', { amount: text.target(item) })} onTime={keepBest} />
      </Card>
    );
  }
  return (
    <Column>
      {children}
      {offered && item.measure === 'seconds' && (
        <Column gap={6}>
          <Button look="amber" icon="stopwatch-outline" label={t('timeRun')} onPress={clock.start} />
          {best !== undefined && (
            <Txt kind="strong" centered>
              {t('bestSoFar', { time: format.number(best, 2) })}
            </Txt>
          )}
        </Column>
      )}
    </Column>
  );
}
