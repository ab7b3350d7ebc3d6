import type { PlayerReport } from '@hoops/core/coaching/report.ts';
import { followProgress } from '@hoops/core/progress/follow.ts';
import { buildCard } from '@hoops/core/rating/card.ts';
import { useMemo, type ReactElement } from 'react';
import { coachingStrings } from '@/i18n/coaching';
import { progressStrings } from '@/i18n/progress';
import { useStrings } from '@/i18n/strings';
import { LatestSessions } from '../progress/LatestSessions';
import { TopicCard } from '../progress/TopicCard';
import { TrainingTotals } from '../progress/TrainingTotals';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/Notice';
import { Column, Panes } from '../ui/Stack';

/** The same verdicts as on the player's own Progress screen. */
export function ReportTraining({ name, report }: { name: string; report: PlayerReport }): ReactElement {
  const t = useStrings(coachingStrings);
  const progress = useStrings(progressStrings);
  const { topics, done } = useMemo(
    () => followProgress(report.focusSkills, buildCard(report.runs, report.level).ratings, report),
    [report],
  );
  return (
    <Panes>
      <Column>
        <Section title={progress('period')}>
          {done.length > 0 ? (
            <TrainingTotals done={done} />
          ) : (
            <EmptyState icon="barbell-outline" message={t('noSessions', { name })} />
          )}
        </Section>
        {done.length > 0 && <LatestSessions onlooker done={done} />}
      </Column>
      {topics.length > 0 && (
        <Section title={progress('title')}>
          {topics.map((topic) => (
            <TopicCard key={topic.topic} onlooker progress={topic} />
          ))}
        </Section>
      )}
    </Panes>
  );
}
