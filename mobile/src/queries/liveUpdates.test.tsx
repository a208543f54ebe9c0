import { useQueries } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { buildUser, fakeApi, FakeApiError, fakeSocket, renderScreen, returnToForeground, setOnline } from '../../test';
import { useSessionStore } from '../store/session';

const TAGS = ['orders', 'jobs', 'wallet'];
let fetchedTags: string[] = [];

function TaggedQueriesScreen() {
  useQueries({ queries: TAGS.map((tag) => ({ queryKey: [{ tags: [tag] }], queryFn: () => fetchedTags.push(tag) })) });
  return null;
}

beforeEach(async () => {
  await renderScreen(TaggedQueriesScreen);
  fetchedTags = [];
});

test('connects by websocket with the session token', () => {
  expect(io).toHaveBeenCalledWith(
    'https://api.test',
    expect.objectContaining({ transports: ['websocket'], auth: { token: 'token-user-1' } }),
  );
  expect(fakeSocket.connected).toBe(true);
});

test('resource:changed refetches only the queries with its tag', async () => {
  await fakeSocket.emitFromServer('resource:changed', { resource: 'wallet' });
  expect(fetchedTags).toEqual(['wallet']);
});

test('order:status refetches orders and jobs', async () => {
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'washing' });
  expect(fetchedTags).toEqual(['orders', 'jobs']);
});

test('reconnecting refetches every active query', async () => {
  await fakeSocket.dropConnection();
  await fakeSocket.restoreConnection();
  expect(fetchedTags).toEqual(TAGS);
});

test('returning to the foreground refetches every active query', async () => {
  await returnToForeground();
  expect(fetchedTags).toEqual(TAGS);
});

test('the socket is connected only while online', async () => {
  await setOnline(false);
  expect(fakeSocket.connected).toBe(false);
  await setOnline(true);
  expect(fakeSocket.connected).toBe(true);
});

test('a session that the server revokes is signed out', async () => {
  fakeApi.failOnce('getMe', new FakeApiError(401, { message: 'Sign in again.' }));
  await fakeSocket.disconnectFromServer();
  expect(useSessionStore.getState().token).toBeNull();
});

test('reconnects after the server closes the socket of a valid session', async () => {
  jest.useFakeTimers();
  await fakeSocket.disconnectFromServer();
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
  expect(fakeSocket.connected).toBe(true);
});

test('suspension closes the socket', async () => {
  fakeApi.state.user = buildUser({ status: 'suspended' });
  await fakeSocket.emitFromServer('resource:changed', { resource: 'account' });
  await waitFor(() => expect(fakeSocket.connected).toBe(false));
});
