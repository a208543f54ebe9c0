import type { Page } from '@playwright/test';

import type { Account } from './support/accounts';
import { answerCheckout } from './support/checkout';
import { expectHeading, pressButtons } from './support/controls';
import { acceptOffer, submitWeighing } from './support/courier';
import { scrollToRow } from './support/lists';
import { topUpBalance } from './support/money';
import { expect, test } from './support/orders';

async function submitSignInForm(page: Page, { identifier, password }: Account): Promise<Page> {
  await pressButtons(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(identifier);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await pressButtons(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  return page;
}

test('an order goes from booking to rating, live in three browsers', async ({ orders, signIn, openApp, server }) => {
  test.slow();
  const [customer, partner, courier] = await Promise.all([
    orders.createCustomer(),
    signIn('partner'),
    orders.createCourier(),
  ]);
  await topUpBalance(customer, 20_000, server.url);
  const customerPage = await submitSignInForm(await openApp(null), customer);
  const partnerPage = await submitSignInForm(await openApp(null), partner);
  const courierPage = await submitSignInForm(await openApp(null), courier);

  const { id, code } = await test.step('the customer books', async () => {
    await pressButtons(customerPage, 'Wash & fold', /Dago Bersih.*Rp33,000/, 'Book pickup', 'Track order');
    await expectHeading(customerPage, 'Waiting for an answer');
    return (await customer.api.listOrders()).items[0]!;
  });

  async function pressBoardButton(column: string, button: RegExp) {
    await partnerPage.getByRole('radio', { name: column }).click();
    const card = partnerPage.getByRole('group', { name: column }).getByRole('group', { name: code });
    await scrollToRow(card);
    await pressButtons(card, button);
  }

  await test.step('the partner accepts', async () => {
    await scrollToRow(partnerPage.getByRole('group', { name: code }));
    await pressButtons(partnerPage, `Accept ${code}`);
    await expectHeading(customerPage, 'Finding your courier');
    await partnerPage.getByRole('tab', { name: 'Board' }).click();
  });

  await test.step('the courier accepts the pickup and weighs the bag', async () => {
    await acceptOffer(courierPage, id);
    await expectHeading(customerPage, 'Your pickup is set');
    await pressButtons(courierPage, 'I have arrived', 'Weigh and pick up');
    await expectHeading(customerPage, 'Your courier is here');
    await submitWeighing(courierPage, '4,2');
    await expectHeading(courierPage, 'Stay until it is paid');
  });

  await test.step('the customer pays from the balance and on the checkout page', async () => {
    await pressButtons(customerPage, 'Pay Rp34,400');
    await answerCheckout(customerPage, 'Pay now', 'Pay');
    await expectHeading(customerPage, 'Paid, thank you');
    await pressButtons(customerPage, 'Back to order');
    await expectHeading(courierPage, 'Take it to Dago Bersih');
  });

  await test.step('the courier hands the bag to the partner', async () => {
    await pressButtons(courierPage, 'Drop off the bag', 'Yes, handed over', 'Find the next job');
    await expectHeading(customerPage, 'At the laundry');
  });

  await test.step('the partner washes', async () => {
    await pressBoardButton('Received', /Start washing/);
    await expectHeading(customerPage, 'Being washed');
    await pressBoardButton('Washing', /Mark ready/);
    await expectHeading(customerPage, 'Clean and ready');
  });

  await test.step('the courier returns the bag against the delivery code', async () => {
    await acceptOffer(courierPage, id);
    await pressButtons(courierPage, 'Collect the bag', 'Yes, I have the bag');
    await expectHeading(customerPage, 'On its way back');
    await pressButtons(courierPage, 'I have arrived', 'Deliver the bag');
    const deliveryCode = await customerPage.getByRole('img', { name: /^Delivery code/ }).innerText();
    await courierPage.getByRole('textbox', { name: 'Four-digit code' }).fill(deliveryCode);
    await pressButtons(courierPage, 'Confirm delivery');
    await expectHeading(courierPage, 'Delivery done');
  });

  await test.step('the customer rates', async () => {
    await pressButtons(customerPage, 'Rate this order');
    await customerPage.getByRole('radio', { name: '4 stars' }).click();
    await pressButtons(customerPage, 'Send rating');
    await expect(partnerPage.getByText('New review: 4 out of 5')).toBeVisible();
  });

  expect(await customer.api.getOrder({ path: { id } })).toMatchObject({
    status: 'delivered',
    reviewStars: 4,
    payment: { state: 'paid', walletAmount: 20_000, externalAmount: 14_400 },
  });
});
