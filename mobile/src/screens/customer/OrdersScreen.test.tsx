import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildThread } from '../../../test/factories/chat';
import { buildOrder, buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../test/forms';
import { OrdersScreen } from './OrdersScreen';

test('offers booking when there are no orders', async () => {
  const { getCurrentRoute } = await renderScreen(OrdersScreen);

  await pressButton('Book a pickup');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ComparePartners');
});

test('opens the pressed order', async () => {
  fakeApi.state.orders = [buildOrder()];
  const { getCurrentRoute } = await renderScreen(OrdersScreen);

  await userEvent.press(await screen.findByText('Wash & fold · about 4 kg'));

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('lists declined orders under the Cancelled filter', async () => {
  fakeApi.state.orders = [buildOrderInStatus('washing'), buildOrderInStatus('declined', { id: 'order-2' })];
  await renderScreen(OrdersScreen);
  await screen.findByText('Washing');

  await selectRadio('Cancelled');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(screen.queryByText('Washing')).not.toBeOnTheScreen();
});

test('marks an order that has unread messages', async () => {
  fakeApi.state.orders = [buildOrderInStatus('washing'), buildOrder({ id: 'order-2' })];
  fakeApi.state.threads = [buildThread({ orderId: 'order-1', unreadCount: 2 })];
  await renderScreen(OrdersScreen);

  expect(await screen.findAllByText('2 new messages')).toHaveLength(1);
});

test('labels an order that was closed without a delivery as closed', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed', { closeReason: 'lost', deliveredAt: null })];
  await renderScreen(OrdersScreen);

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('labels an iron-only order in the washing status as ironing', async () => {
  fakeApi.state.orders = [buildOrderInStatus('washing', { serviceKind: 'iron_only' })];
  await renderScreen(OrdersScreen);

  expect(await screen.findByText('Ironing')).toBeOnTheScreen();
});

test('repeats a completed order from its card', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed')];
  const { getCurrentRoute } = await renderScreen(OrdersScreen);

  await pressButton('Order again');

  expect(getCurrentRoute()).toEqual({ name: 'NewOrder', params: { partnerId: 'partner-1', sourceOrderId: 'order-1' } });
});
