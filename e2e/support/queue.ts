import type { Locator, Page } from '@playwright/test';

import { scrollToRow } from './lists';

/** Filters the queue and scrolls to the card. */
export async function findQueueCard(page: Page, filterName: string, cardName: string): Promise<Locator> {
  await page.getByRole('radio', { name: filterName }).click();
  const card = page.getByRole('group', { name: cardName });
  await scrollToRow(card);
  return card;
}
