import { test as baseTest, expect } from '../support/fixtures';
import { CAPTURE_GROUPS } from './captures';
import { AppDriver } from './harness/AppDriver';
import { reportFindings } from './harness/Recorder';
import { findRoute, getScreenKey, readDeclaredRouteNames } from './harness/routes';
import { runCapture } from './harness/runCapture';

const test = baseTest.extend<object, { app: AppDriver }>({
  app: [async ({ browser, server }, use) => use(await AppDriver.openPage(browser, server)), { scope: 'worker' }],
});

test.afterEach(({ app }) => reportFindings(app.consoleProblems.splice(0).map((text) => `console: ${text}`)));

test('every declared route has a screen', ({ app }) => {
  const registeredNames = app.routes.map(({ name }) => name);

  expect(readDeclaredRouteNames().filter((name) => !registeredNames.includes(name))).toEqual([]);
});

test('every route has a capture', ({ app }) => {
  const capturedKeys = Object.values(CAPTURE_GROUPS).flatMap(({ audience, captures }) =>
    Object.values(captures).map(({ route }) => getScreenKey(findRoute(app.routes, audience, route))),
  );

  expect(app.routes.map(getScreenKey).filter((key) => !capturedKeys.includes(key))).toEqual([]);
});

for (const [groupName, { audience, captures }] of Object.entries(CAPTURE_GROUPS)) {
  for (const [name, capture] of Object.entries(captures)) {
    test(`${groupName}/${name}`, ({ app }) => runCapture(app, { groupName, name, audience }, capture));
  }
}
