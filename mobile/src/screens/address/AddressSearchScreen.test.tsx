import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeDevice, renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import type { Point } from '../../utils/point';
import { AddressSearchScreen } from './AddressSearchScreen';

const typeQuery = (query: string) => userEvent.paste(screen.getByLabelText('Street, building or area'), query);

test('opens the form with the selected result', async () => {
  const { getCurrentRoute } = await renderScreen(AddressSearchScreen);
  await typeQuery('dipati');
  await pressButton(/Jalan Dipati Ukur/);
  expect(getCurrentRoute()).toEqual({
    name: 'AddressForm',
    params: { place: { name: 'Jalan Dipati Ukur', district: 'Coblong', lat: -6.8924, lng: 107.6178 } },
  });
});

test.each([
  ["the device's last known position", { lat: -6.95, lng: 107.65 }, { lat: -6.95, lng: 107.65 }],
  ['the active address when the position is unknown', null, { lat: -6.8915, lng: 107.617 }],
])('searches near %s', async (_description, lastKnownPoint, expectedPoint) => {
  fakeDevice.lastKnownPoint = lastKnownPoint;
  await renderScreen(AddressSearchScreen);
  await typeQuery(' dipati ');
  await screen.findByText('Jalan Dipati Ukur');
  expect(fakeApi.getRequests('searchPlaces').at(-1)?.query).toEqual({ query: 'dipati', ...expectedPoint });
});

test('names the city and suggests places when nothing matches', async () => {
  await renderScreen(AddressSearchScreen);
  await typeQuery('Monas');
  expect(await screen.findByText('Lipat serves Bandung. Try a main street or a landmark nearby.')).toBeOnTheScreen();
  expect(screen.getByText('Gedung Sate')).toBeOnTheScreen();
});

test("opens the form at the device's position, named after the nearest place", async () => {
  fakeDevice.currentPoint = { lat: -6.89, lng: 107.616 };
  const { getCurrentRoute } = await renderScreen(AddressSearchScreen);
  await pressButton('Use my location');
  await waitFor(() =>
    expect(getCurrentRoute().params).toEqual({
      place: { name: 'Jalan Dipati Ukur', district: 'Coblong', lat: -6.89, lng: 107.616 },
    }),
  );
});

test("keeps the device's position when the reverse lookup fails", async () => {
  fakeDevice.currentPoint = { lat: -6.89, lng: 107.616 };
  fakeApi.failOnce('findNearestPlace', 'timeout');
  const { getCurrentRoute } = await renderScreen(AddressSearchScreen);
  await pressButton('Use my location');
  await waitFor(() =>
    expect(getCurrentRoute().params).toEqual({ place: { name: '', district: '', lat: -6.89, lng: 107.616 } }),
  );
});

test.each([
  ['Location permission denied', { locationPermission: 'denied' }],
  ['Location is off for Lipat', { locationPermission: 'blocked' }],
  ['Your phone’s location is off', { hasLocationServices: false }],
])('explains "%s" and keeps typed search working', async (explanation, deviceState) => {
  Object.assign(fakeDevice, deviceState);
  await renderScreen(AddressSearchScreen);
  await pressButton('Use my location');
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  await typeQuery('dipati');
  expect(await screen.findByText('Jalan Dipati Ukur')).toBeOnTheScreen();
});

test('opens the system settings when the permission is blocked', async () => {
  fakeDevice.locationPermission = 'blocked';
  const { adapters } = await renderScreen(AddressSearchScreen);
  await pressButton('Use my location');
  await pressButton('Open settings');
  expect(adapters.openSettings).toHaveBeenCalledTimes(1);
});

test('ignores a position that arrives after a typed result was selected', async () => {
  let resolvePoint = (_point: Point) => {};
  fakeDevice.currentPoint = new Promise((resolve) => (resolvePoint = resolve));
  const { getCurrentRoute } = await renderScreen(AddressSearchScreen);
  await pressButton('Use my location');
  await typeQuery('dipati');
  await pressButton(/Jalan Dipati Ukur/);
  await act(async () => resolvePoint({ lat: -6.95, lng: 107.65 }));
  await waitFor(() => expect(fakeApi.getRequests('findNearestPlace')).toHaveLength(1));
  expect(getCurrentRoute().params).toMatchObject({ place: { lat: -6.8924, lng: 107.6178 } });
});
