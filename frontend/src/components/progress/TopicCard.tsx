import type { FollowedTopic } from '@hoops/core/progress/follow.ts';
import type { ReactElement } from 'react';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { progressStrings } from '@/i18n/progress';
import { useStrings } from '@/i18n/strings';
import { themedStyles } from '@/theme/usePalette';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { DrillTrends } from './DrillTrends';
import { RetestLine } from './RetestLine';
import { VerdictPill } from './Verdicts';

interface TopicCardProps {
  progress: FollowedTopic;
  /** For a coach: without the texts that speak to the player. */
  onlooker?: boolean;
}

/** One skill or category: the verdict, the evidence for it, and what to do next. */
export function TopicCard({ progress, onlooker }: TopicCardProps): ReactElement {
  const t = useStrings(progressStrings);
  const text = useTrainingText();
  const styles = useStyles();
  const { topic, kind, verdict, needed, attendance, trends, retests, nextStep } = progress;
  const lacking = needed && [
    t(`needed.${needed.unit}`, { count: needed.amount }),
    needed.days > 0 && t('needed.days', { count: needed.days }),
  ];

  return (
    <Card look="outlined" testID={`topic-${topic}`} style={styles.card}>
      <Column gap={6}>
        <Row spread wrap gap={6}>
          <Txt kind="label">{t(`kind.${kind}`)}</Txt>
          <VerdictPill verdict={verdict} />
        </Row>
        <Txt kind="sheetTitle" role="heading">
          {text.topic(topic)}
        </Txt>
        {verdict === 'tooEarly' ? (
          <Txt tone="muted">{lacking?.filter(Boolean).join(' ')}</Txt>
        ) : (
          !onlooker && <Txt tone="muted">{t(`meaning.${verdict}`)}</Txt>
        )}
      </Column>
      {attendance.planned > 0 && (
        <Column gap={6}>
          <Row spread>
            <Txt kind="label">{t('attendance')}</Txt>
            <Txt kind="strong">{t('doneOfPlanned', { ...attendance })}</Txt>
          </Row>
          <ProgressBar tone="green" share={attendance.done / attendance.planned} label={t('attendance')} />
        </Column>
      )}
      <DrillTrends trends={trends} />
      {retests.length > 0 && (
        <Column gap={8}>
          <Txt kind="label">{t('retests')}</Txt>
          {retests.map((retest) => (
            <RetestLine key={retest.testId} retest={retest} />
          ))}
        </Column>
      )}
      {!onlooker && (
        <Column gap={4} style={styles.next}>
          <Txt kind="label" tone="blueText">
            {t('nextStep')}
          </Txt>
          <Txt>{t(kind === 'earlier' ? 'next.earlier' : `next.${nextStep}`)}</Txt>
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 18 },
  next: { padding: 14, borderRadius: 16, backgroundColor: colors.blueTint },
}));
