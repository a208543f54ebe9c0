import { MutationCache, QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

import { showRequestErrorToast } from '../services/api/errors';
import type { Resource } from '../services/api/generated';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60_000;

declare module '@tanstack/react-query' {
  interface Register {
    /** `skipErrorToast` marks a mutation whose caller displays the error. */
    mutationMeta: { skipErrorToast?: boolean };
  }
}

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError(error, _variables, _onMutateResult, mutation) {
      if (!mutation.meta?.skipErrorToast) showRequestErrorToast(error);
    },
  }),
  defaultOptions: {
    // An automatic retry would delay the retry state beyond the 10 s request timeout.
    queries: { retry: false, gcTime: CACHE_MAX_AGE_MS },
    // A write must fail while offline; the default mode would queue it and send it later unannounced.
    mutations: { networkMode: 'always' },
  },
});

/** Tests a generated query key, whose first element lists the operation's OpenAPI tags. */
export function hasAnyTag(queryKey: QueryKey, tags: Resource[]): boolean {
  const [operation] = queryKey as [{ tags?: string[] }];
  return tags.some((tag) => operation.tags?.includes(tag));
}

export function invalidateTags(...tags: Resource[]): Promise<void> {
  return invalidateMatchingQueries({ predicate: ({ queryKey }) => hasAnyTag(queryKey, tags) });
}

export async function invalidateMatchingQueries(filters: QueryFilters): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);

  await queryClient.invalidateQueries(filters);
  // invalidateQueries awaits a query's first fetch instead of restarting it, and that response may predate the change.
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && query.state.status === 'success',
  });
}

export function removeQueriesExceptTags(...tags: Resource[]): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => !hasAnyTag(queryKey, tags) });
}
