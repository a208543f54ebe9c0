import type { UseQueryResult } from '@tanstack/react-query';

import { Logo, QueryView, Screen, TabHeader } from '../../components';

/** Shows the loading, error or offline state of a query that the signed-in navigator needs and has not cached. */
export function LaunchScreen({ query }: { query: UseQueryResult<unknown, unknown> }) {
  return (
    <Screen header={<TabHeader leading={<Logo />} title="Lipat" />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
