import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Linking, Platform } from 'react-native';

import { fakeApi, fakeSocket, renderScreen, setOnline } from '../../../test';
import { buildCourier } from '../../../test/factories/jobs';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton } from '../../../test/forms';
import type { OrderResponse } from '../../services/api/generated';
import { JobScreen } from './JobScreen';

const arrivedAt = '2027-01-04T03:05:00Z';
const weighedAtDoor = { arrivedAt, weighedAt: '2027-01-04T03:12:00Z' };
const buildPaidOrder = () =>
  buildOrderInStatus('picked_up', { payment: { state: 'paid' }, allowedActions: ['deliver_to_partner'] });

function renderJob(order: OrderResponse) {
  fakeApi.state.orders = [order];
  return renderScreen(JobScreen, { user: buildCourier(), params: { orderId: order.id } });
}

test.each([
  ['Head to Rina', 'I have arrived', buildOrderInStatus('courier_assigned', { allowedActions: ['arrive'] })],
  ['Weigh the laundry', 'Weigh and pick up', buildOrderInStatus('courier_assigned', { arrivedAt })],
  [
    'Count the laundry',
    'Count and pick up',
    buildOrderInStatus('courier_assigned', { arrivedAt, serviceKind: 'shoes', unit: 'item' }),
  ],
  [
    'Check it once more',
    'Weigh again',
    buildOrderInStatus('courier_assigned', { ...weighedAtDoor, priceApproval: 'reweigh_requested' }),
  ],
  ['Take it to Dago Bersih', 'Drop off the bag', buildPaidOrder()],
  ['Collect from Dago Bersih', 'Collect the bag', buildOrderInStatus('ready', { leg: 'return' })],
  ['Hand it to Rina', 'Deliver the bag', buildOrderInStatus('out_for_delivery', { arrivedAt })],
])('under "%s" the next action is "%s"', async (heading, action, order) => {
  await renderJob(order);
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeEnabled();
});

test.each([
  [
    'Wait for approval',
    'Waiting for approval',
    buildOrderInStatus('courier_assigned', { ...weighedAtDoor, priceApproval: 'pending' }),
  ],
  ['Stay until it is paid', 'Waiting for payment', buildOrderInStatus('picked_up')],
  ['Rina is paying', 'Waiting for payment', buildOrderInStatus('picked_up', { payment: { state: 'pending' } })],
  ['The payment failed', 'Waiting for payment', buildOrderInStatus('picked_up', { payment: { state: 'failed' } })],
])('under "%s" the footer is disabled as "%s"', async (heading, label, order) => {
  await renderJob(order);
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: label })).toBeDisabled();
});

test('shows the landmark and the notes', async () => {
  await renderJob(buildOrderInStatus('courier_assigned', { notes: 'Ring twice' }));
  expect(await screen.findByText('Landmark: Green gate beside the mosque')).toBeOnTheScreen();
  expect(screen.getByText('Ring twice')).toBeOnTheScreen();
});

test.each([
  ['Rina Wulandari', '-6.8915,107.617', buildOrderInStatus('courier_assigned')],
  ['Dago Bersih', '-6.899,107.627', buildPaidOrder()],
])('opens the navigation app at the current stop, %s', async (name, coordinates, order) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderJob(order);

  await pressButton(`Navigate to ${name}`);

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? `maps://?daddr=${coordinates}` : `geo:0,0?q=${coordinates}`,
  );
});

test('leads to weighing after the arrival is recorded', async () => {
  await renderJob(buildOrderInStatus('courier_assigned', { allowedActions: ['arrive'] }));
  await pressButton('I have arrived');
  expect(await screen.findByRole('button', { name: 'Weigh and pick up' })).toBeEnabled();
});

test('allows weighing without a recorded arrival', async () => {
  const { getCurrentRoute } = await renderJob(buildOrderInStatus('courier_assigned', { allowedActions: ['arrive'] }));
  await pressButton('Skip to weighing');
  expect(getCurrentRoute()).toEqual({ name: 'Weigh', params: { orderId: 'order-1' } });
});

test('enables the handover when the payment arrives', async () => {
  await renderJob(buildOrderInStatus('picked_up'));
  await screen.findByText('Stay until it is paid');

  fakeApi.state.orders = [buildPaidOrder()];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'picked_up' });

  expect(await screen.findByRole('button', { name: 'Drop off the bag' })).toBeEnabled();
});

