import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, FakeApiError, renderScreen } from '../../../../test';
import { pressAndroidBack } from '../../../../test/androidBack';
import { buildEmptyShop } from '../../../../test/factories/shop';
import { pressButton } from '../../../../test/forms';
import { sendMapMessage } from '../../../../test/mapPage';
import { queryClient } from '../../../queries/queryClient';
import { ShopLocationScreen } from './ShopLocationScreen';

const user = buildUser({ role: 'partner' });

test('moving the pin saves the new position and keeps the address', async () => {
  const point = { lat: -6.9, lng: 107.62 };
  const { getCurrentRoute } = await renderScreen(ShopLocationScreen, { user });

  await pressButton('Move pin');
  await sendMapMessage('Map with a movable pin', { type: 'pinMoved', point });
  await userEvent.press(await screen.findByRole('button', { name: 'Confirm location', busy: false }));
  await pressButton('Save location');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('updateShop')[0]?.body).toEqual({ ...point, addressText: 'Jl. Surapati No. 88' });
});

test('shows the refusal of a pin outside the region beside the address', async () => {
  const message = 'That location is outside Bandung.';
  fakeApi.failOnce('updateShop', new FakeApiError(422, { message, fields: { lat: message } }));
  await renderScreen(ShopLocationScreen, { user });

  await pressButton('Save location');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('explains why a pin outside the region cannot be confirmed', async () => {
  await renderScreen(ShopLocationScreen, { user });
  await pressButton('Move pin');

  await sendMapMessage('Map with a movable pin', { type: 'pinMoved', point: { lat: -6.175, lng: 106.827 } });

  expect(await screen.findByText('Lipat serves Bandung. Your shop must be in that area.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
});

test('confirms a pin inside the region that is far from any known place', async () => {
  fakeApi.failOnce('findNearestPlace', new FakeApiError(404, { code: 'outside_region', message: 'Outside' }));
  await renderScreen(ShopLocationScreen, { user });
  await pressButton('Move pin');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await pressButton('Confirm location');

  expect(await screen.findByRole('button', { name: 'Save location' })).toBeOnTheScreen();
});

test('Android Back returns from the search to the saved location', async () => {
  await renderScreen(ShopLocationScreen, { user });
  await pressButton(/^Search/);

  await pressAndroidBack();

  expect(screen.getByDisplayValue('Jl. Surapati No. 88')).toBeOnTheScreen();
});

test('Android Back returns from the pin to the search when the shop has no location', async () => {
  fakeApi.state.shop = buildEmptyShop();
  await renderScreen(ShopLocationScreen, { user });
  await userEvent.paste(await screen.findByLabelText('Street, building or area'), 'dipati');
  await pressButton(/Jalan Dipati Ukur/);
  await screen.findByRole('button', { name: 'Confirm location' });

  await pressAndroidBack();

  expect(screen.getByLabelText('Street, building or area')).toBeOnTheScreen();
});
