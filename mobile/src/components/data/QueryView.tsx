import { Fragment, type ReactNode } from 'react';

import { ScrollBody } from '../layout/ScrollBody';
import { QueryFallback, useIsSkeletonVisible, type QueryState } from './QueryFallback';
import { SkeletonList } from './Skeleton';

type QueryViewProps<Data> = {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  /** Rendered below the scroll view together with `skeleton`. */
  footerSkeleton?: ReactNode;
  /** Omits the fallback's own scroll view and padding, for use inside a `ScrollBody`. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders `children` whenever `query` has data, including cached data after a failed refetch. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  footerSkeleton,
  isInline = false,
  children,
}: QueryViewProps<Data>) {
  const isSkeletonVisible = useIsSkeletonVisible(query);
  if (query.data !== undefined) return children(query.data);
  const fallback = <QueryFallback query={query} skeleton={skeleton} isCompact={isInline} />;
  if (isInline) return fallback;
  return (
    // The key prevents React from reusing this scroll view for a `ScrollBody` returned by `children`.
    <Fragment key="fallback">
      <ScrollBody>{fallback}</ScrollBody>
      {isSkeletonVisible && footerSkeleton}
    </Fragment>
  );
}
