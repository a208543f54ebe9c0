import type { Browser, CDPSession, Page, Route } from '@playwright/test';

import type { RegisteredRoute } from '../../../mobile/dev/browser/automation/types';
import { openAppPage } from '../../support/appPage';
import type { ApiServer } from '../../support/server';
import { setOnline } from './connectivity';
import { disableReactTracing, waitForIdle } from './pageScripts';
import type { Capture } from './types';
import { VARIANTS, type Variant } from './variants';

// Reanimated logs this in development because the harness requests reduced motion.
const REDUCED_MOTION_WARNING = /Reduced motion setting is enabled/;

/** Controls one page of the browser preview, which a worker reuses for all of its captures. */
export class AppDriver {
  private variant = VARIANTS.light;
  private heldRequests: Route[] | null = null;

  private constructor(
    readonly page: Page,
    readonly server: ApiServer,
    readonly routes: RegisteredRoute[],
    readonly consoleProblems: string[],
    private readonly cdpSession: CDPSession,
  ) {}

  static async openPage(browser: Browser, server: ApiServer): Promise<AppDriver> {
    const consoleProblems: string[] = [];
    const onConsoleProblem = (text: string) => REDUCED_MOTION_WARNING.test(text) || consoleProblems.push(text);
    const connection = { apiPort: server.port, token: undefined, onConsoleProblem };
    const page = await openAppPage(browser, connection, { reducedMotion: 'reduce', initScript: disableReactTracing });
    await page.getByRole('button').first().waitFor({ timeout: 60_000 });
    await page.evaluate(() => window.automation.skipCoveredTabs());
    const routes = await page.evaluate(() => window.automation.listRoutes());
    return new AppDriver(page, server, routes, consoleProblems, await page.context().newCDPSession(page));
  }

  async unmountApp(): Promise<void> {
    await setOnline(this.page, true);
    await this.page.evaluate(() => window.automation.unmountApp());
    await this.page.waitForFunction(() => !document.querySelector('#root [dir]'));
    await this.failHeldRequests();
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.setVariant(VARIANTS.light);
  }

  async mountApp(token: string | null, path: string): Promise<void> {
    await this.page.evaluate((options) => window.automation.mountApp(options), { token, path });
  }

  async waitForControl(): Promise<void> {
    await this.page.locator('#root :is([role="button"], [role="tab"])').first().waitFor({ state: 'attached' });
  }

  async setPermissions(state: Capture['permissions']): Promise<void> {
    await this.page.context().clearPermissions();
    // Chromium denies every permission that a grant omits.
    if (state !== 'prompt') await this.page.context().grantPermissions(state ? [] : ['camera', 'geolocation']);
  }

  async setVariant(variant: Variant): Promise<void> {
    const { width, height, insets } = variant.device;
    this.variant = variant;
    await Promise.all([
      this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets }),
      this.page.setViewportSize({ width, height }),
      this.page.evaluate(({ theme, language, fontScale }) => {
        window.automation.setTheme(theme);
        window.automation.setLanguage(language);
        window.automation.setFontScale(fontScale);
      }, variant),
    ]);
  }

  async overrideResponseFields(apiPath: string, fields: object): Promise<void> {
    await this.page.route(
      ({ pathname }) => pathname === apiPath,
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
      },
    );
  }

  /** Leaves the requests that match `url` unanswered until `failHeldRequests`, and fails them from then on. */
  async holdRequests(url: RegExp): Promise<void> {
    this.heldRequests = [];
    await this.page.route(url, (route) => this.heldRequests?.push(route) ?? route.fulfill({ status: 503 }));
  }

  async failHeldRequests(): Promise<void> {
    const requests = this.heldRequests ?? [];
    this.heldRequests = null;
    await Promise.all(requests.map((route) => route.fulfill({ status: 503 })));
  }

  async waitForIdle(): Promise<void> {
    await this.page.evaluate(waitForIdle, this.heldRequests !== null);
  }

  async saveScreenshot(path: string): Promise<void> {
    // Scaled text changes the layout, which can mount further text that needs a second pass.
    const passCount = this.variant.fontScale === 1 ? 1 : 2;
    for (let passIndex = 0; passIndex < passCount; passIndex++) {
      await this.waitForIdle();
      await this.page.evaluate(() => window.automation.scaleText());
    }
    for (const frame of this.page.mainFrame().childFrames()) {
      await frame.waitForFunction(() => !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'), null, {
        polling: 50,
      });
    }
    await this.page.screenshot({ path });
  }
}
