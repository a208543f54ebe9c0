import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, FakeApiError, fakeDevice, renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { useSessionStore } from '../../store/session';
import type { DeletionBlocker } from '../../services/api/generated';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const BALANCE_BLOCKER: DeletionBlocker = { kind: 'balance', id: 'user-1', amount: 20_000 };

test.each<[DeletionBlocker, RegExp, object]>([
  [
    { kind: 'active_order', id: 'order-1', orderCode: 'LP-4K7Q' },
    /Order LP-4K7Q is active/,
    { name: 'OrderDetail', params: { orderId: 'order-1' } },
  ],
  [
    { kind: 'open_complaint', id: 'complaint-1', orderCode: 'LP-4K7Q' },
    /A problem with LP-4K7Q is open/,
    { name: 'ComplaintDetail', params: { complaintId: 'complaint-1' } },
  ],
  [
    { kind: 'pending_transaction', id: 'topup-1', amount: 50_000 },
    /Rp50,000 is pending/,
    { name: 'TransactionDetail', params: { transactionId: 'topup-1' } },
  ],
  [
    { kind: 'pending_transaction', id: 'order-1', orderCode: 'LP-4K7Q', amount: 14_400 },
    /Rp14,400 is pending/,
    { name: 'OrderDetail', params: { orderId: 'order-1' } },
  ],
  [BALANCE_BLOCKER, /Balance of Rp20,000/, { name: 'Withdraw' }],
])('the blocker %j links to its screen', async (blocker, name, expectedRoute) => {
  fakeApi.state.deletionBlockers = [blocker];
  const { getCurrentRoute } = await renderScreen(DeleteAccountScreen);

  await pressButton(name);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('a blocker disables deletion', async () => {
  fakeApi.state.deletionBlockers = [BALANCE_BLOCKER];
  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a confirmed deletion ends the session', async () => {
  await renderScreen(DeleteAccountScreen);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
  expect(fakeDevice.toastMessages).toEqual(['Your account is deleted']);
});

test('a refused deletion shows the reason', async () => {
  fakeApi.failOnce('deleteMe', new FakeApiError(409, { message: 'You still have a balance' }));
  await renderScreen(DeleteAccountScreen);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('You still have a balance')).toBeOnTheScreen();
});
