import { CATEGORIES } from '@hoops/core/player/terms.ts';
import type { ReactElement } from 'react';
import { StepHeading } from '@/components/auth/StepHeading';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Frame } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { onboardingStrings } from '@/i18n/onboarding';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';

export function CombineIntroScreen({
  onStart,
  onSkip,
  onCoach,
}: Record<'onStart' | 'onSkip' | 'onCoach', () => void>): ReactElement {
  const t = useStrings(onboardingStrings);
  const term = useStrings(termStrings);
  const footer = (
    <>
      <Button label={t('start')} icon="stopwatch-outline" onPress={onStart} />
      <Button label={t('skip')} look="secondary" onPress={onSkip} />
      <Button label={t('coach')} look="link" onPress={onCoach} />
    </>
  );
  return (
    <Frame footer={footer}>
      <StepHeading step={2} title={t('combineTitle')} />
      <Card look="hero">
        <Column gap={2}>
          <Txt kind="reps" tone="onBlue">
            {t('combineTests')}
          </Txt>
          <Txt kind="strong" tone="onBlueMuted">
            {t('combineHero')}
          </Txt>
        </Column>
        <Row wrap gap={6}>
          {CATEGORIES.map((category) => (
            <Pill key={category} accent="onBlue" label={term(`category.${category}`)} />
          ))}
        </Row>
      </Card>
      <Column gap={10}>
        <ListRow icon="stopwatch-outline" accent="amber" title={t('partialTitle')} caption={t('partialBody')} />
        <ListRow icon="id-card-outline" title={t('cardTitle')} caption={t('cardBody')} />
        <ListRow icon="trending-up-outline" accent="green" title={t('planTitle')} caption={t('planBody')} />
      </Column>
    </Frame>
  );
}
