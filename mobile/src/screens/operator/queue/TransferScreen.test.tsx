import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeDevice, renderScreen } from '../../../../test';
import { buildOperatorTransfer, buildQueueItem, OPERATOR } from '../../../../test/factories/operator';
import { pressButton, selectRadio } from '../../../../test/forms';
import type { OperatorTransactionResponse } from '../../../services/api/generated';
import { TransferScreen } from './TransferScreen';

function renderTransfer(overrides: Partial<OperatorTransactionResponse> = {}) {
  fakeApi.state.operatorTransfer = buildOperatorTransfer(overrides);
  fakeApi.state.queueItems = [buildQueueItem()];
  return renderScreen(TransferScreen, { user: OPERATOR, params: { transferId: 'transaction-1' } });
}

test('opens the receipt in the viewer', async () => {
  const { getCurrentRoute } = await renderTransfer({ receiptPhotoUrl: '/uploads/receipt' });
  await pressButton('Receipt');
  expect(getCurrentRoute()).toMatchObject({ name: 'PhotoViewer', params: { url: '/uploads/receipt' } });
});

test('a rejected top-up names its operator and has no decision buttons', async () => {
  await renderTransfer();
  await pressButton('Reject');
  await selectRadio('The amount does not match');

  await pressButton('Reject top-up');

  expect(await screen.findByText('Rejected by Maya')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('records the transfer of a withdrawal', async () => {
  await renderTransfer({ type: 'withdrawal' });
  await pressButton('Approve');

  await pressButton('Record transfer');

  expect(await screen.findByText('Approved by Maya')).toBeOnTheScreen();
  expect(fakeApi.getRequests('approveWithdrawal')).toMatchObject([{ path: { id: 'transaction-1' } }]);
});

test('credits a late transfer once', async () => {
  await renderTransfer({ state: 'rejected', failureReason: 'expired', canCreditLate: true });
  await pressButton('Credit late transfer');

  await pressButton('Credit balance');

  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['Late transfer credited']));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Credit late transfer' })).toBeNull());
});
