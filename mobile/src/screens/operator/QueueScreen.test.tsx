import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { fakeApi, FakeApiError, fakeDevice, fakeSocket, renderScreen, setOnline } from '../../../test';
import { buildCase, buildQueueItem, buildQueueUser, OPERATOR } from '../../../test/factories/operator';
import { buildOrder } from '../../../test/factories/orders';
import { fillField, pressButton, selectRadio } from '../../../test/forms';
import type { QueueItemResponse } from '../../services/api/generated';
import { QueueScreen } from './QueueScreen';

const TOPUP = buildQueueItem();
const CLAIM = buildQueueItem({ id: 'complaint-1', kind: 'claim', transfer: null, complaint: buildCase() });
const APPLICATION = buildQueueItem({
  id: 'courier-1',
  kind: 'application',
  transfer: null,
  user: buildQueueUser({ role: 'courier', name: 'Asep' }),
});
const OVERDUE_ORDER = buildQueueItem({
  id: 'order-1',
  kind: 'overdue_order',
  transfer: null,
  order: {
    code: 'LP-4K7Q',
    serviceKind: 'wash_fold',
    shopName: 'Dago Bersih',
    courierName: null,
    overdueReason: 'unpaid',
  },
});

function renderQueue(...items: QueueItemResponse[]) {
  fakeApi.state.queueItems = items;
  return renderScreen(QueueScreen, { user: OPERATOR });
}

async function pressApproveOnCard(cardLabel: string) {
  await userEvent.press(within(await screen.findByLabelText(cardLabel)).getByRole('button', { name: 'Approve' }));
}

test('an approved top-up leaves the queue', async () => {
  await renderQueue(TOPUP);
  await pressButton('Approve');
  await fillField('Note to Rina (optional)', 'Line 14');

  await pressButton('Approve top-up');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(fakeApi.getRequests('approveTopup')).toMatchObject([
    { path: { id: 'transaction-1' }, body: { note: 'Line 14' } },
  ]);
});

test('a note typed for one item is not sent for another', async () => {
  await renderQueue(TOPUP, buildQueueItem({ id: 'transaction-2', user: buildQueueUser({ name: 'Agus' }) }));
  await pressApproveOnCard('Bank top-up, Rina');
  await fillField('Note to Rina (optional)', 'For Rina');
  await pressButton('Close');
  await pressButton('Discard');

  await pressApproveOnCard('Bank top-up, Agus');
  await pressButton('Approve top-up');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Top-up approved']));
  expect(fakeApi.getRequests('approveTopup')).toMatchObject([{ path: { id: 'transaction-2' }, body: { note: '' } }]);
});

test('rejects an application with a reason', async () => {
  await renderQueue(APPLICATION);
  await pressButton('Reject');
  await selectRadio('We could not reach you by phone');

  await pressButton('Reject application');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Application rejected']));
  expect(fakeApi.getRequests('rejectApplication')[0]?.body).toEqual({ note: 'We could not reach you by phone' });
});

test('says so when another operator decided first', async () => {
  await renderQueue(TOPUP);
  await pressButton('Approve');
  fakeApi.state.queueItems = [];
  fakeApi.failOnce('approveTopup', new FakeApiError(409, { message: 'This has already been confirmed.' }));

  await pressButton('Approve top-up');

  expect(await screen.findByText('This has already been confirmed.')).toBeOnTheScreen();
});

test('a chip counts its kind and filters by it', async () => {
  await renderQueue(TOPUP, CLAIM);
  await selectRadio('Claims 1');
  expect(await screen.findByText('Rp294,000')).toBeOnTheScreen();
  expect(screen.queryByText('Bank top-up')).toBeNull();
});

test('new work appears without a refresh', async () => {
  await renderQueue();
  await screen.findByText('All clear');

  fakeApi.state.queueItems = [OVERDUE_ORDER];
  await fakeSocket.emitFromServer('resource:changed', { resource: 'queue' });

  expect(await screen.findByText('Still unpaid')).toBeOnTheScreen();
});

test.each([
  { item: CLAIM, button: 'Review claim', name: 'Case', params: { caseId: 'complaint-1' } },
  { item: TOPUP, button: /Rp50,000/, name: 'Transfer', params: { transferId: 'transaction-1' } },
  { item: APPLICATION, button: /Asep/, name: 'Person', params: { userId: 'courier-1' } },
  { item: OVERDUE_ORDER, button: 'Open order', name: 'OrderDetail', params: { orderId: 'order-1' } },
])('an item of kind $item.kind opens $name', async ({ item, button, name, params }) => {
  const { getCurrentRoute } = await renderQueue(item);
  await pressButton(button);
  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('the search field finds an order', async () => {
  fakeApi.state.orders = [buildOrder()];
  await renderQueue();
  await fillField('Code, phone or reference', '4k7q');
  expect(await screen.findByText('Rina Wulandari')).toBeOnTheScreen();
});

test('a decision is disabled while offline, with one reason for both buttons', async () => {
  await renderQueue(TOPUP);
  await screen.findByText('Bank top-up');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(screen.getByText('Available when you are back online')).toBeOnTheScreen();
});
