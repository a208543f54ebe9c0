import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, FakeApiError, renderScreen } from '../../../../test';
import { buildShopService } from '../../../../test/factories/shop';
import { pressButton, selectRadio } from '../../../../test/forms';
import { ShopServiceScreen } from './ShopServiceScreen';

const user = buildUser({ role: 'partner' });

test('adds a per-item service with a price typed in Indonesian notation', async () => {
  const { getCurrentRoute } = await renderScreen(ShopServiceScreen, { user });

  await selectRadio('Shoes');
  await userEvent.paste(screen.getByLabelText('Price per pair'), 'Rp 35.000');
  await userEvent.paste(screen.getByLabelText('Hours until ready'), '72');
  await pressButton('Save service');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('createService')[0]?.body).toEqual({
    kind: 'shoes',
    isExpress: false,
    unit: 'item',
    unitPrice: 35_000,
    turnaroundHours: 72,
    active: true,
  });
});

test('a kind that already has a regular price starts as express', async () => {
  await renderScreen(ShopServiceScreen, { user });

  await selectRadio('Wash & fold');

  expect(screen.getByRole('radio', { name: 'Express' })).toBeChecked();
});

test('pausing a service keeps its other values', async () => {
  const { getCurrentRoute } = await renderScreen(ShopServiceScreen, { user, params: { serviceId: 'service-1' } });

  await userEvent.press(await screen.findByRole('switch', { name: 'Offer this service' }));
  await pressButton('Save service');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.state.shop.services).toEqual([buildShopService({ active: false })]);
});

test('shows the refusal of a duplicate service in the form', async () => {
  const message = 'You already have an express price for this service.';
  fakeApi.failOnce('updateService', new FakeApiError(409, { message, fields: { isExpress: message } }));
  await renderScreen(ShopServiceScreen, { user, params: { serviceId: 'service-1' } });

  await selectRadio('Express');
  await pressButton('Save service');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
