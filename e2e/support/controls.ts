import { expect, type Locator, type Page } from '@playwright/test';

export async function pressButtons(scope: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await scope.getByRole('button', { name, exact: true }).click();
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
