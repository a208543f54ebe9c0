import { buildUser, fakeApi, renderScreen } from '../../../test';
import { buildOrder } from '../../../test/factories/orders';
import { pressButton } from '../../../test/forms';
import { AccountOrdersScreen } from './AccountOrdersScreen';

test('an order opens its detail', async () => {
  fakeApi.state.orders = [buildOrder()];
  const { getCurrentRoute } = await renderScreen(AccountOrdersScreen, { user: buildUser({ status: 'suspended' }) });

  await pressButton(/Dago Bersih/);

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});
