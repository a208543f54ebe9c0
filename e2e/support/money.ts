import type { Account } from './accounts';

/** Submits `status` on the dev gateway's checkout page. */
export async function completeCheckout(
  checkoutUrl: string | null | undefined,
  apiUrl: string,
  status: 'succeeded' | 'failed' = 'succeeded',
): Promise<void> {
  if (!checkoutUrl) throw new Error('The pending charge has no checkoutUrl');
  const body = new URLSearchParams({ status });
  const response = await fetch(new URL(checkoutUrl, apiUrl), { method: 'POST', body });
  if (!response.ok) throw new Error(`POST ${checkoutUrl} returned ${response.status}`);
}

export async function payOrder(customer: Account, orderId: string, apiUrl: string): Promise<void> {
  const { payment } = await customer.api.payOrder({ path: { id: orderId }, body: { walletAmount: 0 } });
  await completeCheckout(payment.checkoutUrl, apiUrl);
}

export async function topUpBalance(customer: Account, amount: number, apiUrl: string): Promise<void> {
  const topup = await customer.api.createTopup({ body: { amount, method: 'external' } });
  await completeCheckout(topup.checkoutUrl, apiUrl);
}
