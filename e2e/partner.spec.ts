import type { Page } from '@playwright/test';

import { expect, test } from './support/orders';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function signUpAsPartner(page: Page, name: string, phone: string): Promise<void> {
  await page.getByRole('radio', { name: 'I run a laundry' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(phone);
  await page.getByRole('textbox', { name: 'Password' }).fill('a-long-password');
  await pressButton(page, 'Create account');
}

async function completeChecklist(page: Page): Promise<void> {
  await pressButton(page, 'Pin your shop on the map');
  await page.getByRole('searchbox').fill('gedung sate');
  await page.getByRole('button', { name: /^Gedung Sate/ }).click();
  await pressButton(page, 'Confirm location');
  await pressButton(page, 'Save location');

  await pressButton(page, 'Set your opening hours');
  await page.getByRole('switch', { name: 'Monday' }).click();
  await pressButton(page, 'Copy to all days');
  await pressButton(page, 'Save hours');

  await pressButton(page, 'Add a service and its price');
  await page.getByLabel('Price per kg').fill('6.500');
  await page.getByLabel('Hours until ready').fill('48');
  await pressButton(page, 'Save service');
}

test('a new partner goes from sign-up to their first accepted order', async ({ openApp, signIn, orders }) => {
  const page = await openApp(null, { path: 'sign-up' });
  await signUpAsPartner(page, 'Laundry Kenanga', '0813-7700-4410');
  await pressButton(page, 'Set up your shop');
  await completeChecklist(page);
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  const operator = await signIn('operator');
  const [applicant] = (await operator.api.listPeople({ query: { query: '0813-7700-4410' } })).items;
  await operator.api.approveApplication({ path: { id: applicant!.id }, body: {} });
  await pressButton(page, 'Start taking orders');
  await expect(page.getByText('No new orders')).toBeVisible();

  const { api } = await orders.createCustomer();
  const [address] = (await api.listAddresses()).items;
  const offers = await api.listOffers({
    query: { lat: address!.lat, lng: address!.lng, kind: 'wash_fold', limit: 50 },
  });
  const offer = offers.items.find(({ partner }) => partner.name === 'Laundry Kenanga')!;
  const order = await api.createOrder({
    body: { serviceId: offer.id, addressId: address!.id, slotStart: offer.earliestSlotStart, estimatedKg: 4 },
  });
  await expect(page.getByRole('group', { name: order.code })).toContainText('Rp26,000');
  await pressButton(page, `Accept ${order.code}`);

  await expect(page.getByText('No new orders')).toBeVisible();
  expect((await api.getOrder({ path: { id: order.id } })).status).toBe('accepted');
});

test('dragging a card to the next column starts washing', async ({ openApp, orders }) => {
  const { order, partner } = await orders.arrangeOrder('at_partner');
  const page = await openApp(partner, { path: 'board' });
  const card = page.getByRole('group', { name: order.code });
  const { width } = (await card.boundingBox())!;

  await card.hover({ position: { x: width - 24, y: 36 } });
  await page.mouse.down();
  await page.mouse.move(page.viewportSize()!.width - 4, 400, { steps: 20 });
  await expect(page.getByText('Move to Washing')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('group', { name: 'Washing' }).getByRole('group', { name: order.code })).toBeVisible();
  expect((await partner.api.getOrder({ path: { id: order.id } })).status).toBe('washing');
});

test('a new order reaches the partner live and is declined after 15 minutes unanswered', async ({
  openApp,
  signIn,
  orders,
  server,
}) => {
  const partner = await signIn('partner');
  const partnerPage = await openApp(partner, { path: 'incoming' });
  await expect(partnerPage.getByRole('switch', { name: 'Open for orders' })).toBeChecked();

  const { order, customer } = await orders.arrangeOrder('requested', { partner });
  const card = partnerPage.getByRole('group', { name: order.code });
  await expect(card).toContainText(/1[45]:\d\d/, { timeout: 5_000 });
  await server.advanceClock(15 * 60);

  await expect(card).toBeHidden();
  expect((await customer.api.getOrder({ path: { id: order.id } })).status).toBe('declined');
  const customerPage = await openApp(customer, { path: 'notifications' });
  await expect(customerPage.getByText(/did not answer/)).toBeVisible();
});
