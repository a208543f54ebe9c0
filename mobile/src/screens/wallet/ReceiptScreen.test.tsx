import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeDevice, renderScreen } from '../../../test';
import { buildOrderInStatus } from '../../../test/factories/orders';
import { pressButton } from '../../../test/forms';
import type { OrderResponse } from '../../services/api/generated';
import { ReceiptScreen } from './ReceiptScreen';

const paidOrder = buildOrderInStatus('washing');

function renderReceipt(order: OrderResponse) {
  fakeApi.state.orders = [order];
  return renderScreen(ReceiptScreen, { params: { orderId: order.id } });
}

async function shareReceipt(order: OrderResponse) {
  const { adapters } = await renderReceipt(order);
  await pressButton('Share receipt');
  await waitFor(() => expect(adapters.sharePdf).toHaveBeenCalledTimes(1));
  return jest.mocked(adapters.sharePdf).mock.lastCall?.[0];
}

test('shares a PDF with the price and the split', async () => {
  const document = await shareReceipt(paidOrder);
  expect(document?.fileName).toBe('Lipat-LP-4K7Q.pdf');
  expect(document?.html.match(/Rp[\d,]+/g)).toEqual([
    'Rp7,000',
    'Rp29,400',
    'Rp5,000',
    'Rp34,400',
    'Rp20,000',
    'Rp14,400',
  ]);
});

test('a refund is a negative amount on the screen and in the PDF', async () => {
  const document = await shareReceipt({ ...paidOrder, payment: { ...paidOrder.payment, refundedAmount: 12_000 } });
  expect(screen.getByText('−Rp12,000')).toBeOnTheScreen();
  expect(document?.html).toContain('<td>−Rp12,000</td>');
});

test('a shop name stays text in the PDF', async () => {
  const partner = { ...paidOrder.partner, name: '<img src=x onerror=alert(1)>' };
  const document = await shareReceipt({ ...paidOrder, partner });
  expect(document?.html).toContain('<td>&#60;img src=x onerror=alert(1)&#62;</td>');
});

test('reports a failed share', async () => {
  const { adapters } = await renderReceipt(paidOrder);
  jest.mocked(adapters.sharePdf).mockRejectedValue(new Error('Disk full'));
  await pressButton('Share receipt');
  await waitFor(() => expect(fakeDevice.toastMessages).toEqual(['We could not share the receipt. Please try again.']));
});

test('an unpaid order has no receipt', async () => {
  await renderReceipt(buildOrderInStatus('picked_up'));
  expect(await screen.findByText('No receipt yet')).toBeOnTheScreen();
});
