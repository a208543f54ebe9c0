import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeApi, FakeApiError, fakeSocket, renderScreen } from '../../../../test';
import { buildOrder, buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton } from '../../../../test/forms';
import type { ScreenProps } from '../../../navigation/types';
import { useOrders } from '../../../queries/orders';
import type { OrderResponse } from '../../../services/api/generated';
import { OrderDetailScreen } from './OrderDetailScreen';

function renderOrder(order: OrderResponse, Screen = OrderDetailScreen) {
  fakeApi.state.orders = [order];
  return renderScreen(Screen, { params: { orderId: order.id } });
}

function DetailAfterList(props: ScreenProps<'OrderDetail'>) {
  return useOrders().data ? <OrderDetailScreen {...props} /> : <></>;
}

/** Sets the clock to `timestamp`, then runs one second of timers. */
async function advanceClockPast(timestamp: string) {
  jest.setSystemTime(Date.parse(timestamp));
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T02:45:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['requested', 'Waiting for an answer', 'We sent your order to Dago Bersih'],
  ['accepted', 'Finding your courier', 'Pickup today, 10:00–\u206011:00'],
  ['courier_assigned', 'Your pickup is set', 'Budi is coming today, 10:00–\u206011:00'],
  ['picked_up', 'Time to pay', 'Budi sets off once you have paid'],
  ['at_partner', 'At the laundry', 'Ready tomorrow by 10:30 at Dago Bersih'],
  ['washing', 'Being washed', 'Ready tomorrow by 10:30 at Dago Bersih'],
  ['ready', 'Clean and ready', 'We are finding a courier to bring it back'],
  ['out_for_delivery', 'On its way back', 'Have your delivery code ready'],
  ['delivered', 'Back with you', /^Delivered .*, 12:00$/],
  ['completed', 'All done', 'Thanks for choosing Dago Bersih'],
  ['cancelled', 'Order cancelled', 'You cancelled this order.'],
  ['declined', 'Order declined', 'The laundry did not answer in time.'],
] as const)('describes status %s', async (status, title, message) => {
  await renderOrder(buildOrderInStatus(status));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('counts down to the acceptance deadline', async () => {
  await renderOrder(buildOrder({ acceptBy: '2027-01-04T02:56:00Z' }));
  await screen.findByText('Time left for an answer');

  await advanceClockPast('2027-01-04T02:49:59.999Z');

  expect(screen.getByText('6:00')).toBeOnTheScreen();
});

test("distinguishes the partner's refusal from a timeout", async () => {
  await renderOrder(buildOrderInStatus('declined', { closeReason: 'partner_declined' }));

  expect(await screen.findByText('The laundry could not take this order.')).toBeOnTheScreen();
});

test('asks the customer to agree on a new time after a failed delivery', async () => {
  await renderOrder(buildOrderInStatus('out_for_delivery', { hasFailedDelivery: true }));

  expect(await screen.findByText('Chat with Budi to agree on a new time')).toBeOnTheScreen();
});

test("replaces the countdown when the courier's wait ends", async () => {
  await renderOrder(buildOrderInStatus('picked_up', { courierWaitsUntil: '2027-01-04T02:56:00Z' }));
  await screen.findByText('Time left to pay');

  await advanceClockPast('2027-01-04T02:56:00Z');

  expect(screen.getByText('Pay now, or your courier may hand your bag back.')).toBeOnTheScreen();
  expect(screen.queryByText('Time left to pay')).not.toBeOnTheScreen();
});

test.each([
  ['accepted', 'slotStart', 'Finding your courier', 'No courier yet'],
  ['courier_assigned', 'slotEnd', 'Your pickup is set', 'Your pickup is late'],
] as const)('reports status %s as late once %s passes', async (status, dueField, initialTitle, expectedTitle) => {
  const order = buildOrderInStatus(status);
  await renderOrder(order);
  await screen.findByRole('heading', { name: initialTitle });

  await advanceClockPast(order[dueField]);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('does not report a late pickup once the courier has arrived', async () => {
  jest.setSystemTime(Date.parse('2027-01-04T04:10:00Z'));
  await renderOrder(buildOrderInStatus('courier_assigned', { arrivedAt: '2027-01-04T04:05:00Z' }));

  expect(await screen.findByRole('heading', { name: 'Your courier is here' })).toBeOnTheScreen();
});

test('reports a missed ready time', async () => {
  await renderOrder(buildOrderInStatus('washing', { readyBy: '2027-01-04T02:00:00Z' }));

  expect(await screen.findByText('It was due today by 09:00 at Dago Bersih')).toBeOnTheScreen();
});

test('labels an order that was cancelled after weighing as not charged', async () => {
  await renderOrder(buildOrderInStatus('cancelled', { weightKg: 5, scalePhotoUrl: '/uploads/scale-1' }));

  expect(await screen.findByText('Not charged')).toBeOnTheScreen();
});

test('identifies the courier during a leg', async () => {
  await renderOrder(buildOrderInStatus('courier_assigned'));

  expect(await screen.findByText('Courier · D 4821 ABK')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call Budi Santoso' })).toBeOnTheScreen();
});

test('shows the delivery code once the order is out for delivery', async () => {
  await renderOrder(buildOrderInStatus('out_for_delivery'));

  expect(await screen.findByLabelText('Delivery code 4 8 2 1')).toBeOnTheScreen();
});

test('hides the delivery code from a screen that the pickup courier may see', async () => {
  await renderOrder(buildOrderInStatus('picked_up', { deliveryCode: '4821' }));
  await screen.findByText('Time to pay');

  expect(screen.queryByLabelText(/^Delivery code/)).not.toBeOnTheScreen();
});

test('announces a status that arrives by socket', async () => {
  await renderOrder(buildOrderInStatus('washing'));
  await screen.findByLabelText('Step 3 of 5: Cleaning');

  fakeApi.state.orders = [buildOrderInStatus('ready')];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'ready' });

  await screen.findByLabelText('Step 4 of 5: Return');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Clean and ready. We are finding a courier to bring it back',
  );
});

test("renders from the list's cache while the detail request is pending", async () => {
  fakeApi.setHandler('getOrder', () => new Promise(() => {}));
  await renderOrder(buildOrderInStatus('picked_up', { allowedActions: ['pay'] }), DetailAfterList);

  expect(await screen.findByText('4.2 kg · 18 pieces')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay Rp34,400' })).toBeEnabled();
});

test("keeps the list's copy and offers a retry when the detail request fails", async () => {
  fakeApi.failOnce('getOrder', 'timeout');
  await renderOrder(buildOrderInStatus('washing'), DetailAfterList);
  await screen.findByText('We could not update this order.');
  expect(screen.getByText('Being washed')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Order placed')).toBeOnTheScreen();
});

test("shows the server's message for an unknown order", async () => {
  await renderScreen(OrderDetailScreen, { params: { orderId: 'order-9' } });

  expect(await screen.findByText('We could not find that.')).toBeOnTheScreen();
});

test('leads back from an order that does not exist', async () => {
  fakeApi.failOnce('getOrder', new FakeApiError(404, { message: 'We could not find that order.' }));
  const { getCurrentRoute } = await renderOrder(buildOrder());

  await pressButton('Go back');

  expect(getCurrentRoute().name).toBe('Previous');
});
