import type { Page } from '@playwright/test';

import { topUpBalance } from './support/money';
import { expect, test } from './support/orders';

const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();

type StoredQuery = { queryKey: [{ _id: string; query?: { status?: string[] } }] };

/** Runs in the page. Home's order lists, which filter by status, are stored before that of the Orders tab. */
function isCacheStored(): boolean {
  const queries: StoredQuery[] = JSON.parse(sessionStorage.getItem('lipat.queries') ?? '{}').clientState?.queries ?? [];
  return ['listOrders', 'getWallet'].every((name) =>
    queries.some(({ queryKey: [key] }) => key._id === name && !key.query?.status?.length),
  );
}

test('a cold start offline shows the cached orders, balance and profile', async ({ orders, openApp, server }) => {
  const { customer, order } = await orders.arrangeOrder('requested');
  await topUpBalance(customer, 50_000, server.url);
  const expectedTextByTab = Object.entries({ Orders: order.code, Profile: customer.user.name, Wallet: 'Rp50,000' });
  const page = await openApp(customer);
  for (const [name, text] of expectedTextByTab) {
    await page.getByRole('tab', { name }).click();
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await page.waitForFunction(isCacheStored);

  // Airplane mode would also block the bundle, which a phone has installed, so only the API is blocked.
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();

  for (const [name, text] of expectedTextByTab) {
    await page.getByRole('tab', { name }).click();
    await expect(getVisibleText(page, text)).toBeVisible();
    await expect(page.getByRole('alert').filter({ hasText: 'You are offline.' })).toBeVisible();
  }
});

test('a notification created while offline appears once after reconnecting', async ({ orders, openApp }) => {
  const { customer, partner, order } = await orders.arrangeOrder('requested');
  const page = await openApp(customer, { path: 'notifications' });
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You are offline.')).toBeVisible();

  await partner.api.acceptOrder({ path: { id: order.id } });
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: /^Unread: Dago Bersih accepted your order/ })).toHaveCount(1);
});
