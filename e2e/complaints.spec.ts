import { expect, test } from './support/orders';
import { chooseGalleryPhoto, uploadSamplePhoto } from './support/photos';

const SECONDS_PER_DAY = 24 * 60 * 60;

test('a damage claim filed two days after delivery reaches the queue', async ({ orders, signIn, openApp, server }) => {
  const { order, customer } = await orders.arrangeOrder('delivered', { insured: true });
  await server.advanceClock(2 * SECONDS_PER_DAY);
  const operatorPage = await openApp(await signIn('operator'));
  await operatorPage.getByRole('radio', { name: /^Claims/ }).click();
  const page = await openApp(customer, { path: `orders/${order.id}` });

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByRole('switch', { name: /Insurance claim/ }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Two white shirts came back pink');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await chooseGalleryPhoto(page);
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Send claim' }).click();

  await expect(page.getByRole('heading', { name: 'We have received it' })).toBeVisible();
  const card = operatorPage.getByRole('group', { name: `Insurance claim, ${order.code}` });
  await expect(card).toContainText('1 photo · Two white shirts came back pink');
  await expect(card).toContainText('Rp294,000');
});

test('an approved claim is paid into the customer’s balance', async ({ orders, signIn, openApp }) => {
  const { order, customer } = await orders.arrangeOrder('delivered', { insured: true });
  const photoUrls = [await uploadSamplePhoto(customer)];
  const claim = await customer.api.createComplaint({
    body: { orderId: order.id, category: 'damage', description: 'A torn sleeve', photoUrls, isClaim: true },
  });
  const page = await openApp(customer, { path: `complaints/${claim.id}` });
  const operator = await signIn('operator');
  const operatorPage = await openApp(operator, { path: `cases/${claim.id}` });
  await expect(operatorPage.getByText('In review')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'We are looking into it' })).toBeVisible();

  await operatorPage.getByRole('button', { name: 'Approve' }).click();
  await operatorPage.getByRole('textbox', { name: 'Insurance payout' }).fill('150.000');
  await operatorPage.getByRole('textbox', { name: /^Note to/ }).fill('The price of a new shirt');
  await operatorPage.getByRole('button', { name: 'Approve claim' }).click();

  await expect(page.getByText('The price of a new shirt')).toBeVisible();
  await page.getByRole('button', { name: 'View wallet' }).click();
  await expect(page.getByText('Rp150,000', { exact: true }).filter({ visible: true })).toBeVisible();
  expect(await operator.api.getReconciliation()).toMatchObject({ difference: 0, isBalanced: true });
});

test('a partner’s problem report reaches the queue', async ({ orders, signIn, openApp }) => {
  const { order, partner } = await orders.arrangeOrder('at_partner');
  const page = await openApp(partner, { path: `orders/${order.id}` });

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'Loss' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('The bag is one piece short');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('heading', { name: 'We have received it' })).toBeVisible();
  const queue = await (await signIn('operator')).api.listQueue({ query: { kind: 'problem_report' } });
  expect(queue.items.at(-1)?.complaint).toMatchObject({ orderId: order.id, description: 'The bag is one piece short' });
});
