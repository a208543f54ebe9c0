import { createPersistedStore } from './createPersistedStore';

type SessionState = { token: string | null };

export const useSessionStore = createPersistedStore<SessionState>(
  { name: 'session', version: 1, scope: 'user', storageAdapter: 'tokenStore' },
  () => ({ token: null }),
);
