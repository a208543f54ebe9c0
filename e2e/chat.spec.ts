import type { Page } from '@playwright/test';

import { expect, test } from './support/orders';
import { chooseGalleryPhoto } from './support/photos';

const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const getRetryButtons = (page: Page) => page.getByRole('button', { name: 'failed – retry' });

async function sendMessage(page: Page, body: string): Promise<void> {
  await getMessageField(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a message sent in airplane mode shows "failed – retry" and sends after reconnecting', async ({
  orders,
  openApp,
}) => {
  const { customer, partner, order } = await orders.arrangeOrder('accepted');
  const page = await openApp(customer, { path: `orders/${order.id}/chat/${partner.user.id}` });
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.context().setOffline(true);
  await sendMessage(page, 'Please use no softener');
  await expect(getRetryButtons(page)).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(getRetryButtons(page)).toBeHidden();
  const { items } = await partner.api.listMessages({ path: { id: order.id } });
  expect(items.map(({ body }) => body)).toEqual(['Please use no softener']);
});

test('queued messages survive a restart and send in order from another screen', async ({ orders, openApp }) => {
  const { customer, partner, order } = await orders.arrangeOrder('accepted');
  const page = await openApp(customer, { path: `orders/${order.id}/chat/${partner.user.id}` });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  for (const body of ['1', '2', '3']) await sendMessage(page, body);
  await expect(getRetryButtons(page)).toHaveCount(3);

  // With /health blocked, the app stays offline while its bundle loads again.
  await page.route('**/health', (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto('/notifications');
  await page.unroute('**/health');

  const listBodies = async () =>
    (await partner.api.listMessages({ path: { id: order.id } })).items.map(({ body }) => body);
  await expect.poll(listBodies).toEqual(['3', '2', '1']);
});

test('a customer and a partner exchange a photo and a reply live', async ({ orders, openApp }) => {
  const { customer, partner, order } = await orders.arrangeOrder('accepted');
  const partnerPage = await openApp(partner, { path: `orders/${order.id}/chat/${customer.user.id}` });
  const customerPage = await openApp(customer, { path: `orders/${order.id}/chat/${partner.user.id}` });
  await expect(partnerPage.getByText('No messages yet')).toBeVisible();

  await customerPage.getByRole('button', { name: 'Add a photo' }).click();
  await chooseGalleryPhoto(customerPage);
  await expect(customerPage.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
  await sendMessage(customerPage, 'Can you remove this stain?');
  await expect(partnerPage.getByText('Can you remove this stain?')).toBeVisible();
  await sendMessage(partnerPage, 'Yes, we can');

  await expect(partnerPage.getByRole('img', { name: 'Read' })).toBeVisible();
  expect(await customerPage.getByText('Yes, we can').count(), 'one bubble and no toast').toBe(1);
  await expect(customerPage.getByRole('img', { name: 'Read' })).toBeVisible();
  await expect(partnerPage.getByRole('button', { name: 'View photo' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('an open screen follows the chat from not open yet to read-only', async ({ orders, openApp, server }) => {
  const { customer, partner, order } = await orders.arrangeOrder('requested');
  const page = await openApp(customer, { path: `orders/${order.id}/chat/${partner.user.id}` });
  await expect(page.getByText('Chat is not open yet')).toBeVisible();

  await partner.api.acceptOrder({ path: { id: order.id } });
  await sendMessage(page, 'Sorry, I have to cancel');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await customer.api.cancelOrder({ path: { id: order.id }, body: {} });
  await server.advanceClock(72 * 60 * 60);

  await expect(page.getByText('This chat is read-only')).toBeVisible();
  await expect(getMessageField(page)).toBeHidden();
});
