import type { ReactNode } from 'react';

import { ErrorState } from '../feedback/ErrorState';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { StackHeader } from '../layout/StackHeader';
import { useIsSkeletonVisible, type QueryState } from './QueryFallback';

type ScreenFallbackProps = { title: string; query: QueryState; skeleton: ReactNode };

/** The loading, error or offline state of a screen whose header depends on `query`. `skeleton` is a whole screen. */
export function ScreenFallback({ title, query, skeleton }: ScreenFallbackProps) {
  if (useIsSkeletonVisible(query)) return skeleton;
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollBody>
    </Screen>
  );
}
