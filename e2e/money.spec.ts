import { answerCheckout } from './support/checkout';
import { topUpBalance } from './support/money';
import { expect, test } from './support/orders';
import { findQueueCard } from './support/queue';

test('a declined external payment returns the applied balance', async ({ orders, openApp, server }) => {
  const { order, customer } = await orders.arrangeOrder('weighed');
  await topUpBalance(customer, 20_000, server.url);
  const page = await openApp(customer, { path: `orders/${order.id}/pay` });
  await expect(page.getByText('Balance Rp20,000')).toBeVisible();
  await expect(page.getByText('To pay Rp14,400', { exact: true })).toBeVisible();

  await answerCheckout(page, 'Pay now', 'Decline');

  await expect(page.getByText('Rp20,000 is back in your balance.')).toBeVisible();
  expect(await customer.api.getWallet()).toEqual({ balance: 20_000, heldAmount: 0 });
});

test('a payment that is pending when the app starts can be finished', async ({ orders, openApp, server }) => {
  const { order, customer } = await orders.arrangeOrder('weighed');
  await topUpBalance(customer, 20_000, server.url);
  await customer.api.payOrder({ path: { id: order.id }, body: { walletAmount: 20_000 } });
  const page = await openApp(customer, { path: `orders/${order.id}/pay` });

  await answerCheckout(page, 'Open payment page', 'Pay');

  await expect(page.getByRole('heading', { name: 'Paid, thank you' })).toBeVisible();
  expect(await customer.api.getWallet()).toEqual({ balance: 0, heldAmount: 0 });
});

test('a bank top-up is pending until an operator approves it', async ({ signIn, orders, openApp }) => {
  const customer = await orders.createCustomer('Tari Anggraini');
  const page = await openApp(customer, { path: 'wallet' });
  await page.getByRole('button', { name: 'Top up', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('Rp50.000');
  await page.getByRole('radio', { name: 'BCA' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Pending', { exact: true }).filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  const operatorPage = await openApp(await signIn('operator'));
  const card = await findQueueCard(operatorPage, 'Top-ups', 'Bank top-up, Tari Anggraini');
  await card.getByRole('button', { name: 'Approve' }).click();
  await operatorPage.getByRole('button', { name: 'Approve top-up' }).click();

  await expect(page.getByText('Rp50,000 was added to your balance.')).toBeVisible();
  await expect(page.getByText('Rp50,000', { exact: true }).first()).toBeVisible();
});

test('a withdrawal holds the amount until it is transferred', async ({ signUp, openApp, server }) => {
  const customer = await signUp();
  await topUpBalance(customer, 20_000, server.url);
  const page = await openApp(customer, { path: 'wallet/withdraw' });
  await page.getByRole('button', { name: 'Withdraw all' }).click();
  await page.getByRole('radio', { name: 'BRI' }).click();
  await page.getByRole('textbox', { name: 'Account number' }).fill('0123-4567-8901-234');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Yes, withdraw' }).click();

  await expect(page.getByText('This is on hold until we make the transfer.')).toBeVisible();
  expect(await customer.api.getWallet()).toEqual({ balance: 0, heldAmount: 20_000 });
});
