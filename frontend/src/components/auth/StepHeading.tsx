import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { onboardingStrings } from '@/i18n/onboarding';
import { useStrings } from '@/i18n/strings';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export function StepHeading({ step, title }: { step: number; title: string }): ReactElement {
  const t = useStrings(onboardingStrings);
  return (
    <Column gap={2} style={styles.heading}>
      <Txt kind="label">{t('step', { step })}</Txt>
      <Txt kind="title" role="heading">
        {title}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 16 } });
