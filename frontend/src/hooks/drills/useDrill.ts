import type { Drill, DrillList } from '@hoops/core/catalog/drill.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { serverRead } from '@/hooks/useServerRead';

/** Too large to fetch and store again by the clock: `useDrillSummaries` renews it when its version changes. */
export const CATALOGUE = { ...serverRead<DrillList<Drill>>('/drills', { keep: 'lasting' }), staleTime: Infinity };

/** A drill with its texts and diagram. The data is null for an id that the catalogue lacks. */
export function useDrill(id: string): UseQueryResult<Drill | null> {
  const select = useCallback(({ items }: DrillList<Drill>) => items.find((drill) => drill.id === id) ?? null, [id]);
  return useQuery({ ...CATALOGUE, select });
}
