import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DrillFilterSheet } from '@/components/drills/DrillFilterSheet';
import { DrillList } from '@/components/drills/DrillList';
import { DrillSearch } from '@/components/drills/DrillSearch';
import { Button, IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { EmptyState } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useDrillSearch } from '@/hooks/drills/useDrillSearch';
import { useDrillSummaries } from '@/hooks/drills/useDrillSummaries';
import { drillStrings } from '@/i18n/drills';
import { useStrings } from '@/i18n/strings';
import { GUTTER } from '@/theme/layout';

export function DrillLibraryScreen(): ReactElement {
  const t = useStrings(drillStrings);
  const read = useDrillSummaries();
  const { filter, change, clear, matches, applied } = useDrillSearch(read.data);
  const [filtering, setFiltering] = useState(false);
  const count = [filter.level, filter.position, ...filter.traits].filter(Boolean).length;

  return (
    <Page
      wide
      scroll={false}
      title={t('library')}
      subtitle={read.data && t('count', { count: matches.length })}
      actions={
        <IconButton
          icon="options-outline"
          look={count > 0 ? 'primary' : 'secondary'}
          label={count > 0 ? t('filtersOn', { count }) : t('filters')}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <DrillSearch filter={filter} onChange={change} />
      {matches.length > 0 ? (
        <DrillList drills={matches} search={applied} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
          <Loaded read={read}>
            {() => (
              <EmptyState
                icon="search-outline"
                title={t('noMatch')}
                message={t(filter.traits.includes('favorite') ? 'noFavorites' : 'noMatchAdvice')}
              >
                <Button look="secondary" label={t('clearFilters')} onPress={clear} />
              </EmptyState>
            )}
          </Loaded>
        </ScrollView>
      )}
      <DrillFilterSheet
        visible={filtering}
        filter={filter}
        matches={matches.length}
        onChange={change}
        onClose={() => setFiltering(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER } });
