import type { Locator, Page } from '@playwright/test';

import type { PageMessage } from '../../../mobile/src/components/map/messages';
import { setOnline } from './connectivity';
import { scrollContent, waitForIdle } from './pageScripts';
import type { Step } from './types';

type ControlRole = Parameters<Page['getByRole']>[0];

const DEBOUNCE_DELAY_MS = 500;

/** Matches an accessible name that starts with `label`, a catalog string whose placeholders match any text. */
function createNamePattern(label: string): RegExp {
  const literals = label.split(/\{\{.+?\}\}/).map((text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+')}(?!\\w)`);
}

async function findControl(page: Page, role: ControlRole, label?: string | RegExp): Promise<Locator> {
  const dialog = page.getByRole('dialog').last();
  const root = (await dialog.isVisible()) ? dialog : page;
  return root.getByRole(role, { name: typeof label === 'string' ? createNamePattern(label) : label }).first();
}

async function enterText(field: Locator, text: string): Promise<void> {
  await field.fill(text);
  await field.page().waitForTimeout(DEBOUNCE_DELAY_MS);
}

export function pressButton(label: string | RegExp): Step {
  return async (page) => (await findControl(page, 'button', label)).click();
}

export function selectOption(label: string): Step {
  return async (page) => (await findControl(page, 'radio', label)).click();
}

export function toggleSwitch(label?: string): Step {
  return async (page) => (await findControl(page, 'switch', label)).click();
}

export function fillField(label: string, text: string): Step {
  return async (page) => enterText(await findControl(page, 'textbox', label), text);
}

export function enterQuery(query: string): Step {
  return async (page) => enterText(await findControl(page, 'searchbox'), query);
}

export function scrollToHeading(name: string): Step {
  return (page) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView({ inline: 'center' }));
}

/** Scrolls a paged list until it has no further page. */
export const scrollToEnd: Step = async (page) => {
  while ((await page.evaluate(scrollContent, 100)) > 0) await page.evaluate(waitForIdle, false);
};

export const goOffline: Step = (page) => setOnline(page, false);

/** The app refetches its queries when the connection returns. */
export const goOnline: Step = (page) => setOnline(page, true);

/** Answers every later request that matches `url` with status 503. */
export function failRequests(url: RegExp): Step {
  return (page) => page.route(url, (route) => route.fulfill({ status: 503 }));
}

/** Posts the message that the map page sends when it cannot render. */
export const failMap: Step = (page) => {
  const message: PageMessage = { type: 'failed' };
  const mapBody = page.frameLocator('iframe').locator('body');
  return mapBody.evaluate((_, data) => window.parent.postMessage(data, '*'), JSON.stringify(message));
};
