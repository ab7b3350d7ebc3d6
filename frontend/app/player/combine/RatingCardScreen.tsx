// Metro runs an import at its first use. Named here, the slowest ones run when this screen is preloaded, not on the tap.
import 'react-native-chart-kit/v2';
import 'react-native-reanimated';
import { CATEGORIES } from '@hoops/core/player/terms.ts';
import { COMBINE_RUNS, oldestFirst } from '@hoops/core/rating/run.ts';
import { useDeferredValue, type ReactElement } from 'react';
import { FirstCombine } from '@/components/combine/CombineStatus';
import { CategoryRow } from '@/components/rating/CategoryRow';
import { LevelAdvice } from '@/components/rating/LevelAdvice';
import { PlayerCard } from '@/components/rating/PlayerCard';
import { RatingHistory } from '@/components/rating/RatingHistory';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PendingMark } from '@/components/ui/PendingMark';
import { Column, Panes } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { useCombine } from '@/hooks/combine/useCombine';
import { usePlayer } from '@/hooks/useAccount';
import { ratingStrings } from '@/i18n/rating';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import type { ScreenProps } from '../../navigation/screenTable';

export function RatingCardScreen({ navigation }: ScreenProps<'RatingCard'>): ReactElement {
  const t = useStrings(ratingStrings);
  const term = useStrings(termStrings);
  const player = usePlayer();
  const { runs, card } = useCombine();
  // The card is painted first; what lies below it follows a moment later.
  const settled = useDeferredValue(true, false);
  const newest = oldestFirst(runs).pop();

  if (!newest || card.overall === null) {
    return (
      <Page title={t('title')}>
        <FirstCombine />
      </Page>
    );
  }
  return (
    <Page wide title={t('title')} actions={<PendingMark kind={COMBINE_RUNS} id={newest.id} />}>
      <Panes>
        <Column>
          <PlayerCard shareable person={player} runs={runs} />
          <LevelAdvice card={card} />
          <ListRow
            icon="calendar-outline"
            title={t('toPlan')}
            caption={t('toPlanHint')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Train' })}
          />
          <ListRow
            icon="trending-up"
            accent="green"
            title={t('progress')}
            caption={t('progressHint')}
            onPress={() => navigation.navigate('Progress')}
          />
        </Column>
        <Column gap={16}>
          {settled && (
            <>
              <Section title={t('categories')}>
                {CATEGORIES.map((category) => (
                  <CategoryRow
                    key={category}
                    category={category}
                    card={card}
                    runs={runs}
                    onTest={(testId) => navigation.navigate('CombineTest', { testId })}
                  />
                ))}
                <Txt kind="caption">{t('scaleNote', { level: term(`level.${card.level}`) })}</Txt>
              </Section>
              <RatingHistory runs={runs} level={card.level} />
            </>
          )}
        </Column>
      </Panes>
    </Page>
  );
}
