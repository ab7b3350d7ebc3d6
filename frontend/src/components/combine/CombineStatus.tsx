import { addDays } from '@hoops/core/dates.ts';
import { COMBINE_RUNS, nextTest, OPEN_DAYS, type CombineRun } from '@hoops/core/rating/run.ts';
import { TEST_IDS } from '@hoops/core/rating/tests.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCombineEdits, type Combine } from '@/hooks/combine/useCombine';
import { combineStrings } from '@/i18n/combine';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { CardSummary } from '../rating/CardSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/Notice';
import { PendingMark } from '../ui/PendingMark';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

function OpenRun({ run }: { run: CombineRun }): ReactElement {
  const t = useStrings(combineStrings);
  const format = useFormat();
  const navigation = useNavigation();
  const { finish } = useCombineEdits();
  const testId = nextTest(run, run.results.at(-1)?.testId);
  const done = t('testsDone', { done: run.results.length, total: TEST_IDS.length });

  function finishAndShow(): void {
    finish(run);
    navigation.navigate('RatingCard');
  }

  return (
    <Card look="outlined">
      <Column gap={2}>
        <Row spread wrap gap={4}>
          <Txt kind="section" tone="amberText">
            {t('inProgress')}
          </Txt>
          <PendingMark kind={COMBINE_RUNS} id={run.id} />
        </Row>
        <Txt kind="sheetTitle">{done}</Txt>
        <Txt kind="caption">{t('openUntil', { date: format.date(addDays(run.date, OPEN_DAYS - 1), 'long') })}</Txt>
      </Column>
      <ProgressBar share={run.results.length / TEST_IDS.length} label={done} tone="green" />
      <Column gap={8}>
        {testId && (
          <Button label={t('resume')} icon="play" onPress={() => navigation.navigate('CombineTest', { testId })} />
        )}
        <Button label={t('finish')} look={testId ? 'secondary' : 'primary'} onPress={finishAndShow} />
      </Column>
    </Card>
  );
}

export function FirstCombine(): ReactElement {
  const t = useStrings(combineStrings);
  const navigation = useNavigation();
  return (
    <EmptyState icon="stopwatch-outline" title={t('firstTitle')} message={t('firstBody')}>
      <Button label={t('start')} onPress={() => navigation.navigate('CombineGuide')} />
    </EmptyState>
  );
}

/** The top of the Combine tab: where the player stands, and the one thing to do next. */
export function CombineStatus({ card, openRun }: Pick<Combine, 'card' | 'openRun'>): ReactElement {
  const t = useStrings(combineStrings);
  const navigation = useNavigation();
  if (card.overall === null) return <FirstCombine />;
  return (
    <Column>
      <CardSummary card={card} onPress={() => navigation.navigate('RatingCard')} />
      {openRun ? (
        <OpenRun run={openRun} />
      ) : (
        <Button label={t('retest')} look="tinted" icon="refresh" onPress={() => navigation.navigate('CombineGuide')} />
      )}
    </Column>
  );
}
