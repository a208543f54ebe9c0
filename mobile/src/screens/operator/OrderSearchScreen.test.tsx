import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { OPERATOR } from '../../../test/factories/operator';
import { buildOrder } from '../../../test/factories/orders';
import { fillField, pressButton, selectRadio } from '../../../test/forms';
import { OrderSearchScreen } from './OrderSearchScreen';

function renderSearch() {
  fakeApi.state.orders = [buildOrder()];
  return renderScreen(OrderSearchScreen, { user: OPERATOR });
}

test('opens an order', async () => {
  const { getCurrentRoute } = await renderSearch();
  await pressButton(/LP-4K7Q/);
  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('a reference leads to its transfer', async () => {
  const { getCurrentRoute } = await renderSearch();
  await fillField('Code, phone or reference', ' LPT-4K7Q9M2DXZ ');
  await pressButton(/Top-up · BCA/);
  expect(getCurrentRoute()).toMatchObject({ name: 'Transfer', params: { transferId: 'transaction-1' } });
});

test('clearing a search without results resets the status filter', async () => {
  await renderSearch();
  await selectRadio('Cancelled');
  await pressButton('Clear search');
  expect(await screen.findByText('Rina Wulandari')).toBeOnTheScreen();
});
