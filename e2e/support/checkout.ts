import { expect, type Page } from '@playwright/test';

/** Presses the app's `buttonName`, then `answer` on the checkout page that it opens. */
export async function answerCheckout(page: Page, buttonName: string, answer: 'Pay' | 'Decline'): Promise<void> {
  const checkoutPromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: buttonName }).click();
  const checkout = await checkoutPromise;
  await checkout.getByRole('button', { name: answer }).click();
  await expect(checkout.getByText('You can go back to Lipat.')).toBeVisible();
  await checkout.close();
}
