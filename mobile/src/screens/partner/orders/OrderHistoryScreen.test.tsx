import { screen, userEvent } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../../test';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../../test/forms';
import { OrderHistoryScreen } from './OrderHistoryScreen';

const user = buildUser({ role: 'partner' });

test('an order is listed by its customer and opens its detail', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed')];
  const { getCurrentRoute } = await renderScreen(OrderHistoryScreen, { user });

  await pressButton(/Rina Wulandari/);

  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('an order is listed with its earning instead of the total of the bill', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed', { subtotal: 29_400, total: 34_400 })];

  await renderScreen(OrderHistoryScreen, { user });

  expect(await screen.findByText('Rp29,400')).toBeOnTheScreen();
});

test('searches for the trimmed text within the chosen statuses', async () => {
  await renderScreen(OrderHistoryScreen, { user });

  await selectRadio('Finished');
  await userEvent.paste(screen.getByLabelText('Order code or customer'), ' 9zzz ');

  await screen.findByText('No orders found');
  expect(fakeApi.getRequests('listOrders').at(-1)?.query).toEqual({
    status: ['delivered', 'completed'],
    query: '9zzz',
  });
});

test('an empty result offers to clear the filter', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed')];
  await renderScreen(OrderHistoryScreen, { user });
  await selectRadio('Cancelled');

  await pressButton('See all');

  expect(await screen.findByText('Rina Wulandari')).toBeOnTheScreen();
});

test('an empty result names the status filter as its cause', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed')];
  await renderScreen(OrderHistoryScreen, { user });

  await selectRadio('Cancelled');

  expect(await screen.findByText('No orders with this status')).toBeOnTheScreen();
});
