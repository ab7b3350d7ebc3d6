import { useDeferredValue, type ReactElement } from 'react';
import { GameTrends } from '@/components/games/GameTrends';
import { LatestSessions } from '@/components/progress/LatestSessions';
import { TopicCard } from '@/components/progress/TopicCard';
import { TrainingTotals } from '@/components/progress/TrainingTotals';
import { VerdictOverview } from '@/components/progress/Verdicts';
import { CombinePrompt } from '@/components/training/TrainLinks';
import { Button } from '@/components/ui/Button';
import { EmptyState, Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useProgress } from '@/hooks/training/useProgress';
import { useFormat } from '@/i18n/format';
import { progressStrings } from '@/i18n/progress';
import { useStrings } from '@/i18n/strings';
import type { ScreenProps } from '../../navigation/screenTable';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const t = useStrings(progressStrings);
  const format = useFormat();
  const { topics, done, retestOn } = useProgress();
  // The charts are slow to draw and begin below the overview, so they follow the first frame.
  const withDetails = useDeferredValue(true, false);
  return (
    <Page title={t('title')} subtitle={t('period')}>
      {done.length > 0 ? (
        <TrainingTotals done={done} />
      ) : (
        <EmptyState icon="trending-up" title={t('nothingYet')} message={t('nothingYetHint')}>
          <Button label={t('toTrain')} onPress={() => navigation.popTo('Tabs', { screen: 'Train' })} />
        </EmptyState>
      )}
      {done.length > 0 && topics.length > 1 && <VerdictOverview topics={topics} />}
      <CombinePrompt />
      {withDetails && (
        <>
          {topics.map((progress) => (
            <TopicCard key={progress.topic} progress={progress} />
          ))}
          {!!retestOn && <Notice icon="stopwatch-outline" message={t('retestOn', { date: format.date(retestOn) })} />}
          <GameTrends />
          {done.length > 0 && <LatestSessions done={done} />}
        </>
      )}
    </Page>
  );
}
