import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { fakeApi, renderScreen, setOnline } from '../../../test';
import { buildAddress } from '../../../test/factories/address';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { buildPartnerSummary } from '../../../test/factories/partners';
import { pressButton } from '../../../test/forms';
import { HeaderOverscroll } from '../../components/layout/HeaderOverscroll';
import { persistQueryCache } from '../../queries/persistence';
import { queryClient } from '../../queries/queryClient';
import { useActiveAddressStore } from '../../store/activeAddress';
import { HomeScreen } from './HomeScreen';

const HOME_OPERATIONS = ['listAddresses', 'getWallet', 'listOrders', 'listPartners'] as const;

/** Loads Home, stores the query cache, and starts again with requests that never complete. */
async function restartWithPendingRequests() {
  fakeApi.state.orders = [buildOrderInStatus('ready')];
  const { adapters } = await renderScreen(HomeScreen);
  await screen.findByText('Rp7,000/kg');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const stopCacheWrites = await persistQueryCache(adapters.storage);
  // A cache update triggers the write.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await waitFor(async () => expect(await adapters.storage.getItem('lipat.queries')).toContain('listPartners'));
  stopCacheWrites();
  await cleanupAsync();
  queryClient.clear();
  fakeApi.reset();
  for (const name of HOME_OPERATIONS) fakeApi.setHandler(name, () => new Promise<never>(() => {}));
  await renderScreen(HomeScreen, { adapters });
}

test('describes each nearby laundry', async () => {
  await renderScreen(HomeScreen);

  expect(await screen.findByText('4.8 (126) · 2.0 km · 24 h')).toBeOnTheScreen();
  expect(screen.getByText('from Rp7,000/kg')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('shows a laundry without reviews as new', async () => {
  fakeApi.state.nearbyPartners = [buildPartnerSummary({ ratingAvg: 0, ratingCount: 0 })];
  await renderScreen(HomeScreen);

  expect(await screen.findByText('New · 2.0 km · 24 h')).toBeOnTheScreen();
});

test.each([
  [/Jl. Dipati Ukur No. 35/, { name: 'Addresses', params: { isPicker: true } }],
  ['Top up', { name: 'TopUp' }],
  ['Shoes', { name: 'ComparePartners', params: { serviceKind: 'shoes' } }],
  ['Map', { name: 'PartnerMap' }],
  [/Dago Bersih/, { name: 'PartnerProfile', params: { partnerId: 'partner-1' } }],
])('the button %s opens %j', async (buttonName, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(HomeScreen);

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('searches around the selected address', async () => {
  fakeApi.state.addresses.push(buildAddress({ id: 'address-2', label: 'Office', lat: -6.92, lng: 107.6 }));
  await renderScreen(HomeScreen, { beforeRender: () => useActiveAddressStore.getState().selectAddress('address-2') });
  await screen.findByText('Dago Bersih');

  expect(screen.getByText('Pick up from · Office')).toBeOnTheScreen();
  expect(fakeApi.getRequests('listPartners')[0]?.query).toEqual({ lat: -6.92, lng: 107.6 });
});

test('prompts for an address when there is none', async () => {
  fakeApi.state.addresses = [];
  const { getCurrentRoute } = await renderScreen(HomeScreen);
  expect(await screen.findByText('Set your pickup address')).toBeOnTheScreen();

  await pressButton('Add an address');

  expect(getCurrentRoute().name).toBe('AddressSearch');
});

test('replaces the services with "No partners nearby" when no laundry is in range', async () => {
  fakeApi.state.nearbyPartners = [];
  await renderScreen(HomeScreen);

  expect(await screen.findByText('No partners nearby')).toBeOnTheScreen();
  expect(screen.queryByText('What needs cleaning?')).toBeNull();
});

test('retries the list after a timeout', async () => {
  fakeApi.failOnce('listPartners', 'timeout');
  await renderScreen(HomeScreen);

  await pressButton('Try again');

  expect(await screen.findByText('Dago Bersih')).toBeOnTheScreen();
});

test('a cold start renders from the stored cache while no request completes', async () => {
  await restartWithPendingRequests();

  expect(screen.getByText('Jl. Dipati Ukur No. 35')).toBeOnTheScreen();
  expect(screen.getByText('Rp20,000')).toBeOnTheScreen();
  expect(screen.getByText('Clean and ready')).toBeOnTheScreen();
  expect(screen.getByText('from Rp7,000/kg')).toBeOnTheScreen();
});

test('a cold start sends every request without waiting for another', async () => {
  await restartWithPendingRequests();

  await waitFor(() => expect(HOME_OPERATIONS.filter((name) => fakeApi.getRequests(name).length === 0)).toEqual([]));
});

test.each([
  { isOnline: true, overscrollCount: 1, tintColor: '#FFFFFF' },
  { isOnline: false, overscrollCount: 0, tintColor: '#3D6173' },
])(
  'the refresh indicator contrasts with its background when isOnline is $isOnline',
  async ({ isOnline, ...expected }) => {
    await renderScreen(HomeScreen);
    await screen.findByText('Rp7,000/kg');

    await setOnline(isOnline);

    expect(screen.UNSAFE_queryAllByType(HeaderOverscroll)).toHaveLength(expected.overscrollCount);
    expect(screen.UNSAFE_getByType(RefreshControl).props.tintColor).toBe(expected.tintColor);
  },
);
