import { expect, type Locator, type Page } from '@playwright/test';

const SCROLL_STEP_PIXELS = 400;

/** Filters the queue and scrolls to the card, because the list renders only the cards near the viewport. */
export async function findQueueCard(page: Page, filterName: string, cardName: string): Promise<Locator> {
  await page.getByRole('radio', { name: filterName }).click();
  const card = page.getByRole('group', { name: cardName });
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  return card;
}
