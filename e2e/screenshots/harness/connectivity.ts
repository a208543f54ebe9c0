import type { Page } from '@playwright/test';

/** Sets the network state, and waits until the app has observed it. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.context().setOffline(!isOnline);
  await page.waitForFunction(
    (expected) => {
      if (window.automation.isOnline() === expected) return true;
      // NetInfo listens for this event, which Chromium's headless shell does not emit.
      (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(new Event('change'));
      return false;
    },
    isOnline,
    { polling: 200 },
  );
}
