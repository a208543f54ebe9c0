import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { buildOrder, buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton } from '../../../../test/forms';
import { HomeOrders } from './HomeOrders';

test('shows the order with a waiting courier before newer orders', async () => {
  fakeApi.state.orders = [
    buildOrder({ id: 'order-3' }),
    buildOrder({ id: 'order-2' }),
    buildOrderInStatus('picked_up', { courierWaitsUntil: '2027-01-04T03:27:00Z' }),
  ];
  await renderScreen(HomeOrders);

  const titles = await screen.findAllByText(/^(Time to pay|Waiting for an answer)$/);

  expect(titles.map(({ children }) => children[0])).toEqual(['Time to pay', 'Waiting for an answer']);
});

test('repeats the last order that was delivered', async () => {
  fakeApi.state.orders = [
    buildOrderInStatus('completed', { id: 'order-2', closeReason: 'lost', deliveredAt: null }),
    buildOrderInStatus('completed'),
  ];
  const { getCurrentRoute } = await renderScreen(HomeOrders);

  await pressButton('Order again');

  expect(getCurrentRoute()).toEqual({ name: 'NewOrder', params: { partnerId: 'partner-1', sourceOrderId: 'order-1' } });
});
