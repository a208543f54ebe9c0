import { expect, test } from './support/orders';

test('a rating counts once and a second rating is blocked', async ({ orders, openApp }) => {
  const { order, customer } = await orders.arrangeOrder('delivered');
  const getRatingCount = async () => (await customer.api.getPartner({ path: { id: order.partnerId } })).ratingCount;
  const initialRatingCount = await getRatingCount();
  const page = await openApp(customer, { path: `orders/${order.id}` });

  await page.getByRole('button', { name: 'Rate this order' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill('Neatly folded');
  await page.getByRole('button', { name: 'Send rating' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Back with you' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rated 4.0 out of 5' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate this order' })).toBeHidden();
  await expect(customer.api.reviewOrder({ path: { id: order.id }, body: { stars: 5 } })).rejects.toThrow(
    'order_already_reviewed',
  );
  expect(await getRatingCount()).toBe(initialRatingCount + 1);
});

test('a customer cancels an accepted order and the partner receives the reason', async ({ orders, openApp }) => {
  const { order, customer, partner } = await orders.arrangeOrder('accepted');
  const page = await openApp(customer, { path: 'orders' });

  await page.getByRole('button', { name: order.code }).click();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('textbox', { name: 'Reason (optional)' }).fill('Out of town');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: order.code })).toContainText('Not charged');
  expect(await partner.api.getOrder({ path: { id: order.id } })).toMatchObject({
    status: 'cancelled',
    closeReason: 'customer_cancelled',
    closeNote: 'Out of town',
  });
});

test('the order detail follows every status change without a reload', async ({ orders, openApp }) => {
  const { order, customer, advanceTo } = await orders.arrangeOrder('requested');
  const page = await openApp(customer, { path: `orders/${order.id}` });

  for (const [stage, expectedTitle] of [
    ['requested', 'Waiting for an answer'],
    ['accepted', 'Finding your courier'],
    ['courier_assigned', 'Your pickup is set'],
    ['arrived', 'Your courier is here'],
    ['weighed', 'Time to pay'],
    ['paid', 'Off to be cleaned'],
    ['at_partner', 'At the laundry'],
    ['washing', 'Being washed'],
    ['ready', 'Clean and ready'],
    ['return_assigned', 'Coming back soon'],
    ['out_for_delivery', 'On its way back'],
    ['delivered', 'Back with you'],
    ['completed', 'All done'],
  ] as const) {
    await advanceTo(stage);
    await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
  }
});
