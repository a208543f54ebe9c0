import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { bookAcceptedOrder, bookOrder } from './support/orders';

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

const SOUND_CASES = [
  { notifSound: 'silent', expectedFileNames: [] },
  { notifSound: 'chime', expectedFileNames: ['chime.wav'] },
] as const;

for (const { notifSound, expectedFileNames } of SOUND_CASES) {
  test(`with the sound set to ${notifSound}, a notification is listed and plays ${expectedFileNames[0] ?? 'nothing'}`, async ({
    signUp,
    signIn,
    openApp,
  }) => {
    const [customer, partner] = [await signUp(), await signIn('partner')];
    const { id } = await bookOrder(customer, partner);
    await customer.api.updateMe({ body: { notifSound } });
    const page = await openApp(customer, { path: 'notifications' });
    await expect(page.getByText('No notifications yet')).toBeVisible();
    await page.waitForLoadState('networkidle');
    const playedFileNames = await recordSounds(page);

    await partner.api.acceptOrder({ path: { id } });

    await expect(page.getByRole('button', { name: /^Unread: Dago Bersih accepted your order/ })).toBeVisible();
    await expect(page.getByText('Dago Bersih accepted your order'), 'one row and one toast').toHaveCount(2);
    expect(await playedFileNames.jsonValue()).toEqual(expectedFileNames);
  });
}

test('the bell leads to a notification that opens its order and becomes read', async ({ signUp, signIn, openApp }) => {
  const [customer, partner] = [await signUp(), await signIn('partner')];
  const order = await bookAcceptedOrder(customer, partner);
  const page = await openApp(customer);

  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();
  await page.getByRole('button', { name: /^Unread: Dago Bersih accepted your order/ }).click();

  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect.poll(() => customer.api.countUnreadNotifications()).toEqual({ unreadCount: 0 });
});
