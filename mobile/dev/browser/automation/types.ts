import type { Role } from '../../../src/services/api/generated';

export type Audience = Role | 'signedOut';

export type RegisteredRoute = { audience: Audience; name: string; path?: string; componentName?: string };

/** The controls that the browser preview gives to the screenshot harness. */
export type Automation = {
  listRoutes: () => RegisteredRoute[];
  skipCoveredTabs: () => void;
  unmountApp: () => void;
  /** Mounts the app at `path` with no stored data. Call it after `unmountApp` has taken effect. */
  mountApp: (options: { token: string | null; path: string }) => void;
  setLanguage: (language: 'en' | 'id') => void;
  setTheme: (theme: 'light' | 'dark') => void;
  setFontScale: (fontScale: number) => void;
  /** Applies the font scale to the text elements that are currently mounted. */
  scaleText: () => void;
  countPendingRequests: () => number;
  isOnline: () => boolean;
};

declare global {
  interface Window {
    automation: Automation;
  }
}
