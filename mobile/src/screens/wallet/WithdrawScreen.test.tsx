import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, FakeApiError, renderScreen } from '../../../test';
import { buildPendingTransfer } from '../../../test/factories/wallet';
import { fillField, pressButton, selectRadio } from '../../../test/forms';
import { WithdrawScreen } from './WithdrawScreen';

async function withdrawBalance(): Promise<void> {
  await pressButton('Withdraw all');
  await selectRadio('Mandiri');
  await userEvent.paste(screen.getByLabelText('Account number'), '0012345678');
  await pressButton('Continue');
  await pressButton('Yes, withdraw');
}

test('withdraws the whole balance after confirmation', async () => {
  const { getCurrentRoute } = await renderScreen(WithdrawScreen, { user: buildUser({ name: 'Budi Santoso' }) });
  await withdrawBalance();
  await waitFor(() => expect(getCurrentRoute().name).toBe('TransactionDetail'));
  expect(fakeApi.getRequests('createWithdrawal')[0]?.body).toEqual({
    amount: 20_000,
    bankCode: '008',
    accountNumber: '0012345678',
    accountHolder: 'Budi Santoso',
  });
});

test('shows a refusal beside its field and keeps the form', async () => {
  const fields = { amount: 'That is more than your balance.' };
  fakeApi.failOnce('createWithdrawal', new FakeApiError(409, { message: fields.amount, fields }));
  await renderScreen(WithdrawScreen);
  await withdrawBalance();
  expect(await screen.findByText(fields.amount)).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0012345678');
});

test.each([
  ['0', 'Enter how much to withdraw.'],
  ['20001', 'That is more than your balance of Rp20,000.'],
])('refuses the amount %s before the confirmation', async (amountText, expectedError) => {
  fakeApi.state.transactions = [buildPendingTransfer({ type: 'withdrawal', accountNumber: '0012345678' })];
  await renderScreen(WithdrawScreen);
  await screen.findByDisplayValue('0012345678');
  await fillField('Amount', amountText);
  await pressButton('Continue');
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.queryByRole('button', { name: 'Yes, withdraw' })).not.toBeOnTheScreen();
});

test('retries a withdrawal that timed out after lowering the balance', async () => {
  const { getCurrentRoute } = await renderScreen(WithdrawScreen);
  await screen.findByText('Rp20,000 available');
  fakeApi.failOnce('createWithdrawal', 'timeout');
  fakeApi.state.wallet = { ...fakeApi.state.wallet, balance: 0 };
  await withdrawBalance();
  await screen.findByText('Rp0 available');

  await pressButton('Continue');
  await pressButton('Yes, withdraw');

  await waitFor(() => expect(getCurrentRoute().name).toBe('TransactionDetail'));
  const keys = fakeApi.getRequests('createWithdrawal').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('asks for a bank', async () => {
  await renderScreen(WithdrawScreen);
  await pressButton('Continue');
  expect(await screen.findByText('Choose your bank.')).toBeOnTheScreen();
});

test('prefills the account of the last withdrawal that was not rejected', async () => {
  fakeApi.state.transactions = [
    buildPendingTransfer({ id: 'transaction-2', type: 'withdrawal', state: 'rejected', accountNumber: '99999999' }),
    buildPendingTransfer({ type: 'withdrawal', state: 'done', accountNumber: '0012345678' }),
  ];
  await renderScreen(WithdrawScreen);
  expect(await screen.findByDisplayValue('0012345678')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'BCA' })).toBeChecked();
});

test('says why an empty wallet cannot be withdrawn', async () => {
  fakeApi.state.wallet.balance = 0;
  await renderScreen(WithdrawScreen);
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.getByText('You have no balance to withdraw')).toBeOnTheScreen();
});
