import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { PREVIEW_PORT, PREVIEW_URL } from './ports';

export type AppOptions = BrowserContextOptions & {
  /** A link path that a screen group declares, such as `orders/<id>`. */
  path?: string;
  language?: 'en' | 'id';
  theme?: 'light' | 'dark';
  /** Runs in the page before the bundle. */
  initScript?: () => void;
};

type AppConnection = { apiPort: number; token: string | undefined; onConsoleProblem: (text: string) => void };

// Chromium itself logs these for 4xx responses and lost connections, which tests provoke deliberately.
const IGNORED_LOG_PREFIXES = ['Failed to load resource', 'WebSocket connection to'];

function storeInitialToken(token: string): void {
  // The script also runs in sandboxed frames and after a reload, where it must not undo a sign-out.
  if (window !== window.top || sessionStorage.getItem('lipat.session')) return;
  sessionStorage.setItem('lipat.session', JSON.stringify({ state: { token }, version: 1 }));
}

/** Opens the app in a new browser context. The caller closes the context. */
export async function openAppPage(
  browser: Browser,
  { apiPort, token, onConsoleProblem }: AppConnection,
  { path = '', language = 'en', theme = 'light', initScript, ...contextOptions }: AppOptions,
): Promise<Page> {
  const context = await browser.newContext({ locale: language, colorScheme: theme, ...contextOptions });
  // Metro's sockets would reload the page when a source file changes during a run.
  await context.routeWebSocket(
    (url) => url.port === String(PREVIEW_PORT),
    () => {},
  );
  if (initScript) await context.addInitScript(initScript);
  if (token) await context.addInitScript(storeInitialToken, token);

  const page = await context.newPage();
  page.on('pageerror', (error) => onConsoleProblem(error.stack ?? error.message));
  page.on('console', (message) => {
    const isIgnored = IGNORED_LOG_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) onConsoleProblem(message.text());
  });

  const url = new URL(path, PREVIEW_URL);
  url.searchParams.set('apiPort', String(apiPort));
  await page.goto(url.toString());
  return page;
}
