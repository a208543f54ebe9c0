import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeApi, fakeDevice, fakeSocket, renderScreen, setOnline } from '../../../../test';
import { OPERATOR } from '../../../../test/factories/operator';
import { buildOrderEvent, buildOrderInStatus } from '../../../../test/factories/orders';
import { fillField, pressButton, selectRadio } from '../../../../test/forms';
import type { OperatorOrderDetails, OrderStatus } from '../../../services/api/generated';
import { OperatorOrderScreen } from './OperatorOrderScreen';

const REVIEW = { id: 'review-1', stars: 1, comment: 'Thieves', hiddenAt: null, createdAt: '2025-01-06T04:00:00Z' };

function renderOrder(status: OrderStatus, details: Partial<OperatorOrderDetails> = {}) {
  const order = buildOrderInStatus(status);
  fakeApi.state.orders = [order];
  Object.assign(fakeApi.state.operatorOrderDetails, details);
  fakeApi.setHandler('refundOrder', () => order);
  fakeApi.setHandler('hideReview', (_request, state) => {
    state.operatorOrderDetails.review = { ...REVIEW, hiddenAt: '2025-01-06T05:00:00Z' };
    return order;
  });
  return renderScreen(OperatorOrderScreen, { user: OPERATOR, params: { orderId: order.id } });
}

test('cancels an order with a reason', async () => {
  await renderOrder('accepted');
  await pressButton('Cancel order');
  await selectRadio('No courier is available');

  await pressButton('Yes, cancel it');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Order cancelled']));
  expect(fakeApi.getRequests('cancelOrder')[0]?.body).toEqual({ reason: 'No courier is available' });
});

test('closes a lost order with a note', async () => {
  await renderOrder('washing');
  await pressButton(/Close order/);
  await selectRadio('Lost');
  await fillField('Note to everyone on the order', 'The bag is missing');

  await pressButton('Yes, close it');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Order closed']));
  expect(fakeApi.getRequests('closeOrder')[0]?.body).toEqual({ closeReason: 'lost', note: 'The bag is missing' });
});

test('closing an order requires a selected reason', async () => {
  await renderOrder('washing');
  await pressButton(/Close order/);
  await fillField('Note to everyone on the order', 'The bag is missing');

  await pressButton('Yes, close it');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason to continue.');
  expect(fakeApi.getRequests('closeOrder')).toEqual([]);
});

test.each([
  ['at_partner', 1],
  ['washing', 1],
  ['ready', 0],
] as const)('an order in status %s has %i "Ready by" rows', async (status, expectedRowCount) => {
  await renderOrder(status);
  await screen.findByRole('button', { name: /Close order/ });

  expect(screen.queryAllByText('Ready by')).toHaveLength(expectedRowCount);
});

test('a paid order cannot be closed as unpaid', async () => {
  await renderOrder('washing');

  await pressButton(/Close order/);

  expect(await screen.findByRole('radio', { name: 'Lost' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Handed back unpaid' })).toBeNull();
});

test('a failed delivery shows the reason of the last attempt', async () => {
  const events = ['Nobody is home', 'The road is flooded'].map((reason, index) =>
    buildOrderEvent({ id: `event-${index}`, kind: 'delivery_failed', reason }),
  );
  fakeApi.state.orders = [buildOrderInStatus('out_for_delivery', { overdueReason: 'delivery_failed', events })];

  await renderScreen(OperatorOrderScreen, { user: OPERATOR, params: { orderId: 'order-1' } });

  expect(await screen.findByText('Reason: The road is flooded')).toBeOnTheScreen();
});

test('refunds the full remaining amount with an idempotency key', async () => {
  await renderOrder('delivered', { remainingRefund: 24_400 });
  await pressButton(/Refund customer/);
  await pressButton('Use maximum');
  await fillField('Note to Rina Wulandari', 'Delivered late');

  await pressButton('Send refund');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Refund sent']));
  expect(fakeApi.getRequests('refundOrder')).toMatchObject([
    { body: { amount: 24_400, note: 'Delivered late' }, headers: { 'Idempotency-Key': expect.any(String) } },
  ]);
});

test('hides a review', async () => {
  await renderOrder('completed', { review: REVIEW });
  await pressButton('Hide review');
  await selectRadio('Abusive language');

  await pressButton('Yes, hide it');

  expect(await screen.findByText(/It does not count in the rating\.$/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('hideReview')[0]?.body).toEqual({ note: 'Abusive language' });
});

test('an order without a courier leads to the courier list', async () => {
  const { getCurrentRoute } = await renderOrder('accepted');
  await pressButton('Assign a courier');
  expect(getCurrentRoute()).toMatchObject({ name: 'AssignCourier', params: { orderId: 'order-1' } });
});

test('an action row shows a reason instead of opening its sheet while offline', async () => {
  await renderOrder('delivered', { remainingRefund: 24_400 });
  await screen.findByRole('button', { name: /Refund customer/ });

  await setOnline(false);

  expect(screen.queryByRole('button', { name: /Refund customer/ })).toBeNull();
  expect(screen.getByText('Available when you are back online')).toBeOnTheScreen();
});

test('announces a status that arrives by socket', async () => {
  await renderOrder('washing');
  await screen.findByText('Washing');

  fakeApi.state.orders = [buildOrderInStatus('ready')];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'ready' });

  await screen.findByText('Ready');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('LP-4K7Q. Ready');
});
