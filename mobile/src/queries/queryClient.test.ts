import { QueryObserver } from '@tanstack/react-query';

import { invalidateTags, queryClient } from './queryClient';

test('invalidateTags refetches a query whose first response predates the change', async () => {
  let serverStatus = 'requested';
  const queryKey = [{ tags: ['orders'] }];
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn: async () => serverStatus }).subscribe(
    () => {},
  );
  serverStatus = 'accepted';

  await invalidateTags('orders');

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: 'accepted', dataUpdateCount: 2 });
  unsubscribe();
});
