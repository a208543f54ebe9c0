import { expect, type Page } from '@playwright/test';

import { scrollToRow } from './lists';
import { takePhoto } from './photos';

/** Accepts the open job of `orderId` on the Jobs tab. */
export async function acceptOffer(page: Page, orderId: string): Promise<void> {
  // An offer shows no order code, so its text does not identify it.
  const offer = page.getByTestId(`offer-${orderId}`);
  await scrollToRow(offer);
  await offer.getByRole('button', { name: 'Accept job' }).click();
}

export function fillWeight(page: Page, weight: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Weight in kg' }).fill(weight);
}

export async function addScalePhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo: Photo of the scale' }).click();
  await takePhoto(page);
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
}

export async function submitWeighing(page: Page, weight: string): Promise<void> {
  await fillWeight(page, weight);
  await addScalePhoto(page);
  await page.getByRole('button', { name: 'Confirm weight' }).click();
}
