import type { ReactNode } from 'react';

import { ScrollBody } from '../layout/ScrollBody';
import { QueryFallback, type QueryState } from './QueryFallback';
import { SkeletonList } from './Skeleton';

type QueryViewProps<Data> = {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  /** Omits the fallback's own scroll view and padding, for use inside a `ScrollBody`. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders `children` whenever `query` has data, including cached data after a failed refetch. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  isInline = false,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const fallback = <QueryFallback query={query} skeleton={skeleton} isCompact={isInline} />;
  // The key prevents React from reusing this scroll view for a `ScrollBody` returned by `children`.
  return isInline ? fallback : <ScrollBody key="fallback">{fallback}</ScrollBody>;
}
