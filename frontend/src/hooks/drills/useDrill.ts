import type { List } from '@hoops/core/api/list.ts';
import type { Drill } from '@hoops/core/catalog/drill.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { serverRead } from '@/hooks/useServerRead';

export const CATALOGUE = serverRead<List<Drill>>('/drills', { keep: 'lasting' });

/** A drill with its texts and diagram. The data is null for an id that the catalogue lacks. */
export function useDrill(id: string): UseQueryResult<Drill | null> {
  const select = useCallback(({ items }: List<Drill>) => items.find((drill) => drill.id === id) ?? null, [id]);
  return useQuery({ ...CATALOGUE, select });
}
