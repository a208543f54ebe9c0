import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, FakeApiError, fakeDevice, renderScreen, setOnline } from '../../../../test';
import { buildOrder, buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton } from '../../../../test/forms';
import type { OrderResponse } from '../../../services/api/generated';
import { OrderDetailScreen } from './OrderDetailScreen';

const orderId = 'order-1';

function renderOrder(order: OrderResponse) {
  fakeApi.state.orders = [order];
  return renderScreen(OrderDetailScreen, { params: { orderId } });
}

function buildOrderAwaitingApproval(total = 40_000) {
  return buildOrderInStatus('courier_assigned', {
    allowedActions: ['approve_price', 'request_reweigh'],
    priceApproval: 'pending',
    estimatedKg: 3,
    estimatedTotal: 26_000,
    weightKg: 5,
    weighedAt: '2027-01-04T03:12:00Z',
    total,
  });
}

test('compares the measurement with the estimate before approval', async () => {
  await renderOrder(buildOrderAwaitingApproval());

  expect(await screen.findByText('5.0 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previously Rp26,000')).toBeOnTheScreen();
});

test('approves the displayed total', async () => {
  await renderOrder(buildOrderAwaitingApproval());

  await pressButton('Approve Rp40,000');

  expect(await screen.findByText('Time to pay')).toBeOnTheScreen();
  expect(fakeApi.getRequests('approvePrice')[0]?.body).toEqual({ expectedTotal: 40_000 });
});

test('shows the current total after an approval conflicts with a correction', async () => {
  await renderOrder(buildOrderAwaitingApproval());
  await screen.findByText('Approve the new price');
  fakeApi.setHandler('approvePrice', (_request, state) => {
    state.orders = [buildOrderAwaitingApproval(47_000)];
    throw new FakeApiError(409, { message: 'The total is now Rp47,000.' });
  });

  await pressButton('Approve Rp40,000');

  expect(await screen.findByRole('button', { name: 'Approve Rp47,000' })).toBeOnTheScreen();
  expect(fakeDevice.toastMessages).toEqual(['The total is now Rp47,000.']);
});

test('disables approval while offline', async () => {
  await renderOrder(buildOrderAwaitingApproval());
  await screen.findByText('Approve the new price');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve Rp40,000' })).toBeDisabled();
});

test('requests a reweigh', async () => {
  await renderOrder(buildOrderAwaitingApproval());

  await pressButton('Ask to reweigh');

  expect(await screen.findByText('We sent your request to Budi')).toBeOnTheScreen();
});

test('confirms a reweigh request with a haptic effect', async () => {
  await renderOrder(buildOrderAwaitingApproval());
  await pressButton('Ask to reweigh');
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test('cancels with the typed reason after a confirmation', async () => {
  await renderOrder(buildOrder());
  await pressButton('Cancel order');
  await userEvent.paste(screen.getByLabelText('Reason (optional)'), ' Wrong day ');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  expect(fakeApi.getRequests('cancelOrder').map(({ body }) => body)).toEqual([{ reason: 'Wrong day' }]);
});

test('shows a refused cancellation inside the sheet', async () => {
  fakeApi.failOnce('cancelOrder', new FakeApiError(409, { message: 'The bag was already picked up.' }));
  await renderOrder(buildOrder());
  await pressButton('Cancel order');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('The bag was already picked up.')).toBeOnTheScreen();
});

test('completes a delivered order', async () => {
  await renderOrder(buildOrderInStatus('delivered'));

  await pressButton('Complete order');

  expect(await screen.findByText('All done')).toBeOnTheScreen();
});

test.each([
  ['Pay Rp34,400', 'Payment', { orderId }, buildOrderInStatus('picked_up', { allowedActions: ['pay'] })],
  ['Continue payment', 'Payment', { orderId }, buildOrderInStatus('picked_up', { payment: { state: 'pending' } })],
  ['View receipt', 'Receipt', { orderId }, buildOrderInStatus('washing')],
  ['Chat', 'ChatThreads', { orderId }, buildOrderInStatus('washing', { allowedActions: ['complain'] })],
  ['Report a problem', 'NewComplaint', { orderId }, buildOrderInStatus('accepted', { allowedActions: ['complain'] })],
  ['Rate this order', 'RateOrder', { orderId }, buildOrderInStatus('delivered', { allowedActions: ['review'] })],
  ['Order again', 'NewOrder', { partnerId: 'partner-1', sourceOrderId: orderId }, buildOrderInStatus('cancelled')],
  [
    'Choose another laundry',
    'ComparePartners',
    { serviceKind: 'wash_fold', sourceOrderId: orderId },
    buildOrderInStatus('declined'),
  ],
])('"%s" opens %s', async (label, name, params, order) => {
  const { getCurrentRoute } = await renderOrder(order);

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name, params });
});

test('a suspended customer cannot repeat an order', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed')];
  await renderScreen(OrderDetailScreen, { params: { orderId }, user: buildUser({ status: 'suspended' }) });
  await screen.findByRole('heading', { name: 'All done' });

  expect(screen.queryByRole('button', { name: 'Order again' })).toBeNull();
});
