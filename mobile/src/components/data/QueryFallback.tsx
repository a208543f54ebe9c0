import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorState } from '../feedback/ErrorState';
import { SkeletonGroup } from './Skeleton';

export type QueryState = { error: unknown; isFetching: boolean; refetch: () => unknown };

type QueryFallbackProps = { query: QueryState; skeleton: ReactNode; isCompact?: boolean };

/** Renders the loading, error or offline state of a `query` that has no data. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  const hasFailed = Boolean(query.error) && !query.isFetching;
  if (isOnline && !hasFailed) return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} isCompact={isCompact} />;
}
