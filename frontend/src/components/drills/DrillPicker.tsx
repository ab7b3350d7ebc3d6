import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrillSearch } from '@/hooks/drills/useDrillSearch';
import { drillStrings } from '@/i18n/drills';
import { useStrings } from '@/i18n/strings';
import { GUTTER } from '@/theme/layout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/Notice';
import { ShowMore } from '../ui/ShowMore';
import { Column } from '../ui/Stack';
import { DrillCard } from './DrillCard';
import { DrillSearch } from './DrillSearch';

interface DrillPickerProps {
  drills: readonly DrillSummary[];
  onPick: (drill: DrillSummary) => void;
}

/** The drill search for choosing one, inside a page or a sheet. */
export function DrillPicker({ drills, onPick }: DrillPickerProps): ReactElement {
  const t = useStrings(drillStrings);
  const { filter, change, clear, matches } = useDrillSearch(drills);
  return (
    <Column gap={8}>
      <View style={styles.search}>
        <DrillSearch filter={filter} onChange={change} />
      </View>
      <ShowMore items={matches} step={10}>
        {(drill) => <DrillCard key={drill.id} drill={drill} onPress={() => onPick(drill)} />}
      </ShowMore>
      {matches.length === 0 && (
        <EmptyState icon="search-outline" title={t('noMatch')} message={t('noMatchAdvice')}>
          <Button look="secondary" label={t('clearFilters')} onPress={clear} />
        </EmptyState>
      )}
    </Column>
  );
}

// The search brings its own gutter, so that its chips scroll to the edge.
const styles = StyleSheet.create({ search: { marginHorizontal: -GUTTER } });
