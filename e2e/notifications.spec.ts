import type { Page } from '@playwright/test';

import type { Account } from './support/accounts';
import { expect, test } from './support/orders';

/** Returns a handle to the file names that the page plays from now on. */
function recordSounds(page: Page) {
  return page.evaluateHandle(() => {
    const fileNames: (string | undefined)[] = [];
    HTMLMediaElement.prototype.play = async function () {
      fileNames.push(/\w+\.wav/.exec(decodeURIComponent(this.src))?.[0]);
    };
    return fileNames;
  });
}

/** The app refetches on the resulting event if its socket is connected, and otherwise as soon as it connects. */
async function waitForSocket(page: Page, account: Account): Promise<void> {
  await Promise.all([page.waitForRequest('**/notifications/unread'), account.api.markAllNotificationsRead()]);
}

const SOUND_CASES = [
  { notifSound: 'silent', expectedFileNames: [] },
  { notifSound: 'chime', expectedFileNames: ['chime.wav'] },
] as const;

for (const { notifSound, expectedFileNames } of SOUND_CASES) {
  test(`with the sound set to ${notifSound}, a notification is listed and plays ${expectedFileNames[0] ?? 'nothing'}`, async ({
    orders,
    openApp,
  }) => {
    const { customer, partner, order } = await orders.arrangeOrder('requested');
    await customer.api.updateMe({ body: { notifSound } });
    const page = await openApp(customer, { path: 'notifications' });
    await expect(page.getByText('No notifications yet')).toBeVisible();
    await waitForSocket(page, customer);
    const playedFileNames = await recordSounds(page);

    await partner.api.acceptOrder({ path: { id: order.id } });

    await expect(page.getByRole('button', { name: /^Unread: Dago Bersih accepted your order/ })).toBeVisible();
    expect(await playedFileNames.jsonValue()).toEqual(expectedFileNames);
  });
}

test('the bell leads to a notification that opens its order and becomes read', async ({ orders, openApp }) => {
  const { customer, order } = await orders.arrangeOrder('accepted');
  const page = await openApp(customer);

  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();
  await page.getByRole('button', { name: /^Unread: Dago Bersih accepted your order/ }).click();

  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect.poll(() => customer.api.countUnreadNotifications()).toEqual({ unreadCount: 0 });
});
