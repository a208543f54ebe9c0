import { expect, test } from '@playwright/test';

import type { Audience } from '../../../mobile/dev/browser/automation/types';
import { signIn } from '../scenarios/accounts';
import { API_PORT } from './apiPort';
import type { AppDriver } from './AppDriver';
import { setOnline } from './connectivity';
import { Recorder, type CaptureIdentity } from './Recorder';
import { buildPath, createUrlPattern, findRoute } from './routes';
import type { Capture } from './types';
import { VARIANTS } from './variants';

/** Every API request but those that the navigator needs before it renders a screen. */
const SCREEN_REQUEST_URL = new RegExp(`:${API_PORT}/(?!(me|config|health)$)`);

async function recordVariants(app: AppDriver, recorder: Recorder): Promise<void> {
  for (const name of ['indonesian', 'small', 'dark', 'large-text'] as const) {
    await app.setVariant(VARIANTS[name]);
    await recorder.saveState(name, name === 'large-text' ? 1 : 0);
    if (name === 'dark') await recorder.auditState(['color-contrast']);
  }
}

async function recordDataStates(app: AppDriver, recorder: Recorder, mountApp: () => Promise<void>): Promise<void> {
  // A remount discards the scroll offsets and measured sizes of the variants.
  await app.unmountApp();
  await mountApp();
  await setOnline(app.page, false);
  await recorder.saveState('offline');
  await recorder.auditState();
  await app.unmountApp();
  await app.holdRequests(SCREEN_REQUEST_URL);
  await mountApp();
  await recorder.saveState('loading');
  await recorder.auditState();
  await app.failHeldRequests();
  await recorder.saveState('error');
  await recorder.auditState();
}

async function recordCapture(app: AppDriver, recorder: Recorder, audience: Audience, capture: Capture): Promise<void> {
  await app.unmountApp();
  const scenario = await capture.arrange?.();
  if (capture.elapsedMinutes) await app.server.advanceClock(capture.elapsedMinutes * 60);
  const token = audience === 'signedOut' ? null : (scenario?.account ?? (await signIn(audience))).token;
  const initialRoute = findRoute(app.routes, audience, capture.initialRoute ?? capture.route);

  async function mountApp(): Promise<void> {
    await app.mountApp(token, buildPath(initialRoute, scenario));
    if (!capture.isLaunchPending) await app.waitForControl();
    await app.waitForIdle();
  }

  await app.setPermissions(capture.permissions);
  if (capture.pendingUrl) await app.holdRequests(capture.pendingUrl);
  for (const [apiPath, fields] of Object.entries(capture.responseFieldsByPath ?? {})) {
    await app.overrideResponseFields(apiPath, fields);
  }
  await mountApp();
  for (const runStep of capture.steps ?? []) {
    await runStep(app.page);
    await app.waitForIdle();
  }
  if (capture.expectsCrash) app.consoleProblems.splice(0);
  await expect(app.page).toHaveURL(createUrlPattern(findRoute(app.routes, audience, capture.route)));

  await recorder.saveState('light', 2);
  await recorder.auditState();
  if (process.env.SCREENSHOT_LIGHT_ONLY) return;
  // A held request reaches the app's timeout before the variants are done.
  if (!capture.pendingUrl) await recordVariants(app, recorder);
  if (capture.hasDataStates) await recordDataStates(app, recorder, mountApp);
}

export async function runCapture(app: AppDriver, identity: CaptureIdentity, capture: Capture): Promise<void> {
  const recorder = new Recorder(app, identity);
  try {
    await recordCapture(app, recorder, identity.audience, capture);
  } catch (error) {
    await recorder.saveFailure();
    // The reporter fails the run. Marking the failure as expected keeps this worker and its page alive.
    test.fail();
    throw error;
  }
}
