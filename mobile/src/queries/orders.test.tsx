import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { fakeApi, renderScreen } from '../../test';
import { buildOrderInStatus } from '../../test/factories/orders';
import { storeOrder, useOrder, useOrders } from './orders';

function OrderStatus() {
  return <Text>{useOrder('order-1').data?.status}</Text>;
}

function OrderStatusAfterList() {
  return useOrders().data ? <OrderStatus /> : null;
}

test.each([
  ['2027-01-04T05:00:00Z', 'washing'],
  ['2027-01-04T07:00:00Z', 'ready'],
])('useOrder returns the newer cached copy when the detail was updated at %s', async (updatedAt, expectedStatus) => {
  fakeApi.state.orders = [buildOrderInStatus('washing', { updatedAt: '2027-01-04T06:00:00Z' })];
  fakeApi.setHandler('getOrder', () => new Promise(() => {}));

  await renderScreen(OrderStatusAfterList, {
    beforeRender: () => storeOrder(buildOrderInStatus('ready', { updatedAt })),
  });

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});
