import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { topUpBalance } from './support/money';
import { bookOrder } from './support/orders';

const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();

test('a cold start offline shows the cached orders, balance and profile', async ({
  signUp,
  signIn,
  openApp,
  server,
}) => {
  const customer = await signUp('customer', 'Dewi Lestari');
  const order = await bookOrder(customer, await signIn('partner'));
  await topUpBalance(customer, 50_000, server.url);
  const expectedTextByTab = Object.entries({ Orders: order.code, Profile: 'Dewi Lestari', Wallet: 'Rp50,000' });
  const page = await openApp(customer);
  for (const [name, text] of expectedTextByTab) {
    await page.getByRole('tab', { name }).click();
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await page.waitForFunction(() =>
    ['listOrders', 'getWallet'].every((name) => sessionStorage.getItem('lipat.queries')?.includes(`"${name}"`)),
  );

  // Airplane mode would also block the bundle, which a phone has installed, so only the API is blocked.
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();

  for (const [name, text] of expectedTextByTab) {
    await page.getByRole('tab', { name }).click();
    await expect(getVisibleText(page, text)).toBeVisible();
    await expect(page.getByRole('alert').filter({ hasText: 'You are offline.' })).toBeVisible();
  }
});

test('a notification created while offline appears once after reconnecting', async ({ signUp, signIn, openApp }) => {
  const [customer, partner] = [await signUp(), await signIn('partner')];
  const { id } = await bookOrder(customer, partner);
  const page = await openApp(customer, { path: 'notifications' });
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You are offline.')).toBeVisible();

  await partner.api.acceptOrder({ path: { id } });
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: /^Unread: Dago Bersih accepted your order/ })).toHaveCount(1);
});
