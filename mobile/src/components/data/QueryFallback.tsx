import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorState } from '../feedback/ErrorState';
import { SkeletonGroup } from './Skeleton';

export type QueryState = { error: unknown; isFetching: boolean; refetch: () => unknown };

type QueryFallbackProps = { query: QueryState; skeleton: ReactNode; isCompact?: boolean };

/** Returns `false` once a `query` without data has failed or cannot run for lack of a connection. */
export function useIsSkeletonVisible({ error, isFetching }: QueryState): boolean {
  const hasFailed = Boolean(error) && !isFetching;
  return useIsOnline() && !hasFailed;
}

/** Renders the loading, error or offline state of a `query` that has no data. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps) {
  const isSkeletonVisible = useIsSkeletonVisible(query);
  if (isSkeletonVisible) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} isCompact={isCompact} />;
}
