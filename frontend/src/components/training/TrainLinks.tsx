import { retestDate } from '@hoops/core/progress/retest.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { useStrings } from '@/i18n/strings';
import { trainStrings } from '@/i18n/train';
import { ListRow } from '../ui/ListRow';

/** Shows before the first combine, and again when the last is four weeks old. */
export function CombinePrompt(): ReactElement | null {
  const t = useStrings(trainStrings);
  const navigation = useNavigation();
  const today = useToday();
  const dueOn = retestDate(useRecords(COMBINE_RUNS));
  if (dueOn && dueOn > today) return null;
  const prompt = dueOn ? 'retest' : 'firstCombine';
  return (
    <ListRow
      icon="stopwatch-outline"
      accent="amber"
      title={t(prompt)}
      caption={t(`${prompt}Hint`)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Combine' }, { pop: true })}
    />
  );
}

export function TrainLinks(): ReactElement {
  const t = useStrings(trainStrings);
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="trending-up"
        accent="green"
        title={t('progress')}
        caption={t('progressHint')}
        onPress={() => navigation.navigate('Progress')}
      />
      <ListRow
        icon="basketball-outline"
        title={t('library')}
        caption={t('libraryHint')}
        onPress={() => navigation.navigate('DrillLibrary')}
      />
    </>
  );
}
