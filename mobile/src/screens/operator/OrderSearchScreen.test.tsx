import { screen, userEvent } from '@testing-library/react-native';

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
  await fillField('Code, phone or reference', 'LP-0000');
  // The search field's icon button has the same accessible name.
  await userEvent.press(await screen.findByText('Clear search'));
  expect(await screen.findByText('Rina Wulandari')).toBeOnTheScreen();
});

test('a status without orders offers all orders', async () => {
  await renderSearch();
  await selectRadio('Cancelled');
  await screen.findByText('No order has this status.');
  await pressButton('See all');
  expect(await screen.findByText('Rina Wulandari')).toBeOnTheScreen();
});

test('gives no search advice before the first order', async () => {
  fakeApi.state.orders = [];
  await renderScreen(OrderSearchScreen, { user: OPERATOR });
  expect(await screen.findByText('Orders appear here as customers book them.')).toBeOnTheScreen();
});
