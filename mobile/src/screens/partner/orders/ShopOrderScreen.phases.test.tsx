import { screen } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../../test';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton } from '../../../../test/forms';
import type { OrderResponse } from '../../../services/api/generated';
import { ShopOrderScreen } from './ShopOrderScreen';

const FUTURE_TIME = '2099-01-01T00:00:00Z';

function renderOrder(order: OrderResponse) {
  fakeApi.state.orders = [order];
  return renderScreen(ShopOrderScreen, { user: buildUser({ role: 'partner' }), params: { orderId: order.id } });
}

test.each([
  [null, 'Count the pieces before you start'],
  [18, 'Counted and ready to start'],
])('a received order with partnerGarmentCount %s has the message "%s"', async (partnerGarmentCount, message) => {
  await renderOrder(buildOrderInStatus('at_partner', { partnerGarmentCount, readyBy: FUTURE_TIME }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an iron-only order starts with ironing', async () => {
  await renderOrder(buildOrderInStatus('at_partner', { serviceKind: 'iron_only', readyBy: FUTURE_TIME }));

  await pressButton('Start ironing');

  expect(await screen.findByRole('heading', { name: 'Being ironed' })).toBeOnTheScreen();
});

test('reports a failed delivery attempt', async () => {
  await renderOrder(buildOrderInStatus('out_for_delivery', { hasFailedDelivery: true }));

  expect(await screen.findByText('Budi will arrange a new time with Rina')).toBeOnTheScreen();
});

test('an order that was closed at the shop has no deadline', async () => {
  await renderOrder(buildOrderInStatus('completed', { closeReason: 'lost', deliveredAt: null }));

  expect(await screen.findByRole('heading', { name: 'Order closed' })).toBeOnTheScreen();
  expect(screen.queryByText('Ready by')).toBeNull();
});
