import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeApi, FakeApiError, fakeSocket, renderScreen, setOnline } from '../../../test';
import { createDeferred } from '../../../test/createDeferred';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton } from '../../../test/forms';
import type { OrderResponse, PaymentResponse } from '../../services/api/generated';
import { PaymentScreen } from './PaymentScreen';

const ATTEMPT = { walletAmount: 20_000, externalAmount: 14_400, externalRef: 'charge-1' };

function arrangeOrder(payment: PaymentResponse = { state: 'unpaid' }, overrides: Partial<OrderResponse> = {}): void {
  fakeApi.state.orders = [buildOrderInStatus('picked_up', { allowedActions: ['pay'], payment, ...overrides })];
}

const renderPayment = () => renderScreen(PaymentScreen, { params: { orderId: 'order-1' } });
const enterAmount = async (text: string) => userEvent.paste(await screen.findByLabelText('Balance to use'), text);

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
  arrangeOrder();
});

test('applies the whole balance at first', async () => {
  await renderPayment();
  expect(await screen.findByText('Balance Rp20,000')).toBeOnTheScreen();
  expect(screen.getByText('To pay Rp14,400')).toBeOnTheScreen();
});

test('updates the split as an amount is typed', async () => {
  await renderPayment();
  await enterAmount('5.000');
  expect(screen.getByText('To pay Rp29,400')).toBeOnTheScreen();
});

test('blocks an amount over the balance', async () => {
  await renderPayment();
  await enterAmount('20001');
  expect(screen.getByText('You can use up to Rp20,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});

test('sends the split with the displayed total and opens the checkout', async () => {
  await renderPayment();
  await pressButton('Pay now');
  expect(await screen.findByText('Waiting for your payment')).toBeOnTheScreen();
  expect(fakeApi.getRequests('payOrder')[0]?.body).toEqual({ walletAmount: 20_000, expectedTotal: 34_400 });
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://api.test/checkout/charge-1']]);
});

test('shows the processing state until the server answers', async () => {
  const response = createDeferred<OrderResponse>();
  fakeApi.setHandler('payOrder', () => response.promise);
  await renderPayment();
  await pressButton('Pay now');
  expect(await screen.findByText('Processing your payment')).toBeOnTheScreen();

  const paidOrder = buildOrderInStatus('at_partner');
  fakeApi.state.orders = [paidOrder];
  response.resolve(paidOrder);
  expect(await screen.findByText('Paid, thank you')).toBeOnTheScreen();
});

test('retries a timeout with the same idempotency key', async () => {
  fakeApi.failOnce('payOrder', 'timeout');
  await renderPayment();
  await pressButton('Pay now');
  await screen.findByText(/too long|longer/i);
  await pressButton('Pay now');
  await screen.findByText('Waiting for your payment');
  const keys = fakeApi.getRequests('payOrder').map(({ headers }) => headers?.['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('shows the new total after a reweigh', async () => {
  fakeApi.failOnce('payOrder', new FakeApiError(409, { code: 'price_changed', message: 'The total is now Rp40,000.' }));
  await renderPayment();
  await screen.findByText('To pay Rp14,400');
  arrangeOrder({ state: 'unpaid' }, { total: 40_000 });
  await pressButton('Pay now');
  expect(await screen.findByText('To pay Rp20,000')).toBeOnTheScreen();
  expect(screen.getByText('The total is now Rp40,000.')).toBeOnTheScreen();
});

test('resumes a pending payment and follows it to paid', async () => {
  arrangeOrder({ ...ATTEMPT, state: 'pending' });
  await renderPayment();
  await screen.findByText('Checking your payment');
  arrangeOrder({ ...ATTEMPT, state: 'paid' });
  await fakeSocket.emitFromServer('order:status', { orderId: 'order-1', status: 'picked_up' });
  expect(await screen.findByText('Paid, thank you')).toBeOnTheScreen();
});

test('abandoning a pending payment returns to the form', async () => {
  arrangeOrder({ ...ATTEMPT, state: 'pending' });
  await renderPayment();
  await pressButton('Pay another way');
  await pressButton('Yes, cancel');
  expect(await screen.findByRole('button', { name: 'Pay now' })).toBeEnabled();
});

test('a failed payment reports the returned balance and offers another attempt', async () => {
  arrangeOrder({ ...ATTEMPT, state: 'failed', failureReason: 'declined' });
  await renderPayment();
  expect(await screen.findByText('Rp20,000 is back in your balance.')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Pay now' })).toBeEnabled();
});

test('disables paying while offline', async () => {
  await renderPayment();
  await screen.findByText('To pay Rp14,400');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});

describe('without a gateway', () => {
  beforeEach(() => void (fakeApi.state.config.hasPaymentGateway = false));

  test('offers a top-up of the shortfall', async () => {
    const { getCurrentRoute } = await renderPayment();
    await pressButton('Top up');
    expect(getCurrentRoute()).toEqual({ name: 'TopUp', params: { amount: 14_400 } });
  });

  test('pays the total from a sufficient balance', async () => {
    fakeApi.state.wallet.balance = 50_000;
    await renderPayment();
    await pressButton('Pay now');
    expect(await screen.findByText('Paid, thank you')).toBeOnTheScreen();
    expect(fakeApi.getRequests('payOrder')[0]?.body.walletAmount).toBe(34_400);
  });
});
