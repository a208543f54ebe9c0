import { createCursorQueryOptions, getPageItems } from './cursorQuery';
import { queryClient } from './queryClient';

test('follows nextCursor until it is null', async () => {
  const options = createCursorQueryOptions(['numbers'], async ({ cursor }) => ({
    data: cursor === 'second' ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: 'second' },
  }));

  const data = await queryClient.fetchInfiniteQuery({ ...options, pages: 5 });

  expect(getPageItems(data)).toEqual([1, 2, 3]);
});
