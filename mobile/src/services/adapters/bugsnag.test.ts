import Bugsnag from '@bugsnag/expo';

import { createDeferred } from '../../../test/createDeferred';
import { createBugsnagReporter } from './bugsnag';

const mockPayload = createDeferred<string>();
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload: object) => mockPayload.resolve(JSON.stringify(payload)),
}));

test('is off without an API key', () => {
  expect(createBugsnagReporter(undefined)).toBeUndefined();
  expect(Bugsnag.isStarted()).toBe(false);
});

test('a report identifies the user by id and role only', async () => {
  const reporter = createBugsnagReporter('0'.repeat(32));
  const user = { id: 'user-1', role: 'courier', name: 'Budi Santoso' };
  reporter?.setUser(user);
  Bugsnag.leaveBreadcrumb('GET /places?query=Dipati Ukur');

  reporter?.reportError(new Error('Render failed'));

  const payload = await mockPayload.promise;
  const [event] = JSON.parse(payload).events;
  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.metaData.user).toEqual({ role: 'courier' });
  expect(event.request).toEqual({ clientIp: '[REDACTED]' });
  expect(event.device.id).toBeUndefined();
  expect(payload).not.toMatch(/Budi|Dipati/);
});
