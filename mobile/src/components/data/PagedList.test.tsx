import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen, setOnline } from '../../../test';
import { pressButton } from '../../../test/forms';
import { createCursorQueryOptions } from '../../queries/cursorQuery';
import { queryClient } from '../../queries/queryClient';
import { Text } from '../primitives/Text';
import { PagedList } from './PagedList';

type Item = { id: string; day: string };

const FIRST_ITEM = { id: 'LP-0001', day: 'Today' };

function buildResponse(items: Item[], nextCursor: string | null = null) {
  return { data: { items, nextCursor } };
}

async function renderList(fetchPage: jest.Mock) {
  function List() {
    const query = useInfiniteQuery({ ...createCursorQueryOptions<Item>(['items'], fetchPage), retry: false });
    return (
      <PagedList
        skeleton={null}
        query={query}
        renderItem={(item) => <Text>{item.id}</Text>}
        getGroupLabel={(item) => item.day}
        empty={<Text>No orders yet</Text>}
      />
    );
  }
  await renderScreen(List);
}

function getCellLayoutHandler(itemId: string): (event: object) => void {
  let element = screen.getByText(itemId);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test('shows the skeleton while the first page loads', async () => {
  await renderList(jest.fn(() => new Promise(() => {})));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('shows the empty state for a page with no items', async () => {
  await renderList(jest.fn().mockResolvedValue(buildResponse([])));

  expect(await screen.findByText('No orders yet')).toBeVisible();
});

test('loads the items when a failed request is retried', async () => {
  await renderList(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('HTTP 500'))
      .mockResolvedValue(buildResponse([FIRST_ITEM])),
  );

  await pressButton('Try again');

  expect(await screen.findByText('LP-0001')).toBeVisible();
});

test('shows the offline state when no page is cached', async () => {
  await setOnline(false);

  await renderList(jest.fn());

  expect(screen.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('labels a group once when it spans two pages', async () => {
  const secondPage = buildResponse([
    { id: 'LP-0002', day: 'Today' },
    { id: 'LP-0003', day: 'Yesterday' },
  ]);
  await renderList(
    jest
      .fn()
      .mockResolvedValueOnce(buildResponse([FIRST_ITEM], 'page-2'))
      .mockResolvedValue(secondPage),
  );

  await screen.findByText('LP-0003');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('repeats a page request that an invalidation cancelled', async () => {
  const firstPage = buildResponse([FIRST_ITEM], 'page-2');
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(firstPage)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce(firstPage)
    .mockResolvedValue(buildResponse([{ id: 'LP-0002', day: 'Today' }]));
  await renderList(fetchPage);
  await waitFor(() => expect(fetchPage).toHaveBeenCalledTimes(2));
  await screen.findByLabelText('Loading');

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('LP-0002')).toBeVisible();
});

test('ignores a layout event that was measured before the list shrank', async () => {
  const lastItem = { id: 'LP-0002', day: 'Today' };
  const fetchPage = jest.fn().mockResolvedValue(buildResponse([FIRST_ITEM, lastItem]));
  await renderList(fetchPage);
  await screen.findByText('LP-0002');
  const staleLayoutHandler = getCellLayoutHandler('LP-0002');
  fetchPage.mockResolvedValue(buildResponse([lastItem]));
  await act(() => queryClient.invalidateQueries());
  await waitFor(() => expect(screen.queryByText('LP-0001')).not.toBeOnTheScreen());

  const event = { nativeEvent: { layout: { x: 0, y: 60, width: 390, height: 60 } } };

  expect(() => staleLayoutHandler(event)).not.toThrow();
});
