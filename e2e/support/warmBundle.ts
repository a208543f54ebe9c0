import { PREVIEW_URL } from './ports';

/** Requests the web bundle once, so that Metro's first build does not count against a test timeout. */
export default async function warmBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${PREVIEW_URL} returned a page with no script element`);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro returned ${response.status} for the web bundle: ${body.slice(0, 2_000)}`);
}
