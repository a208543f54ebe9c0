import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services/adapters/types';
import type { Resource } from '../services/api/generated';
import { isCursorQueryKey } from './cursorQuery';
import { CACHE_MAX_AGE_MS, hasAnyTag, queryClient } from './queryClient';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** A cache stored with another value is discarded. Change it only when the app cannot read earlier responses. */
const CACHE_FORMAT_VERSION = '1.0.0';
// AsyncStorage on Android cannot read a value above 2 MB.
const MAX_CACHE_LENGTH = 600_000;
const PRIORITY_TAGS: Resource[] = ['account', 'system', 'wallet'];

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const getPriority = ({ queryKey }: PersistedQuery) => Number(hasAnyTag(queryKey, PRIORITY_TAGS));
  return getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps the data of a failed refetch and drops its error, which holds the Authorization header. */
function removeError(query: PersistedQuery): PersistedQuery {
  return { ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } };
}

/** A restored list refetches all of its pages one after another, and a long one would exceed MAX_CACHE_LENGTH. */
function keepFirstPage(query: PersistedQuery): PersistedQuery {
  if (!isCursorQueryKey(query.queryKey)) return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** Serializes priority queries, then the most recent ones, up to MAX_CACHE_LENGTH characters. */
function serializeCache(cache: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of cache.clientState.queries.map(removeError).map(keepFirstPage).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Restores the query cache from `storage` and saves later changes until the returned function is called. */
export async function persistQueryCache(storage: KeyValueStorage): Promise<() => void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'lipat.queries', serialize: serializeCache }),
    buster: CACHE_FORMAT_VERSION,
  };
  // On unreadable data the restore deletes the stored cache and rejects; the app then starts with an empty cache.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS }).catch(() => {});
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && query.gcTime > 0 },
  });
}
