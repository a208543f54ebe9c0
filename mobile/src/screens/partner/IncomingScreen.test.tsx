import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, fakeDevice, fakeSocket, renderScreen } from '../../../test';
import { buildOrder } from '../../../test/factories/orders';
import { buildEmptyShop } from '../../../test/factories/shop';
import { pressButton, selectRadio } from '../../../test/forms';
import { IncomingScreen } from './IncomingScreen';

const user = buildUser({ role: 'partner' });

test('shows an order that arrives by socket with its district, earning and note', async () => {
  await renderScreen(IncomingScreen, { user });
  await screen.findByText('No new orders');

  fakeApi.state.orders = [buildOrder({ notes: 'No softener' })];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'requested' });

  expect(await screen.findByText('Rina · Coblong · 2.0 km')).toBeOnTheScreen();
  expect(screen.getByText('Rp28,000')).toBeOnTheScreen();
  expect(screen.getByText('No softener')).toBeOnTheScreen();
});

test('shows the order code and marks the weight as an estimate', async () => {
  fakeApi.state.orders = [buildOrder()];
  await renderScreen(IncomingScreen, { user });

  expect(await screen.findByText('LP-4K7Q · about 4 kg')).toBeOnTheScreen();
});

test('accepting removes the order from the list', async () => {
  fakeApi.state.orders = [buildOrder()];
  await renderScreen(IncomingScreen, { user });

  await pressButton('Accept LP-4K7Q');

  expect(await screen.findByText('No new orders')).toBeOnTheScreen();
  expect(fakeApi.state.orders[0]?.status).toBe('accepted');
});

test('declining sends the chosen reason', async () => {
  fakeApi.state.orders = [buildOrder()];
  await renderScreen(IncomingScreen, { user });

  await pressButton('Decline LP-4K7Q');
  await selectRadio('We are fully booked');
  await pressButton('Decline order');

  await screen.findByText('No new orders');
  expect(fakeApi.getRequests('declineOrder')[0]?.body).toEqual({ reason: 'We are fully booked' });
});

test('turning the open switch off pauses orders', async () => {
  await renderScreen(IncomingScreen, { user });

  await userEvent.press(await screen.findByRole('switch', { name: 'Open for orders' }));

  expect(await screen.findByText('Orders are paused')).toBeOnTheScreen();
  expect(fakeApi.state.shop.isOpen).toBe(false);
});

test('the open switch reverts when saving fails', async () => {
  fakeApi.failOnce('updateShop', 'timeout');
  await renderScreen(IncomingScreen, { user });

  await userEvent.press(await screen.findByRole('switch', { name: 'Open for orders' }));

  await waitFor(() => expect(fakeDevice.toastMessages).toHaveLength(1));
  expect(await screen.findByRole('switch', { name: 'Open for orders', checked: true })).toBeOnTheScreen();
});

test('an incomplete shop gets a checklist that opens each editor', async () => {
  fakeApi.state.shop = buildEmptyShop();
  const { getCurrentRoute } = await renderScreen(IncomingScreen, { user });

  await pressButton(/Set your opening hours/);

  expect(getCurrentRoute().name).toBe('ShopHours');
});

test('the open switch of an incomplete shop asks to finish the setup', async () => {
  fakeApi.state.shop = { ...buildEmptyShop(), isOpen: true };

  await renderScreen(IncomingScreen, { user });

  expect(await screen.findByText('Finish setup so customers can book')).toBeOnTheScreen();
});
