import { persistQueryCache } from './queries/persistence';
import { clearSession } from './queries/session';
import type { Adapters } from './services/adapters/types';
import { configureApiClient } from './services/api/client';
import { checkReachability, observeConnectivity } from './services/connectivity';
import { hydrateStores } from './store/createPersistedStore';
import { useSessionStore } from './store/session';

/** Configures the API client and loads stored state, with no request. Returns a function that stops cache writes. */
export async function startServices(adapters: Adapters): Promise<() => void> {
  configureApiClient({
    apiUrl: adapters.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: clearSession,
    onNoResponse: checkReachability,
  });
  observeConnectivity(adapters.apiUrl);
  const [stopPersistence] = await Promise.all([persistQueryCache(adapters.storage), hydrateStores(adapters)]);
  return stopPersistence;
}
