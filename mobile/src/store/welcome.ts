import { createPersistedStore } from './createPersistedStore';

type WelcomeState = { isDismissed: boolean; dismissWelcome: () => void };

export const useWelcomeStore = createPersistedStore<WelcomeState>(
  { name: 'welcome', version: 1, scope: 'device' },
  (set) => ({ isDismissed: false, dismissWelcome: () => void set({ isDismissed: true }) }),
);