test('shows the pay after the handover to the shop', async () => {
  await renderJob({ ...buildPaidOrder(), readyBy: '2027-01-05T03:30:00Z' });
  await pressButton('Drop off the bag');
  await pressButton('Yes, handed over');
  expect(await screen.findByText('+Rp2,500')).toBeOnTheScreen();
});

test('shows why a job was cancelled, and no pay', async () => {
  await renderJob(buildOrderInStatus('cancelled', { closeNote: 'Out of town' }));
  expect(await screen.findByText(/Out of town/)).toBeOnTheScreen();
  expect(screen.queryByText(/Rp2,500/)).toBeNull();
});

test('hides the cached address of a job that was reassigned', async () => {
  await renderJob(buildOrderInStatus('courier_assigned'));
  await screen.findByText(/Jl\. Dipati Ukur/);

  fakeApi.state.orders = [];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'courier_assigned' });

  expect(await screen.findByText('This job is no longer yours')).toBeOnTheScreen();
  expect(screen.queryByText(/Jl\. Dipati Ukur/)).toBeNull();
});

test.each([
  ['Take it to Dago Bersih. Rina has paid. You are good to go.', [buildPaidOrder()]],
  ['Pickup done. Dago Bersih received the bag.', [buildOrderInStatus('at_partner')]],
  ['Delivery done. The customer has the laundry back.', [buildOrderInStatus('delivered')]],
  ['This job was cancelled. There is nothing more for you to do.', [buildOrderInStatus('cancelled')]],
  [
    'This job is no longer yours. It was released or given to another courier. If you have the bag, hand it to the new courier.',
    [],
  ],
])('announces "%s" after a socket event', async (expectedMessage, orders) => {
  await renderJob(buildOrderInStatus('picked_up'));
  await screen.findByText('Stay until it is paid');

  fakeApi.state.orders = orders;
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: orders[0]?.status ?? 'picked_up' });

  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage));
});

test('keeps the address and disables the next action while offline', async () => {
  await renderJob(buildOrderInStatus('courier_assigned', { allowedActions: ['arrive'] }));
  await screen.findByText('Head to Rina');

  await setOnline(false);

  expect(screen.getByText(/Jl\. Dipati Ukur/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I have arrived' })).toBeDisabled();
});

test('reports a reassigned return to the courier who also made the pickup', async () => {
  await renderJob(buildOrderInStatus('out_for_delivery'));
  await screen.findByText('Deliver to Rina');

  fakeApi.state.orders = [buildOrderInStatus('out_for_delivery', { leg: null, courier: null })];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'out_for_delivery' });

  expect(await screen.findByText('This job is no longer yours')).toBeOnTheScreen();
});

test('offers a call but no directions while the customer pays', async () => {
  await renderJob(buildOrderInStatus('picked_up', { payment: { state: 'unpaid' } }));

  expect(await screen.findByRole('button', { name: 'Call Rina Wulandari' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Navigate/ })).toBeNull();
});

test.each([
  { slotEnd: '2025-01-06T04:00:00Z', expectedCount: 1 },
  { slotEnd: '2099-01-06T04:00:00Z', expectedCount: 0 },
])('a slot that ends at $slotEnd shows $expectedCount lateness warnings', async ({ slotEnd, expectedCount }) => {
  await renderJob(buildOrderInStatus('courier_assigned', { slotEnd }));

  await screen.findByText('Head to Rina');
  expect(screen.queryAllByText('The pickup time has passed')).toHaveLength(expectedCount);
});

describe.each([1, 2])('at a font scale of %d', (fontScale) => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, fontScale } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('each secondary action appears once', async () => {
    await renderJob(buildOrderInStatus('courier_assigned', { allowedActions: ['arrive', 'weigh'] }));

    expect(await screen.findByRole('button', { name: 'Skip to weighing' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Something wrong?' })).toBeOnTheScreen();
  });
});

test('warns that the shop of a return job is closed', async () => {
  fakeApi.state.partner = { ...fakeApi.state.partner, openingStatus: { isWithinHours: false, changesAt: null } };

  await renderJob(buildOrderInStatus('ready', { leg: 'return' }));

  expect(await screen.findByText(/^Laundry closed/)).toBeOnTheScreen();
});
