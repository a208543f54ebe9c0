import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../test';
import { buildOrderTransaction, buildPendingTransfer, buildTransaction } from '../../../test/factories/wallet';
import { pressButton, selectRadio } from '../../../test/forms';
import { WalletScreen } from './WalletScreen';

const payment = buildOrderTransaction({ id: 'transaction-2', createdAt: '2025-01-06T17:00:00Z' });

test('shows the balance and the held amount', async () => {
  fakeApi.state.wallet = { balance: 5_000, heldAmount: 15_000 };
  await renderScreen(WalletScreen);
  expect(await screen.findByText('Rp5,000')).toBeOnTheScreen();
  expect(screen.getByText('Rp15,000 on hold')).toBeOnTheScreen();
});

test('an empty wallet leads to the first top-up', async () => {
  const { getCurrentRoute } = await renderScreen(WalletScreen);
  await pressButton('Top up now');
  expect(getCurrentRoute().name).toBe('TopUp');
});

test('an empty wallet has no filters', async () => {
  await renderScreen(WalletScreen);
  await screen.findByText('No transactions yet');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('groups transactions by their date in the region', async () => {
  fakeApi.state.transactions = [payment, buildTransaction()];
  await renderScreen(WalletScreen);
  expect(await screen.findByText('7 Jan 2025')).toBeOnTheScreen();
  expect(screen.getByText('6 Jan 2025')).toBeOnTheScreen();
});

test('the refunds filter includes claim payouts and hides payments', async () => {
  fakeApi.state.transactions = [payment, buildOrderTransaction({ type: 'claim_payout', signedAmount: 20_000 })];
  await renderScreen(WalletScreen);
  await screen.findByText('Order LP-4K7Q');
  await selectRadio('Refunds');
  expect(await screen.findByText('Payout for LP-4K7Q')).toBeOnTheScreen();
  expect(screen.queryByText('Order LP-4K7Q')).toBeNull();
});

test('shows where to send a pending transfer', async () => {
  fakeApi.state.transactions = [buildPendingTransfer()];
  await renderScreen(WalletScreen);
  expect(await screen.findByText('Transfer Rp50,000 to BCA')).toBeOnTheScreen();
  expect(screen.getByText('000 111 2233')).toBeOnTheScreen();
});

test('a row opens its transaction', async () => {
  fakeApi.state.transactions = [payment];
  const { getCurrentRoute } = await renderScreen(WalletScreen);
  await pressButton(/Order LP-4K7Q/);
  expect(getCurrentRoute()).toEqual({ name: 'TransactionDetail', params: { transactionId: 'transaction-2' } });
});
