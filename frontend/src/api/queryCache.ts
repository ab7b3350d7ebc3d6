import { experimental_createQueryPersister, type AsyncStorage } from '@tanstack/query-persist-client-core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from './failure';

/** Marks a read that edits and events do not change, such as the catalogue. */
export const LASTING = { lasting: true };

export function refreshReads(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries({ predicate: (query) => !query.meta?.lasting });
}

/** Each read is stored on its own and restored when first used, so start-up never parses the whole cache. */
export function createQueryClient(storage: AsyncStorage<string>): QueryClient {
  const prefix = 'read';
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    maxAge: Infinity,
    filters: { predicate: (query) => !query.meta?.transient },
  });
  const queries: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { persister: persister.persisterFn, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!isRefusal(error, 403, 404)) return;
        // What the account may no longer see leaves the phone.
        query.setState({ data: undefined });
        void storage.removeItem(`${prefix}-${query.queryHash}`);
      },
    }),
    mutationCache: new MutationCache({ onSettled: () => void refreshReads(queries) }),
  });
  queries.getQueryCache().subscribe((event) => {
    const setByHand = event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (setByHand) void persister.persistQuery(event.query);
  });
  return queries;
}
