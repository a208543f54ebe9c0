import { screen } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '../../../../test';
import { buildCase, OPERATOR } from '../../../../test/factories/operator';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { buildFieldError, fillField, pressButton } from '../../../../test/forms';
import type { CaseResponse } from '../../../services/api/generated';
import { CaseScreen } from './CaseScreen';

const EARLIER_TIME = '2025-01-06T04:00:00Z';
const OTHER_OPERATOR = { operatorId: 'operator-2', operatorName: 'Fajar' };

function renderCase(overrides: Partial<CaseResponse> = {}) {
  fakeApi.state.operatorCase = buildCase(overrides);
  fakeApi.state.orders = [buildOrderInStatus('delivered', { partnerGarmentCount: 17 })];
  return renderScreen(CaseScreen, { user: OPERATOR, params: { caseId: 'complaint-1' } });
}

test('opening the screen starts the review once', async () => {
  await renderCase();
  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(fakeApi.getRequests('openCase')).toHaveLength(1);
});

test('points out differing garment counts', async () => {
  await renderCase();
  expect(await screen.findByText('The two counts differ.')).toBeOnTheScreen();
});

test('approves a claim with an amount typed the Indonesian way', async () => {
  await renderCase();
  await pressButton('Approve');
  await fillField('Insurance payout', 'Rp 150.000');
  await fillField('Note to Rina', 'Sorry');

  await pressButton('Approve claim');

  expect(await screen.findByText('Approved by Maya')).toBeOnTheScreen();
  expect(fakeApi.getRequests('approveCase')[0]?.body).toEqual({ amount: 150_000, note: 'Sorry' });
});

test('a malformed amount is not sent', async () => {
  await renderCase();
  await pressButton('Approve');
  await fillField('Insurance payout', '1,5');

  await pressButton('Approve claim');

  expect(await screen.findByText('Enter an amount in whole rupiah, such as 50,000.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('approveCase')).toEqual([]);
});

test('a refused amount keeps the note', async () => {
  fakeApi.failOnce('approveCase', buildFieldError('amount', 'At most Rp294,000'));
  await renderCase();
  await pressButton('Approve');
  await fillField('Insurance payout', '300000');
  await fillField('Note to Rina', 'Sorry');

  await pressButton('Approve claim');

  expect(await screen.findByText('At most Rp294,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note to Rina')).toHaveDisplayValue('Sorry');
});

test('resolving a problem report asks for no amount', async () => {
  await renderCase({ kind: 'problem_report', isClaim: false, maxAmount: 0 });
  await pressButton('Resolve');
  await screen.findByLabelText('Note to Rina');
  expect(screen.queryByText('Use maximum')).toBeNull();
});

test.each([
  [0, 0],
  [34_400, 1],
])('resolving a complaint with a refund limit of %d shows %d amount fields', async (maxAmount, expectedFieldCount) => {
  await renderCase({ kind: 'complaint', isClaim: false, maxAmount });
  await pressButton('Resolve');
  await screen.findByLabelText('Note to Rina');
  expect(screen.queryAllByLabelText('Refund (optional)')).toHaveLength(expectedFieldCount);
});

test('rejects a case with a reason', async () => {
  await renderCase();
  await pressButton('Reject');
  await fillField('Reason', 'The stain is older');

  await pressButton('Reject case');

  expect(await screen.findByText('Rejected by Maya')).toBeOnTheScreen();
  expect(fakeApi.getRequests('rejectCase')[0]?.body).toEqual({ note: 'The stain is older' });
});

test('calls an accepted complaint resolved', async () => {
  await renderCase({ ...OTHER_OPERATOR, kind: 'complaint', status: 'resolved', decidedAt: EARLIER_TIME });
  expect(await screen.findByText('Resolved by Fajar')).toBeOnTheScreen();
});

test('another operator’s decision replaces the buttons', async () => {
  await renderCase({ ...OTHER_OPERATOR, status: 'in_review', reviewStartedAt: EARLIER_TIME });
  await screen.findByText(/^Fajar opened this case/);

  fakeApi.state.operatorCase = buildCase({ ...OTHER_OPERATOR, status: 'resolved', decidedAt: EARLIER_TIME });
  await fakeSocket.emitFromServer('resource:changed', { resource: 'queue' });

  expect(await screen.findByText('Approved by Fajar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('links to the chats without requesting them', async () => {
  const { getCurrentRoute } = await renderCase();

  await pressButton('Read chats');

  expect(getCurrentRoute()).toMatchObject({ name: 'Transcript', params: { orderId: 'order-1' } });
  expect(fakeApi.getRequests('readTranscript')).toEqual([]);
});
