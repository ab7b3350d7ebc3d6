import type { TopicProgress, Verdict } from '@hoops/core/progress/verdict.ts';
import type { ComponentProps, ReactElement } from 'react';
import { useTrainingText } from '@/hooks/training/useTrainingText';
import { progressStrings } from '@/i18n/progress';
import { useStrings } from '@/i18n/strings';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const LOOKS: Record<Verdict, Pick<ComponentProps<typeof Pill>, 'accent' | 'icon'>> = {
  improving: { accent: 'green', icon: 'trending-up' },
  noClearChange: { accent: 'amber', icon: 'remove' },
  slipping: { accent: 'red', icon: 'trending-down' },
  tooEarly: { accent: 'neutral', icon: 'hourglass-outline' },
};

export function VerdictPill({ verdict }: { verdict: Verdict }): ReactElement {
  const t = useStrings(progressStrings);
  return <Pill {...LOOKS[verdict]} label={t(`verdict.${verdict}`)} />;
}

/** Every verdict at a glance, above the cards that give the reasons. */
export function VerdictOverview({ topics }: { topics: TopicProgress[] }): ReactElement {
  const t = useStrings(progressStrings);
  const text = useTrainingText();
  return (
    <Card>
      <Txt kind="heading" role="heading">
        {t('isItWorking')}
      </Txt>
      {topics.map(({ topic, verdict }) => (
        <Row key={topic} spread wrap gap={4}>
          <Txt kind="strong">{text.topic(topic)}</Txt>
          <VerdictPill verdict={verdict} />
        </Row>
      ))}
    </Card>
  );
}
