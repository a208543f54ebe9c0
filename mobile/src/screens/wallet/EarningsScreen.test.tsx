import { screen } from '@testing-library/react-native';

import { buildUser, fakeApi, FakeApiError, renderScreen, setOnline } from '../../../test';
import { buildEarnings, buildOrderTransaction } from '../../../test/factories/wallet';
import { pressButton, selectRadio } from '../../../test/forms';
import { EarningsScreen } from './EarningsScreen';

const week = buildEarnings({ total: 5_000, orderCount: 2, buckets: [{ startDate: '2027-01-11', amount: 5_000 }] });
const year = buildEarnings({
  period: 'year',
  startDate: '2027-01-01',
  buckets: [{ startDate: '2027-01-01', amount: 90_000 }],
});

const renderEarnings = () => renderScreen(EarningsScreen, { user: buildUser({ role: 'courier' }) });

beforeEach(() => {
  fakeApi.state.transactions = [buildOrderTransaction({ type: 'earning' })];
  fakeApi.setHandler('getEarnings', ({ query }) => (query?.period === 'year' ? year : week));
});

test('charts the last 7 days at first', async () => {
  await renderEarnings();
  expect(await screen.findByText('5–11 January · 2 orders')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday: Rp5,000')).toBeOnTheScreen();
});

test('shows one error when both the chart and the list fail', async () => {
  fakeApi.failOnce('getEarnings', new FakeApiError(422, { message: 'No chart.' }));
  fakeApi.failOnce('listTransactions', new FakeApiError(422, { message: 'No list.' }));
  await renderEarnings();
  expect(await screen.findByText('No list.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

test('charts a year by month', async () => {
  await renderEarnings();
  await selectRadio('This year');
  expect(await screen.findByLabelText('January: Rp90,000')).toBeOnTheScreen();
});

test('lists an earning with its service and weight', async () => {
  fakeApi.state.transactions = [buildOrderTransaction({ type: 'earning', amount: 2_500, signedAmount: 2_500 })];
  await renderEarnings();
  expect(await screen.findByText('Wash & fold · 4.2 kg')).toBeOnTheScreen();
  expect(screen.getByText('+Rp2,500')).toBeOnTheScreen();
});

test.each([
  [true, 'Wash & fold express · 4.2 kg'],
  // A cached row can lack the field.
  [undefined, 'Wash & fold · 4.2 kg'],
])('names the service of an earning whose isExpress is %s', async (isExpress, expectedText) => {
  const earning = buildOrderTransaction({ type: 'earning' });
  Object.assign(earning.order!, { isExpress });
  fakeApi.state.transactions = [earning];
  await renderEarnings();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("lists a courier's earning with its leg", async () => {
  fakeApi.state.transactions = [buildOrderTransaction({ type: 'earning', leg: 'return' })];
  await renderEarnings();
  expect(await screen.findByText('Return · Dago Bersih')).toBeOnTheScreen();
});

test('shows the time of each earning of one order', async () => {
  fakeApi.state.transactions = [
    buildOrderTransaction({ id: 'return', type: 'earning', createdAt: '2025-01-06T09:15:00Z' }),
    buildOrderTransaction({ id: 'pickup', type: 'earning', createdAt: '2025-01-06T02:41:00Z' }),
  ];
  await renderEarnings();
  expect(await screen.findByText('16:15')).toBeOnTheScreen();
  expect(screen.getByText('09:41')).toBeOnTheScreen();
});

test('omits the chart when there are no transactions', async () => {
  fakeApi.state.transactions = [];
  await renderEarnings();
  await screen.findByText('No earnings yet');
  expect(screen.queryByText('5–11 January · 2 orders')).toBeNull();
});

test.each([
  ['courier', 'Find jobs', 'Jobs'],
  ['partner', 'Go to Incoming', 'Incoming'],
] as const)('offers a %s without transactions "%s", which opens the %s tab', async (role, label, expectedTab) => {
  fakeApi.state.transactions = [];
  const { getCurrentRoute } = await renderScreen(EarningsScreen, { user: buildUser({ role }) });
  await pressButton(label);
  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: expectedTab } });
});

test('leads to a withdrawal', async () => {
  const { getCurrentRoute } = await renderEarnings();
  await pressButton('Withdraw');
  expect(getCurrentRoute().name).toBe('Withdraw');
});

test('disables the withdrawal while offline, with the reason', async () => {
  await renderEarnings();
  await screen.findByRole('button', { name: 'Withdraw' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  expect(screen.getByText('Reconnect to withdraw.')).toBeOnTheScreen();
});
