import { COMBINE_RUNS, oldestFirst } from '@hoops/core/rating/run.ts';
import { rateResults } from '@hoops/core/rating/score.ts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FirstCombine } from '@/components/combine/CombineStatus';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PendingMark } from '@/components/ui/PendingMark';
import { Txt } from '@/components/ui/Txt';
import { useCombine } from '@/hooks/combine/useCombine';
import { combineStrings } from '@/i18n/combine';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { GUTTER } from '@/theme/layout';
import type { ScreenProps } from '../../navigation/screenTable';

export function RunsScreen({ navigation }: ScreenProps<'CombineRuns'>): ReactElement {
  const t = useStrings(combineStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const { runs, openRun } = useCombine();
  return (
    <Page title={t('past')} scroll={false}>
      <FlatList
        data={oldestFirst(runs).reverse()}
        contentContainerStyle={styles.list}
        ListEmptyComponent={FirstCombine}
        renderItem={({ item: run }) => (
          <ListRow
            icon={run === openRun ? 'play' : 'trophy-outline'}
            accent={run === openRun ? 'green' : 'amber'}
            title={format.date(run.date, 'dated')}
            caption={`${t('tests', { count: run.results.length })} · ${run === openRun ? t('inProgress') : term(`level.${run.level}`)}`}
            trailing={
              <>
                <PendingMark kind={COMBINE_RUNS} id={run.id} />
                <Txt kind="figure">{format.number(rateResults(run.results, run.level).overall)}</Txt>
              </>
            }
            onPress={() => navigation.navigate('CombineRun', { runId: run.id })}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { padding: GUTTER, paddingTop: 8, gap: 10 } });
