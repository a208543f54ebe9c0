import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from './types';

const REDACTED = '[REDACTED]';

/** Returns undefined without `apiKey`. A report identifies the user by id and role only. */
export function createBugsnagReporter(apiKey: string | undefined): CrashReporter | undefined {
  if (!apiKey) return undefined;
  let currentUser: Parameters<CrashReporter['setUser']>[0] = null;
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs hold request URLs, which contain coordinates and search text.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError(event) {
      event.device.id = undefined;
      // Bugsnag substitutes the sender's IP address for a missing clientIp or user id.
      event.request = { clientIp: REDACTED };
      event.setUser(currentUser?.id ?? REDACTED);
      if (currentUser) event.addMetadata('user', { role: currentUser.role });
    },
  });
  return {
    setUser(user) {
      currentUser = user;
    },
    reportError: (error) => client.notify(error),
  };
}
