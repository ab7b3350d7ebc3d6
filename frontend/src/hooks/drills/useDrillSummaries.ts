import type { List } from '@hoops/core/api/list.ts';
import type { DrillSummary } from '@hoops/core/catalog/drill.ts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { serverRead } from '@/hooks/useServerRead';
import { whenIdle } from '@/platform/idle';
import { CATALOGUE } from './useDrill';

const SUMMARIES = serverRead<List<DrillSummary>>('/drills/summaries', { keep: 'lasting' });
const itemsOf = ({ items }: List<DrillSummary>): DrillSummary[] => items;

/** Every drill, without texts and diagrams. Those follow in idle time, so that they are there offline. */
export function useDrillSummaries(): UseQueryResult<DrillSummary[]> {
  const queries = useQueryClient();
  const summaries = useQuery({ ...SUMMARIES, select: itemsOf });
  useEffect(() => {
    if (summaries.isSuccess) void whenIdle().then(() => queries.prefetchQuery(CATALOGUE));
  }, [queries, summaries.isSuccess]);
  return summaries;
}
