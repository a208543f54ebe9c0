import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { CursorPage } from '../../queries/cursorQuery';

/**
 * Returns a list's `onEndReached`. The request is kept until `nextCursor` changes, because an invalidation
 * cancels `fetchNextPage` and FlashList does not report the end again for unchanged data.
 */
export function useNextPageRequest(
  query: UseInfiniteQueryResult<InfiniteData<CursorPage<unknown>>, unknown>,
): () => void {
  const [requestedCursor, setRequestedCursor] = useState<string | null>();
  const { data, hasNextPage, fetchNextPage } = query;
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const isRequested = hasNextPage && nextCursor === requestedCursor;
  const shouldFetch = isRequested && query.fetchStatus === 'idle' && !query.isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, requestedCursor, fetchNextPage]);

  return () => {
    setRequestedCursor(nextCursor);
    if (query.isFetchNextPageError && !query.isFetching) void fetchNextPage();
  };
}
