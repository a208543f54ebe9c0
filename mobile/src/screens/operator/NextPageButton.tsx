import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { Button } from '../../components';

export function NextPageButton({ label, query }: { label: string; query: UseInfiniteQueryResult<unknown, unknown> }) {
  return (
    <Button
      variant="link"
      label={label}
      onPress={query.fetchNextPage}
      isPending={query.isFetchingNextPage}
      requiresConnection
    />
  );
}
