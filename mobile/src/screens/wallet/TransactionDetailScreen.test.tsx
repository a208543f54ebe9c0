import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fakeApi, fakeDevice, fakeSocket, renderScreen } from '../../../test';
import { buildOrderTransaction, buildPendingTransfer } from '../../../test/factories/wallet';
import { pressButton } from '../../../test/forms';
import type { TransactionResponse } from '../../services/api/generated';
import { TransactionDetailScreen } from './TransactionDetailScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderTransaction(transaction: TransactionResponse) {
  fakeApi.state.transactions = [transaction];
  return renderScreen(TransactionDetailScreen, { params: { transactionId: transaction.id } });
}

test.each([
  ['Account number', '0001112233'],
  ['Amount', '50000'],
  ['Transfer reference', 'LPT-4K7Q9M2DXZ'],
])('copies the %s as a bank app accepts it', async (label, expectedText) => {
  await renderTransaction(buildPendingTransfer());
  await pressButton(`Copy ${label}`);
  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test('shows the transfer deadline in the time zone of the region', async () => {
  await renderTransaction(buildPendingTransfer());
  expect(await screen.findByText('Transfer by 7 Jan 2025, 09:41')).toBeOnTheScreen();
});

test('attaches a receipt photo to the transfer', async () => {
  await renderTransaction(buildPendingTransfer());
  await pressButton('Add photo: Transfer receipt');
  await pressButton('Take photo');
  await screen.findByText('Uploaded');
  await waitFor(() => expect(fakeApi.state.transactions[0]?.receiptPhotoUrl).toBe('/uploads/photo-1'));
});

test('replaces the instructions when an operator approves', async () => {
  await renderTransaction(buildPendingTransfer());
  await screen.findByText('Pending');
  fakeApi.state.transactions = [buildPendingTransfer({ state: 'done' })];
  await fakeSocket.emitFromServer('resource:changed', { resource: 'wallet' });
  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('cancels a pending transfer after confirmation', async () => {
  await renderTransaction(buildPendingTransfer());
  await pressButton('Cancel top-up');
  await pressButton('Yes, cancel');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('confirms a cancellation with a haptic effect', async () => {
  await renderTransaction(buildPendingTransfer());
  await pressButton('Cancel top-up');
  await pressButton('Yes, cancel');
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['success']));
});

test("a rejected transfer shows the operator's note and offers another top-up", async () => {
  const { getCurrentRoute } = await renderTransaction(
    buildPendingTransfer({ state: 'rejected', failureReason: 'operator_rejected', note: 'Wrong amount' }),
  );
  expect(await screen.findByText('Wrong amount')).toBeOnTheScreen();
  await pressButton('Top up again');
  expect(getCurrentRoute()).toEqual({ name: 'TopUp', params: { amount: 50_000 } });
});

test('an expired transfer links to support', async () => {
  const { getCurrentRoute } = await renderTransaction(
    buildPendingTransfer({ state: 'rejected', failureReason: 'expired' }),
  );
  await pressButton('Contact support');
  expect(getCurrentRoute()).toEqual({ name: 'Help' });
});

test('a payment links to its order', async () => {
  const { getCurrentRoute } = await renderTransaction(buildOrderTransaction());
  await pressButton(/View order LP-4K7Q/);
  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});
