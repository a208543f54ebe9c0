import { hashKey } from '@tanstack/react-query';

import { createMemoryStorage } from '../../test/fakeAdapters';
import { createCursorQueryOptions } from './cursorQuery';
import { persistQueryCache } from './persistence';
import { queryClient } from './queryClient';

const createKey = (tag: string, id = 0) => [{ tags: [tag], id }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs `fillCache`, then replaces the in-memory cache with the stored one. Returns the stored text. */
async function saveAndRestoreCache(fillCache: () => unknown) {
  const storage = createMemoryStorage();
  const stopCacheWrites = await persistQueryCache(storage);
  await fillCache();
  await jest.runAllTimersAsync();
  stopCacheWrites();
  queryClient.clear();
  (await persistQueryCache(storage))();
  return storage.values.get('lipat.queries');
}

test('restores a cache that release 1.0.0 stored', async () => {
  const storage = createMemoryStorage();
  const queryKey = createKey('orders');
  const query = {
    queryKey,
    queryHash: hashKey(queryKey),
    state: { status: 'success', data: 'cached', dataUpdatedAt: 1 },
  };
  const cache = { buster: '1.0.0', timestamp: Date.now(), clientState: { mutations: [], queries: [query] } };
  await storage.setItem('lipat.queries', JSON.stringify(cache));

  const stopCacheWrites = await persistQueryCache(storage);
  stopCacheWrites();

  expect(queryClient.getQueryData(queryKey)).toBe('cached');
});

test('stores the data of a failed refetch without its error', async () => {
  const queryKey = createKey('orders');
  const storedText = await saveAndRestoreCache(() => {
    queryClient.setQueryData(queryKey, 'cached');
    return queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject({ header: 'Bearer secret' }) });
  });

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ status: 'success', data: 'cached' });
  expect(storedText).not.toContain('secret');
});

test('above the size limit, keeps the account and the most recent queries', async () => {
  await saveAndRestoreCache(() => {
    [createKey('account'), createKey('orders', 1), createKey('orders', 2)].forEach((queryKey, index) =>
      queryClient.setQueryData(queryKey, 'x'.repeat(250_000), { updatedAt: index + 1 }),
    );
  });

  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
    createKey('account'),
    createKey('orders', 2),
  ]);
});

test('stores only the first page of a list', async () => {
  const options = createCursorQueryOptions(createKey('orders'), async ({ cursor = '1' }) => ({
    data: { items: [`order-${cursor}`], nextCursor: String(Number(cursor) + 1) },
  }));

  await saveAndRestoreCache(() => queryClient.prefetchInfiniteQuery({ ...options, pages: 3 }));

  expect(queryClient.getQueryData(options.queryKey)).toEqual({
    pages: [{ items: ['order-1'], nextCursor: '2' }],
    pageParams: [null],
  });
});

test('deletes an unreadable stored cache', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = createMemoryStorage();
  storage.values.set('lipat.queries', '{"clientState":');

  (await persistQueryCache(storage))();

  expect(storage.values.size).toBe(0);
});
