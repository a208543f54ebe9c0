import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  buildUser,
  fakeApi,
  FakeApiError,
  fakeDevice,
  fakeSocket,
  returnToForeground,
  setOnline,
} from '../../../../test';
import { getOrderBodies, renderOrderForm, setBookingClock, submitOrderForm } from '../../../../test/bookingScreens';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { buildQuote } from '../../../../test/factories/partners';
import { buildFieldError, fillField, pressButton, selectRadio } from '../../../../test/forms';

const SLOT_MESSAGE = 'That pickup time is no longer available. Choose another one.';
const RAISED_QUOTE = buildQuote({ unitPrice: 9_000, subtotal: 36_000, total: 41_000 });

async function fillOrderForm() {
  await renderOrderForm();
  await pressButton('Increase weight');
  await pressButton(/Add a note/);
  await fillField('Note for the laundry', 'No softener');
}

beforeEach(setBookingClock);

test('a price that the server reports as changed is booked only after confirmation', async () => {
  const { getCurrentRoute } = await renderOrderForm();
  fakeApi.state.quote = RAISED_QUOTE;
  fakeApi.failOnce(
    'createOrder',
    new FakeApiError(409, { code: 'price_changed', message: 'Changed', currentTotal: 41_000 }),
  );

  await submitOrderForm();
  await pressButton('Book for Rp41,000');

  expect(getOrderBodies().map(({ expectedTotal }) => expectedTotal)).toEqual([33_000, 41_000]);
  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderConfirmation'));
});

test('a price that changes in a background refetch also needs confirmation', async () => {
  await renderOrderForm();
  fakeApi.state.quote = RAISED_QUOTE;
  await returnToForeground();
  await screen.findByText('4 kg × Rp9,000');

  await submitOrderForm();

  expect(screen.getByRole('button', { name: 'Book for Rp41,000' })).toBeOnTheScreen();
  expect(getOrderBodies()).toEqual([]);
});

test('an expired slot is reported beside the field, and the other values are kept', async () => {
  await fillOrderForm();
  fakeApi.state.slots[1]!.isAvailable = false;
  fakeApi.failOnce('createOrder', buildFieldError('slotStart', SLOT_MESSAGE));

  await submitOrderForm();
  expect(await screen.findByText(SLOT_MESSAGE)).toBeOnTheScreen();
  await selectRadio('11:00–12:00');
  expect(screen.queryByText(SLOT_MESSAGE)).toBeNull();
  await submitOrderForm();

  expect(getOrderBodies()[1]).toMatchObject({
    slotStart: '2027-01-11T11:00:00+07:00',
    estimatedKg: 5,
    notes: 'No softener',
  });
});

test('scrolls to an expired slot without animation under reduced motion', async () => {
  fakeDevice.isMotionReduced = true;
  await renderOrderForm();
  fakeApi.failOnce('createOrder', buildFieldError('slotStart', SLOT_MESSAGE));

  await submitOrderForm();

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
});

test('a slot that expires in the background is not replaced silently', async () => {
  await renderOrderForm();
  fakeApi.state.slots[1]!.isAvailable = false;

  await returnToForeground();

  expect(await screen.findByText(SLOT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeDisabled();
});

test('a shop that has closed is reported beside the field, and the other values are kept', async () => {
  await fillOrderForm();
  fakeApi.state.slots = fakeApi.state.slots.map((slot) => ({ ...slot, isAvailable: false }));
  fakeApi.failOnce('createOrder', new FakeApiError(409, { message: 'Closed', fields: { slotStart: 'Closed' } }));

  await submitOrderForm();

  expect(await screen.findByText('This laundry is not taking orders right now.')).toBeOnTheScreen();
  expect(screen.getByText('5 kg')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('No softener')).toBeOnTheScreen();
});

test('a retry after a timeout repeats the idempotency key', async () => {
  await renderOrderForm();
  fakeApi.failOnce('createOrder', 'timeout');

  await submitOrderForm();
  await submitOrderForm();

  const keys = fakeApi.getRequests('createOrder').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(fakeDevice.toastMessages).toHaveLength(1);
});

test('an address out of range is reported beside the address', async () => {
  const message = 'This laundry is more than 10 km from that address. Choose a closer one.';
  fakeApi.failOnce('quoteOrder', buildFieldError('addressId', message));
  await renderOrderForm();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeDisabled();
});

test('a repeat order of a withdrawn service asks for another one', async () => {
  fakeApi.state.orders = [buildOrderInStatus('completed', { serviceId: 'service-9' })];
  await renderOrderForm({ sourceOrderId: 'order-1' });

  expect(screen.getByText('This service is no longer offered. Choose another one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeDisabled();
});

test('a failed quote can be retried', async () => {
  fakeApi.failOnce('quoteOrder', 'timeout');
  await renderOrderForm();

  await pressButton('Try again');

  expect(await screen.findByText('4 kg × Rp7,000')).toBeOnTheScreen();
});

test('a missing phone number is saved before the order is sent', async () => {
  fakeApi.state.user = buildUser({ phone: null });
  const { getCurrentRoute } = await renderOrderForm();

  await submitOrderForm();
  expect(getOrderBodies()).toEqual([]);
  await fillField('Phone number', '0812-3456-7890');
  await pressButton('Save and book');

  expect(fakeApi.getRequests('updateMe')[0]?.body).toEqual({ phone: '0812-3456-7890' });
  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderConfirmation'));
});

test('a refused phone number is explained beside its field', async () => {
  fakeApi.state.user = buildUser({ phone: null });
  fakeApi.failOnce('updateMe', buildFieldError('phone', 'Check the number.'));
  await renderOrderForm();

  await submitOrderForm();
  await fillField('Phone number', '+621');
  await pressButton('Save and book');

  expect(await screen.findByText('Check the number.')).toBeOnTheScreen();
  expect(getOrderBodies()).toEqual([]);
});

test('a balance shortfall offers a top-up of that amount', async () => {
  fakeApi.state.quote = buildQuote({ balanceShortfall: 13_000 });
  const { getCurrentRoute } = await renderOrderForm();

  await pressButton('Top up to book');

  expect(getCurrentRoute()).toEqual({ name: 'TopUp', params: { amount: 13_000 } });
});

test('booking becomes available when a top-up covers the shortfall', async () => {
  fakeApi.state.quote = buildQuote({ balanceShortfall: 13_000 });
  await renderOrderForm();
  await screen.findByText(/Rp13,000 short/);

  fakeApi.state.quote = buildQuote();
  await fakeSocket.emitFromServer('resource:changed', { resource: 'wallet' });

  expect(await screen.findByRole('button', { name: 'Book pickup' })).toBeEnabled();
});

test('booking is disabled offline, with the reason', async () => {
  await renderOrderForm();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeDisabled();
  expect(screen.getByText('Available when you are back online')).toBeOnTheScreen();
});
