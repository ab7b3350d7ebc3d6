import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { filterDrills, NO_FILTER, type DrillFilter } from '@hoops/core/catalog/search.ts';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { drillStrings } from '@/i18n/drills';
import { useStrings } from '@/i18n/strings';
import { termStrings } from '@/i18n/terms';
import { useFavorites } from './useFavorites';

interface DrillSearch {
  filter: DrillFilter;
  change: (change: Partial<DrillFilter>) => void;
  clear: () => void;
  matches: DrillSummary[];
  /** The filter that `matches` answers. It lags, so that typing never waits for the list. */
  applied: DrillFilter;
}

export function useDrillSearch(drills: readonly DrillSummary[] | undefined): DrillSearch {
  const t = useStrings(drillStrings);
  const term = useStrings(termStrings);
  const favorites = useFavorites();
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);

  const matches = useMemo(() => {
    const keywords = ({ skill, category, topic, equipment }: DrillSummary): string =>
      [
        term(`skill.${skill}`),
        term(`category.${category}`),
        topic && t(`topic.${topic}`),
        ...equipment.filter((item) => item !== 'ball').map((item) => term(`gear.${item}`)),
      ].join(' ');
    return filterDrills(drills ?? [], applied, { favorites, keywords });
  }, [drills, applied, favorites, t, term]);

  const change = useCallback((part: Partial<DrillFilter>) => setFilter((now) => ({ ...now, ...part })), []);
  return { filter, change, clear: () => setFilter(NO_FILTER), matches, applied };
}
