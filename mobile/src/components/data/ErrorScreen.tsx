import { ErrorState } from '../feedback/ErrorState';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { StackHeader } from '../layout/StackHeader';
import type { QueryState } from './QueryFallback';

/** The error or offline state of a screen whose own header depends on the data of `query`. */
export function ErrorScreen({ title, query }: { title: string; query: QueryState }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </ScrollBody>
    </Screen>
  );
}
