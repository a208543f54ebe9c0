import { request } from '@playwright/test';

import { PREVIEW_URL } from './ports';

const COLD_BUILD_TIMEOUT_MS = 900_000;

/** Requests the web bundle once, so that Metro's first build does not count against a test timeout. */
export default async function warmBundle(): Promise<void> {
  const preview = await request.newContext({
    baseURL: PREVIEW_URL,
    timeout: COLD_BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await preview.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${PREVIEW_URL} returned a page with no script element`);
  await preview.get(bundlePath);
  await preview.dispose();
}
