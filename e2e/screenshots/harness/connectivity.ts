import type { Page } from '@playwright/test';

/** Sets the network state, and waits until the app has observed it. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.context().setOffline(!isOnline);
  await page.waitForFunction((expected) => window.automation.isOnline() === expected, isOnline);
}
