import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { App } from '../../../App';
import { queryClient } from '../../../src/queries/queryClient';
import { clearSession } from '../../../src/queries/session';
import type { Adapters, KeyValueStorage } from '../../../src/services/adapters/types';
import { usePreferencesStore } from '../../../src/store/preferences';
import { useSessionStore } from '../../../src/store/session';
import { useWelcomeStore } from '../../../src/store/welcome';
import { scaleText, setFontScale } from './fontScale';
import { listRoutes } from './routes';
import { skipCoveredTabs } from './skipCoveredTabs';

const emptyStorage: KeyValueStorage = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
};

/** Renders the app and defines `window.automation`. A remount avoids evaluating the bundle again. */
export function AutomatedApp({ adapters }: { adapters: Adapters }) {
  const [mountedAdapters, setMountedAdapters] = useState<Adapters | null>(adapters);

  useEffect(() => {
    window.automation = {
      listRoutes,
      skipCoveredTabs,
      setFontScale,
      scaleText,
      setLanguage: usePreferencesStore.getState().setLanguage,
      setTheme: usePreferencesStore.getState().setTheme,
      countPendingRequests: () => queryClient.isFetching() + queryClient.isMutating(),
      isOnline: () => onlineManager.isOnline(),
      unmountApp: () => setMountedAdapters(null),
      mountApp({ token, path }) {
        clearSession();
        useSessionStore.setState({ token });
        useWelcomeStore.setState({ isDismissed: false });
        window.history.replaceState(null, '', path);
        setMountedAdapters({ ...adapters, storage: emptyStorage });
      },
    };
  }, [adapters]);

  return mountedAdapters && <App adapters={mountedAdapters} />;
}
