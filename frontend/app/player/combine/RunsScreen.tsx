import { COMBINE_RUNS, oldestFirst, type CombineRun } from '@hoops/core/rating/run.ts';
import { rateResults } from '@hoops/core/rating/score.ts';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FirstCombine } from '@/components/combine/CombineStatus';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PendingMark } from '@/components/ui/PendingMark';
import { Txt } from '@/components/ui/Txt';
import { useCombine } from '@/hooks/combine/useCombine';
import { usePendingEdit } from '@/hooks/useRecords';
import { combineStrings } from '@/i18n/combine';
import { commonStrings } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { GUTTER } from '@/theme/layout';
import type { ScreenProps } from '../../navigation/screenTable';

function RunRow({ run, open, onPress }: { run: CombineRun; open: boolean; onPress: () => void }): ReactElement {
  const t = useStrings(combineStrings);
  const common = useStrings(commonStrings);
  const term = useStrings(termStrings);
  const format = useFormat();
  const unsent = usePendingEdit(COMBINE_RUNS, run.id);
  const overall = format.number(rateResults(run.results, run.level).overall);
  return (
    <ListRow
      icon={open ? 'play' : 'trophy-outline'}
      accent={open ? 'green' : 'amber'}
      title={format.date(run.date, 'dated')}
      caption={`${t('tests', { count: run.results.length })} · ${open ? t('inProgress') : term(`level.${run.level}`)}`}
      trailing={
        <>
          <PendingMark kind={COMBINE_RUNS} id={run.id} />
          <Txt kind="figure">{overall}</Txt>
        </>
      }
      trailingLabel={[unsent && common(unsent.refusal ? 'notSaved' : 'pending'), `${overall} ${term('overall')}`]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}

export function RunsScreen({ navigation }: ScreenProps<'CombineRuns'>): ReactElement {
  const t = useStrings(combineStrings);
  const { runs, openRun } = useCombine();
  return (
    <Page title={t('past')} scroll={false}>
      <FlatList
        data={oldestFirst(runs).reverse()}
        contentContainerStyle={styles.list}
        ListEmptyComponent={FirstCombine}
        renderItem={({ item: run }) => (
          <RunRow
            run={run}
            open={run === openRun}
            onPress={() => navigation.navigate('CombineRun', { runId: run.id })}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { padding: GUTTER, paddingTop: 8, gap: 10 } });
