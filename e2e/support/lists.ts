import { expect, type Locator } from '@playwright/test';

const SCROLL_STEP = 500;
const MAX_SCROLL_STEP_COUNT = 30;

/** Runs in the page. The timeout covers a page that never becomes idle. */
function waitForRender(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })));
}

/** Scrolls the list at the center of the page until it mounts `row`. A virtualized list mounts only nearby rows. */
export async function scrollToRow(row: Locator): Promise<void> {
  const page = row.page();
  await page.locator('body').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -SCROLL_STEP * MAX_SCROLL_STEP_COUNT);
    for (let stepCount = 0; stepCount < MAX_SCROLL_STEP_COUNT; stepCount++) {
      await page.evaluate(waitForRender);
      // The list may recycle the row meanwhile. The short timeout then starts another attempt.
      if (await row.isVisible()) return row.scrollIntoViewIfNeeded({ timeout: 3_000 });
      await page.mouse.wheel(0, SCROLL_STEP);
    }
    throw new Error(`The list did not mount ${row} within ${MAX_SCROLL_STEP_COUNT} scroll steps`);
  }).toPass({ timeout: 30_000 });
}
