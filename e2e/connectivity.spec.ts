import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getOfflineBanner = (page: Page) => page.getByRole('alert').filter({ hasText: 'offline' });
const getSavedAddress = (page: Page) => page.getByText('Jl. Buah Batu No. 120').filter({ visible: true });

test('the offline banner follows airplane mode', async ({ signIn, openApp }) => {
  const page = await openApp(await signIn('customer'), { path: 'addresses' });
  await expect(getSavedAddress(page)).toBeVisible();

  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();

  await page.context().setOffline(false);
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a restart with the API unreachable shows cached data and recovers by itself', async ({
  signIn,
  openApp,
  server,
}) => {
  const page = await openApp(await signIn('customer'), { path: 'addresses' });
  await page.waitForFunction(() => sessionStorage.getItem('lipat.queries')?.includes('listAddresses'));

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getSavedAddress(page)).toBeVisible();

  await page.unroute(`${server.url}/**`);
  await expect(getOfflineBanner(page)).toBeHidden();
});
