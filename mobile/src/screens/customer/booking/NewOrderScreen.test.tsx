import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { fakeApi } from '../../../../test';
import { getOrderBodies, renderOrderForm, setBookingClock, submitOrderForm } from '../../../../test/bookingScreens';
import { buildAddress } from '../../../../test/factories/address';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { buildQuote } from '../../../../test/factories/partners';
import { fillField, pressButton, selectRadio } from '../../../../test/forms';
import { useActiveAddressStore } from '../../../store/activeAddress';

const getLastQuoteBody = () => fakeApi.getRequests('quoteOrder').at(-1)?.body;

async function selectDate(date: string) {
  await pressButton('Choose a date');
  fireEvent.changeText(screen.getByDisplayValue('2027-01-11'), date);
  if (Platform.OS === 'ios') await pressButton('Done');
}

beforeEach(setBookingClock);

test('books 4 kg in the first available slot with one press', async () => {
  const { getCurrentRoute } = await renderOrderForm();

  await submitOrderForm();

  expect(getOrderBodies()).toEqual([
    {
      serviceId: 'service-1',
      addressId: 'address-1',
      slotStart: '2027-01-11T10:00:00+07:00',
      estimatedKg: 4,
      insured: false,
      notes: null,
      expectedTotal: 33_000,
    },
  ]);
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'OrderConfirmation', params: { orderId: 'order-1' } }));
});

test('the estimate follows 2 kg, then 5 kg, then insurance', async () => {
  await renderOrderForm({ estimatedKg: 3 });

  fakeApi.state.quote = buildQuote({ billableQuantity: 3, subtotal: 21_000, total: 26_000 });
  await pressButton('Decrease weight');
  expect((await screen.findAllByText('Rp26,000'))[0]).toBeOnTheScreen();
  expect(getLastQuoteBody()).toMatchObject({ estimatedKg: 2, insured: false });

  fakeApi.state.quote = buildQuote({ billableQuantity: 5, subtotal: 35_000, total: 40_000 });
  for (let pressCount = 0; pressCount < 3; pressCount++) await pressButton('Increase weight');
  expect((await screen.findAllByText('Rp40,000'))[0]).toBeOnTheScreen();
  expect(getLastQuoteBody()).toMatchObject({ estimatedKg: 5, insured: false });

  fakeApi.state.quote = { ...fakeApi.state.quote, insured: true, insuranceFee: 2_000, total: 42_000 };
  await userEvent.press(screen.getByRole('switch'));
  await submitOrderForm();
  expect(getOrderBodies()).toMatchObject([{ estimatedKg: 5, insured: true, expectedTotal: 42_000 }]);
});

test('names the insurance fee and limit before it is switched on', async () => {
  await renderOrderForm();

  expect(screen.getByRole('switch', { name: 'Insure this order · Rp2,000' })).not.toBeChecked();
  expect(screen.getByText('Loss or damage, up to Rp280,000')).toBeOnTheScreen();
});

test('cannot be submitted with the quote of previous values', async () => {
  await renderOrderForm();
  fakeApi.setHandler('quoteOrder', () => new Promise<never>(() => {}));

  await pressButton('Increase weight');

  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeDisabled();
});

test('an address switched before submitting is booked with its own fee', async () => {
  fakeApi.state.addresses.push(buildAddress({ id: 'address-2' }));
  await renderOrderForm();

  fakeApi.state.quote = buildQuote({ distanceKm: 5, deliveryFee: 9_000, total: 37_000 });
  await act(async () => useActiveAddressStore.getState().selectAddress('address-2'));
  expect(await screen.findByText('Rp9,000')).toBeOnTheScreen();
  await submitOrderForm();

  expect(getOrderBodies()).toMatchObject([{ addressId: 'address-2', expectedTotal: 37_000 }]);
});

test('a per-item service is quoted by count, without a weight', async () => {
  await renderOrderForm();

  await pressButton('Change service');
  await selectRadio(/Shoes/);
  await pressButton('Increase number of items');

  expect(getLastQuoteBody()).toEqual({
    serviceId: 'service-2',
    addressId: 'address-1',
    estimatedItemCount: 2,
    insured: false,
  });
});

test('another day keeps the selected time', async () => {
  await renderOrderForm();

  await selectRadio(/Tomorrow/);
  await submitOrderForm();

  expect(getOrderBodies()[0]?.slotStart).toBe('2027-01-12T10:00:00+07:00');
});

test('a date from the picker becomes a day chip with its first slot selected', async () => {
  await renderOrderForm();

  await selectDate('2027-01-15');

  expect(screen.getByRole('radio', { name: /15 Jan/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: '13:00–14:00' })).toBeChecked();
});

test('a date on which the shop is closed is explained and not selected', async () => {
  await renderOrderForm();

  await selectDate('2027-01-14');

  expect(screen.getByText('This laundry has no pickup on that date. Choose another day.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Today/ })).toBeChecked();
});

test('outside opening hours, warns and still allows booking', async () => {
  fakeApi.state.partner.openingStatus = { isWithinHours: false, changesAt: '2027-01-11T10:00:00+07:00' };
  await renderOrderForm();

  expect(screen.getByText(/^Dago Bersih is closed now and may not answer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book pickup' })).toBeEnabled();
});

test('a repeat order takes the address, measured weight, insurance and note of its source', async () => {
  const details = { addressId: 'address-2', insured: true, notes: 'No softener' };
  fakeApi.state.addresses.push(buildAddress({ id: 'address-2' }));
  fakeApi.state.orders = [buildOrderInStatus('completed', { ...details, weightKg: 6.3 })];
  await renderOrderForm({ sourceOrderId: 'order-1' });

  await submitOrderForm();

  expect(getOrderBodies()).toMatchObject([{ ...details, estimatedKg: 6, slotStart: '2027-01-11T10:00:00+07:00' }]);
});

test('a declined order passes on its slot while that is available', async () => {
  fakeApi.state.orders = [buildOrderInStatus('declined', { slotStart: '2027-01-11T04:00:00Z' })];
  await renderOrderForm({ sourceOrderId: 'order-1' });

  expect(screen.getByRole('radio', { name: '11:00–12:00' })).toBeChecked();
});

test('asks before discarding a typed note', async () => {
  const { getCurrentRoute } = await renderOrderForm();
  await pressButton(/Add a note/);
  await fillField('Note for the laundry', 'No softener');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Subject');
});

test('a balance shortfall offers no top-up while the shop has no available slot', async () => {
  fakeApi.state.quote = buildQuote({ balanceShortfall: 13_000 });
  fakeApi.state.slots = [];
  await renderOrderForm();
  await screen.findByText(/Rp13,000 short/);

  expect(await screen.findByText('No pickup time available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Top up to book' })).not.toBeOnTheScreen();
});
