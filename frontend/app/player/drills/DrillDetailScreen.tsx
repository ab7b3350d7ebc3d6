import { useDeferredValue, type ReactElement } from 'react';
import { DrillAnimation } from '@/components/drills/DrillAnimation';
import { DrillFacts } from '@/components/drills/DrillFacts';
import { DrillInstructions } from '@/components/drills/DrillInstructions';
import { FavoriteStar } from '@/components/drills/FavoriteStar';
import { EndorsementBanner } from '@/components/endorsements/EndorsementBanner';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { EmptyState } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Column, Panes } from '@/components/ui/Stack';
import { useDrill } from '@/hooks/drills/useDrill';
import { drillStrings } from '@/i18n/drills';
import { useLanguage, useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import type { ScreenProps } from '../../navigation/screenTable';

export function DrillDetailScreen({ route, navigation }: ScreenProps<'DrillDetail'>): ReactElement {
  const t = useStrings(drillStrings);
  const term = useStrings(termStrings);
  const language = useLanguage();
  const { drillId } = route.params;
  const read = useDrill(drillId);
  const drill = read.data;
  // The instructions are below the fold, so the court shows without waiting for them.
  const settled = useDeferredValue(true, false);

  if (!drill) {
    return (
      <Page title={t('drill')}>
        <Loaded read={read}>
          {() => (
            <EmptyState icon="basketball-outline" message={t('unknown')}>
              <Button label={t('library')} onPress={() => navigation.replace('DrillLibrary')} />
            </EmptyState>
          )}
        </Loaded>
      </Page>
    );
  }

  return (
    <Page
      wide
      title={drill.names[language]}
      subtitle={term(`skill.${drill.skill}`)}
      actions={<FavoriteStar drill={drill} />}
      footer={<Button icon="play" label={t('trainNow')} onPress={() => navigation.push('Session', { drillId })} />}
    >
      <EndorsementBanner drillId={drillId} />
      <Panes>
        <DrillAnimation drill={drill} />
        <Column>
          <DrillFacts drill={drill} />
          {settled && <DrillInstructions drill={drill} />}
        </Column>
      </Panes>
    </Page>
  );
}
