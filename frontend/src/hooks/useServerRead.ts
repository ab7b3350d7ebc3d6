import { HOUR_MS } from '@hoops/core/dates.ts';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { LASTING } from '@/api/queryCache';
import { server } from '@/api/server';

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
  return useQuery({ ...serverRead<Answer>(path, options), subscribed: useIsFocused() });
}
