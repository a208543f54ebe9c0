import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { timeoutManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AccessibilityInfo, Linking } from 'react-native';

import { queryClient } from './src/queries/queryClient';
import { startSession } from './src/queries/session';
import { buildUser, createDeferred, fakeApi, FakeApiError, fakeSocket, returnToForeground, setOnline } from './test';
import { createMemoryStorage } from './test/fakeAdapters';
import { pressButton } from './test/forms';
import { renderApp } from './test/renderApp';

jest.mock('./src/navigation/groups/auth', () => require('./test/mocks/navigation'));
jest.mock('./src/navigation/roles/customer', () => require('./test/mocks/navigation'));
jest.mock('./src/screens/account/AccountStatusScreen', () => require('./test/mocks/navigation'));
jest.mock('./src/navigation/roles/partner', () => ({}));
jest.mock('./src/navigation/roles/courier', () => ({}));
jest.mock('./src/navigation/roles/operator', () => ({}));
jest.mock('./src/navigation/SessionEffects', () => ({ SessionEffects: () => null }));

const rina = buildUser({ id: 'rina', name: 'Rina' });
const dewi = buildUser({ id: 'dewi', name: 'Dewi', email: null });

const signIn = (user: typeof rina) => act(async () => startSession({ accessToken: `token-${user.id}`, user }));

function reportReachability(isReachable: boolean) {
  jest
    .spyOn(axios, 'get')
    .mockImplementation(() => (isReachable ? Promise.resolve({}) : Promise.reject(new Error('Network Error'))));
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  return act(async () => listener?.({ isConnected: true } as NetInfoState));
}

function openLink(url: string) {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener({ url })));
}

/** Runs the app as Rina until her data is stored, then discards everything that is in memory. */
async function runAndKillApp() {
  const storage = createMemoryStorage();
  const adapters = await renderApp({ user: rina, adapters: { storage } });
  await screen.findByText('Signed in as Rina');
  await waitFor(() => expect(storage.values.get('lipat.queries')).toContain('Rina'));
  await screen.unmountAsync();
  queryClient.clear();
  return adapters;
}

test('a cold start with Wi-Fi but no API shows cached data under the offline banner, with writes disabled', async () => {
  const adapters = await runAndKillApp();
  fakeApi.isReachable = false;

  await renderApp({ adapters });
  await reportReachability(false);

  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('a lost connection is announced once, and not again by the banner', async () => {
  await renderApp({ user: rina });
  await screen.findByText('Signed in as Rina');

  await setOnline(false);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['You are offline.']]);
  expect(screen.UNSAFE_queryAllByProps({ 'aria-live': 'polite' })).toHaveLength(0);
});

test('the sign-in survives slow storage while NetInfo emits at once', async () => {
  const { tokenStore } = await runAndKillApp();
  const load = createDeferred();
  const getItem = (key: string) => load.promise.then(() => tokenStore.getItem(key));

  await renderApp({ adapters: { tokenStore: { ...tokenStore, getItem } } });
  await reportReachability(true);
  expect(screen.queryByText('Signed out')).toBeNull();
  load.resolve();

  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
});

test('a 401 returns to the sign-in screen', async () => {
  fakeApi.failOnce('getMe', new FakeApiError(401, { message: 'Sign in again.' }));
  await renderApp({ user: rina });
  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('a 404 at launch can be retried', async () => {
  fakeApi.failOnce('getMe', new FakeApiError(404, { message: 'We could not find that.' }));
  await renderApp({ user: rina });
  await pressButton('Try again');
  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
});

test('signing out revokes the token and closes the socket', async () => {
  await renderApp({ user: rina });

  await pressButton('Sign out');

  expect(fakeApi.getRequests('signOut').map(({ headers }) => headers.Authorization)).toEqual(['Bearer token-rina']);
  expect(fakeSocket.connected).toBe(false);
});

test("nothing of the previous user remains in memory or storage after that user's late response", async () => {
  const storage = createMemoryStorage();
  await renderApp({ user: rina, adapters: { storage, tokenStore: storage } });
  await screen.findByText('Signed in as Rina');
  queryClient.setQueryData([{ tags: ['orders'] }], "Rina's order");
  const lateResponse = createDeferred<typeof rina>();
  fakeApi.setHandler('getMe', ({ headers }) =>
    headers.Authorization === 'Bearer token-rina' ? lateResponse.promise : dewi,
  );
  await returnToForeground();

  await pressButton('Sign out');
  await signIn(dewi);
  await act(async () => lateResponse.resolve(rina));

  await waitFor(() => expect(storage.values.get('lipat.queries')).toContain('Dewi'));
  expect(screen.getByText('Signed in as Dewi')).toBeOnTheScreen();
  expect(JSON.stringify([queryClient.getQueriesData({}), ...storage.values])).not.toMatch(/rina/i);
});

test('a pending user moves on when the account is approved', async () => {
  await renderApp({ user: { ...rina, status: 'pending' } });
  await screen.findByText('Account status');

  fakeApi.state.user = rina;
  await fakeSocket.emitFromServer('resource:changed', { resource: 'account' });

  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
});

test('a suspended user moves on within 15 s of being reinstated', async () => {
  const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');
  await renderApp({ user: { ...rina, status: 'suspended' } });
  await screen.findByText('Account status');

  fakeApi.state.user = rina;
  const [refetchUser, intervalMs] = setIntervalSpy.mock.lastCall ?? [];
  await act(async () => refetchUser?.());

  expect(intervalMs).toBe(15_000);
  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
});

test('an order link received while signed out opens after sign-in, above the tabs', async () => {
  fakeApi.state.user = rina;
  await renderApp();
  await screen.findByText('Signed out');
  await openLink('lipat://orders/order-7');

  await signIn(rina);
  await pressButton('Close order-7');

  expect(screen.getByText('Signed in as Rina')).toBeOnTheScreen();
});

test('a render error is reported, and the error screen leads back to the start', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };
  await renderApp({ user: rina, adapters: { crashReporter } });

  await pressButton('Throw render error');
  await pressButton('Back to start');

  expect(await screen.findByText('Signed in as Rina')).toBeOnTheScreen();
  expect(crashReporter.reportError.mock.calls).toEqual([[new Error('Render failed')]]);
  expect(crashReporter.setUser).toHaveBeenLastCalledWith({ id: 'rina', role: 'customer' });
});
