import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { setBookingClock } from '../../../../test/bookingScreens';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { buildOffer } from '../../../../test/factories/partners';
import { pressButton, selectRadio } from '../../../../test/forms';
import { ComparePartnersScreen } from './ComparePartnersScreen';

const getLastQuery = () => fakeApi.getRequests('listOffers').at(-1)?.query;

beforeEach(setBookingClock);

test('without a kind, compares 4 kg of wash and fold by price', async () => {
  await renderScreen(ComparePartnersScreen);
  await screen.findByText('Dago Bersih');

  expect(getLastQuery()).toEqual({
    lat: -6.8915,
    lng: 107.617,
    kind: 'wash_fold',
    sort: 'price',
    estimatedKg: 4,
    estimatedItemCount: 1,
  });
});

test('shows the all-in price, its parts, the rating, the distance and the ready time', async () => {
  await renderScreen(ComparePartnersScreen);

  expect(await screen.findByText('Rp33,000')).toBeOnTheScreen();
  expect(screen.getByText('Rp7,000/kg + Rp5,000 pickup and return')).toBeOnTheScreen();
  expect(screen.getByText('4.8 (126) · 2.0 km')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow, 11:00')).toBeOnTheScreen();
});

test.each([
  ['Fastest', { sort: 'ready_time' }],
  ['Top rated', { sort: 'rating' }],
  ['Nearest', { sort: 'distance' }],
  ['Iron only', { kind: 'iron_only' }],
])('the chip "%s" requests %j', async (chipName, expectedQuery) => {
  await renderScreen(ComparePartnersScreen);

  await selectRadio(chipName);

  expect(getLastQuery()).toMatchObject(expectedQuery);
});

test('passes the chosen offer and load to the order form', async () => {
  const { getCurrentRoute } = await renderScreen(ComparePartnersScreen);

  await pressButton('Increase weight');
  await pressButton(/Dago Bersih/);

  expect(getLastQuery()?.estimatedKg).toBe(5);
  expect(getCurrentRoute()).toEqual({
    name: 'NewOrder',
    params: { partnerId: 'partner-1', serviceId: 'service-1', estimatedKg: 5, estimatedItemCount: 1 },
  });
});

test('names the minimum charge only for a load below it', async () => {
  await renderScreen(ComparePartnersScreen);

  await pressButton('Decrease weight');
  expect(screen.queryByText('3 kg minimum charge')).not.toBeOnTheScreen();

  await pressButton('Decrease weight');
  expect(await screen.findByText('3 kg minimum charge')).toBeOnTheScreen();
});

test('asks for both quantities when shops price a kind by different units', async () => {
  fakeApi.state.offers = [
    buildOffer({ kind: 'bedding', unit: 'item' }),
    buildOffer({ id: 'service-9', kind: 'bedding', unit: 'kg' }),
  ];
  await renderScreen(ComparePartnersScreen, { params: { serviceKind: 'bedding' } });

  expect(await screen.findByText('4 kg')).toBeOnTheScreen();
  expect(screen.getByText('1 item')).toBeOnTheScreen();
});

test('after a decline, keeps the load and omits the shop that declined', async () => {
  fakeApi.state.orders = [buildOrderInStatus('declined', { estimatedKg: 7 })];
  fakeApi.state.offers.push(buildOffer({ id: 'service-9', partnerId: 'partner-2', name: 'Kiloan Melati' }));
  await renderScreen(ComparePartnersScreen, { params: { sourceOrderId: 'order-1' } });

  expect(await screen.findByText('Kiloan Melati')).toBeOnTheScreen();
  expect(screen.getByText('7 kg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Dago Bersih/ })).toBeNull();
});

test('suggests another service or address when there is no offer', async () => {
  fakeApi.state.offers = [];
  await renderScreen(ComparePartnersScreen);

  expect(await screen.findByText('No laundry offers this yet')).toBeOnTheScreen();
});

test('prompts for an address when there is none', async () => {
  fakeApi.state.addresses = [];
  await renderScreen(ComparePartnersScreen);

  expect(await screen.findByText('Set your pickup address')).toBeOnTheScreen();
});
