import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, FakeApiError, renderScreen } from '../../../test';
import { buildReconciliation, OPERATOR } from '../../../test/factories/operator';
import { pressButton, selectRadio } from '../../../test/forms';
import { ReportsScreen } from './ReportsScreen';

test('charts each day’s revenue and orders', async () => {
  await renderScreen(ReportsScreen, { user: OPERATOR });
  expect(await screen.findByLabelText('10 January: Rp103,200')).toBeOnTheScreen();
  expect(screen.getByLabelText('11 January: 2')).toBeOnTheScreen();
});

test('shows a rate with its counts, and none without orders', async () => {
  await renderScreen(ReportsScreen, { user: OPERATOR });
  expect(await screen.findByLabelText('Accepted')).toHaveTextContent('Accepted80%4 of 5 orders');
  expect(screen.getByLabelText('Ready on time')).toHaveTextContent('Ready on time–No data yet');
});

test('one retry reloads both reports after both failed', async () => {
  const error = new FakeApiError(422, { message: 'Unavailable.' });
  fakeApi.failOnce('getReportSummary', error);
  fakeApi.failOnce('getReconciliation', error);
  await renderScreen(ReportsScreen, { user: OPERATOR });
  await pressButton('Try again');
  expect(await screen.findByLabelText('Accepted')).toBeOnTheScreen();
  expect(await screen.findByText('Every rupiah is accounted for')).toBeOnTheScreen();
});

test('requests the chosen period', async () => {
  await renderScreen(ReportsScreen, { user: OPERATOR });
  await selectRadio('30 days');
  await screen.findByLabelText('Accepted');
  expect(fakeApi.getRequests('getReportSummary').at(-1)?.query).toEqual({ dayCount: 30 });
});

test('names each record that does not reconcile', async () => {
  const discrepancy = {
    kind: 'wallet_balance',
    subjectId: 'user-1',
    label: 'Rina',
    expectedAmount: 20_000,
    actualAmount: 25_000,
  } as const;
  fakeApi.setHandler('getReconciliation', () =>
    buildReconciliation({ isBalanced: false, discrepancies: [discrepancy] }),
  );
  await renderScreen(ReportsScreen, { user: OPERATOR });
  expect(await screen.findByText('Balance · Rina')).toBeOnTheScreen();
  expect(screen.getByText('Expected Rp20,000, found Rp25,000')).toBeOnTheScreen();
});

test.each([
  ['kept', '\uFEFFa,b'],
  ['dropped', 'a,b'],
])('shares a file with one byte order mark when decoding %s it', async (_outcome, responseText) => {
  fakeApi.setHandler('exportTransactions', () => responseText);
  const shareTextFile = jest.fn();
  await renderScreen(ReportsScreen, { user: OPERATOR, adapters: { shareTextFile } });

  await pressButton('Export CSV');

  const expectedFile = {
    fileName: 'lipat-transactions-2027-01-10-2027-01-11.csv',
    mimeType: 'text/csv',
    text: '\uFEFFa,b',
  };
  await waitFor(() => expect(shareTextFile.mock.calls).toEqual([[expectedFile]]));
});
