import type { Page } from '@playwright/test';

import type { Audience } from '../../../mobile/dev/browser/automation/types';
import type { Account } from '../../support/accounts';

export type Scenario = { account?: Account; params?: Record<string, string>; query?: Record<string, string> };

export type Step = (page: Page) => Promise<unknown>;

export type Capture = {
  /** The route that is open after `steps`. */
  route: string;
  /** The route that is open before `steps`. Defaults to `route`. */
  initialRoute?: string;
  /** Creates the data through the API. The default account is the main seeded account of the group's audience. */
  arrange?: () => Promise<Scenario>;
  /** Advances the server's clock after `arrange`. The offset remains for the worker's later captures. */
  elapsedMinutes?: number;
  steps?: Step[];
  /** The state of the camera and location permissions. Defaults to granted. */
  permissions?: 'prompt' | 'denied';
  /** Matches the URL of a request that gets no response, to capture a pending state. */
  pendingUrl?: RegExp;
  /** Overrides fields of API responses, for a state that needs other server settings or an empty database. */
  responseFieldsByPath?: Record<string, object>;
  /** Does not wait for a button or tab after mounting, because the launch skeleton has neither. */
  isLaunchPending?: boolean;
  /** Allows the console errors of a deliberate render error. */
  expectsCrash?: boolean;
  /** Adds the offline, loading and error screenshots. */
  hasDataStates?: boolean;
};

export type Captures = Record<string, Capture>;

export type CaptureGroup = { audience: Audience; captures: Captures };
