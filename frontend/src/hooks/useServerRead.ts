import { HOUR_MS } from '@hoops/core/dates.ts';
import { useNavigation } from '@react-navigation/native';
import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { LASTING } from '@/api/queryCache';
import { server } from '@/api/server';
import { useInView } from './useInView';

export interface ReadOptions {
  /** `lasting` is refetched hourly, not on focus and events. `transient`, such as a search, is not stored. */
  keep?: 'lasting' | 'transient';
  enabled?: boolean;
}

/** The query key is `[path]`. */
export function serverRead<Answer>(
  path: string,
  { keep, enabled }: ReadOptions = {},
): UseQueryOptions<Answer, Error, Answer, string[]> {
  return queryOptions({
    queryKey: [path],
    queryFn: () => server.get<Answer>(path),
    enabled: enabled ?? true,
    ...(keep === 'lasting' && { meta: LASTING, staleTime: HOUR_MS, gcTime: Infinity }),
    ...(keep === 'transient' && { meta: { transient: true } }),
  });
}

/** A `GET` that opens offline from its last answer, and is fetched again whenever its screen regains focus. */
export function useServerRead<Answer>(path: string, options?: ReadOptions): UseQueryResult<Answer> {
  const navigation = useNavigation();
  const queries = useQueryClient();
  // Subscribing fetches it too, but a screen that is back at once has stayed subscribed.
  useEffect(() => {
    const stale = { queryKey: [path], type: 'active', stale: true } as const;
    return navigation.addListener('focus', () => void queries.refetchQueries(stale, { cancelRefetch: false }));
  }, [navigation, queries, path]);
  return useQuery({ ...serverRead<Answer>(path, options), subscribed: useInView() });
}
