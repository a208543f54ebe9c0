import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeDevice, fakeSocket, renderScreen } from '../../../test';
import { buildCourier } from '../../../test/factories/jobs';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../test/forms';
import type { OrderResponse } from '../../services/api/generated';
import { JobScreen } from './JobScreen';

const waitEnded = { arrivedAt: '2020-01-06T03:05:00Z', courierWaitsUntil: '2020-01-06T03:15:00Z' };
const buildOverdueUnpaidOrder = () =>
  buildOrderInStatus('picked_up', { ...waitEnded, allowedActions: ['return_unpaid'] });

function renderJob(order: OrderResponse, user = buildCourier()) {
  fakeApi.state.orders = [order];
  return renderScreen(JobScreen, { user, params: { orderId: order.id } });
}

test('releases a job with a reason and leaves its screen', async () => {
  const { getCurrentRoute } = await renderJob(buildOrderInStatus('courier_assigned'));
  await pressButton('Something wrong?');
  await pressButton(/Release this job/);
  await selectRadio('Trouble with my motorbike');

  await pressButton('Release job');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests('releaseJob')[0]?.body).toEqual({ reason: 'Trouble with my motorbike' });
});

test('does not offer a release while the courier has the bag', async () => {
  await renderJob(buildOrderInStatus('picked_up'));
  await pressButton('Something wrong?');
  await screen.findByText('Report a problem');
  expect(screen.queryByText('Release this job')).toBeNull();
});

test('lists the cancellation as unavailable until the wait ends', async () => {
  await renderJob(buildOrderInStatus('courier_assigned', { ...waitEnded, courierWaitsUntil: '2099-01-01T00:00:00Z' }));
  await pressButton('Something wrong?');
  expect(await screen.findByText('Available once you have waited at the door')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Customer is not answering/ })).toBeNull();
});

test('refetches the allowed actions when the wait ends', async () => {
  const order = buildOrderInStatus('courier_assigned', { arrivedAt: waitEnded.arrivedAt });
  await renderJob(order);
  await screen.findByText('Weigh the laundry');
  const responses: OrderResponse[] = [
    { ...order, ...waitEnded },
    { ...order, ...waitEnded, allowedActions: ['cancel'] },
  ];
  fakeApi.setHandler('getOrder', () => responses.shift() ?? order);

  await fakeSocket.emitFromServer('order:status', { orderId: order.id, status: order.status });

  expect(await screen.findByRole('button', { name: 'Customer is not answering' })).toBeEnabled();
});

test.each([
  ['Not paid yet', buildOverdueUnpaidOrder()],
  [
    'Not approved yet',
    buildOrderInStatus('courier_assigned', { ...waitEnded, priceApproval: 'pending', allowedActions: ['cancel'] }),
  ],
])('shows the heading "%s" once the wait has ended', async (expectedHeading, order) => {
  await renderJob(order);
  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('cancels the pickup of an absent customer', async () => {
  await renderJob(buildOrderInStatus('courier_assigned', { ...waitEnded, allowedActions: ['cancel'] }));
  await pressButton('Customer is not answering');
  await selectRadio('Nobody came to the door');

  await pressButton('Cancel the pickup');

  expect(await screen.findByText('This job was cancelled')).toBeOnTheScreen();
  expect(fakeApi.getRequests('cancelOrder')[0]?.body).toEqual({ reason: 'Nobody came to the door' });
});

test('confirms a cancellation with a haptic effect', async () => {
  await renderJob(buildOrderInStatus('courier_assigned', { ...waitEnded, allowedActions: ['cancel'] }));
  await pressButton('Customer is not answering');
  await selectRadio('Nobody came to the door');
  await pressButton('Cancel the pickup');
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test('closes the job when an unpaid bag is handed back', async () => {
  await renderJob(buildOverdueUnpaidOrder());
  await pressButton('Hand the bag back');
  await pressButton('I handed it back');
  expect(await screen.findByText('This job was closed')).toBeOnTheScreen();
});

test('confirms a returned bag with a haptic effect', async () => {
  await renderJob(buildOverdueUnpaidOrder());
  await pressButton('Hand the bag back');
  await pressButton('I handed it back');
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test('closes the hand-back confirmation when the customer pays', async () => {
  await renderJob(buildOverdueUnpaidOrder());
  await pressButton('Hand the bag back');

  fakeApi.state.orders = [buildOrderInStatus('picked_up', { payment: { state: 'paid' } })];
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'picked_up' });

  await screen.findByText('Take it to Dago Bersih');
  expect(screen.queryByRole('button', { name: 'I handed it back' })).toBeNull();
});

async function recordFailedDelivery() {
  await renderJob(buildOrderInStatus('out_for_delivery'));
  await pressButton('Something wrong?');
  await pressButton(/I could not deliver/);
  await selectRadio('Nobody is home');
  await pressButton('Record the attempt');
}

test('tells the courier to keep the bag after a failed delivery', async () => {
  await recordFailedDelivery();
  expect(await screen.findByText('Keep the bag for now')).toBeOnTheScreen();
});

test('records a failed delivery with its reason', async () => {
  await recordFailedDelivery();
  await waitFor(() => expect(screen.queryByText('Record the attempt')).toBeNull());
  expect(fakeApi.getRequests('recordFailedDelivery')[0]?.body).toEqual({ reason: 'Nobody is home' });
});

test('confirms a failed delivery with a haptic effect', async () => {
  await recordFailedDelivery();
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test('opens the report form', async () => {
  const { getCurrentRoute } = await renderJob(buildOrderInStatus('picked_up'));
  await pressButton('Something wrong?');
  await pressButton(/Report a problem/);
  expect(getCurrentRoute()).toEqual({ name: 'ReportProblem', params: { orderId: 'order-1' } });
});

test('attributes a cancellation to the courier who made it', async () => {
  await renderJob(buildOrderInStatus('cancelled', { closeReason: 'courier_cancelled' }));
  expect(await screen.findByText('You cancelled this pickup.')).toBeOnTheScreen();
});

test('shows a suspended courier that the job is on hold, with no countdown', async () => {
  const order = buildOrderInStatus('picked_up', { courierWaitsUntil: '2099-01-01T00:00:00Z' });

  await renderJob(order, buildCourier({ status: 'suspended' }));

  expect(await screen.findByRole('heading', { name: 'This job is on hold' })).toBeOnTheScreen();
  expect(screen.queryByText('Time left to wait')).toBeNull();
});

test('leads a suspended courier to support', async () => {
  const { getCurrentRoute } = await renderJob(buildOrderInStatus('picked_up'), buildCourier({ status: 'suspended' }));

  await pressButton('Contact support');

  expect(getCurrentRoute().name).toBe('Help');
});
