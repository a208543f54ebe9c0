import { getDeviceLanguage, i18n, type Language } from '../locales';
import { createPersistedStore } from './createPersistedStore';

type ThemePreference = 'system' | 'light' | 'dark';

type PreferencesState = {
  theme: ThemePreference;
  language: Language;
  setTheme: (theme: ThemePreference) => void;
  setLanguage: (language: Language) => void;
};

export const usePreferencesStore = createPersistedStore<PreferencesState>(
  { name: 'preferences', version: 1, scope: 'device' },
  (set) => ({
    theme: 'system',
    language: getDeviceLanguage(),
    setTheme: (theme) => void set({ theme }),
    setLanguage: (language) => void set({ language }),
  }),
);

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
