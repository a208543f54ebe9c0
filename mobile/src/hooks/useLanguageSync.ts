import { useEffect, useEffectEvent } from 'react';

import type { Language } from '../locales';
import { useUpdateMe } from '../queries/account';
import { useCurrentUser } from '../queries/session';
import { usePreferencesStore } from '../store/preferences';
import { useIsOnline } from './useIsOnline';

/** Saves the app's language to the account, because the server writes notifications in it. */
export function useLanguageSync(): void {
  const user = useCurrentUser();
  const language = usePreferencesStore((state) => state.language);
  const isOnline = useIsOnline();
  const updateMe = useUpdateMe({ skipErrorToast: true });

  // user.language is not a dependency: two devices with different languages would overwrite each other forever.
  const saveLanguage = useEffectEvent((value: Language) => {
    if (value !== user.language) updateMe.mutate({ language: value });
  });

  useEffect(() => {
    if (isOnline) saveLanguage(language);
  }, [language, isOnline]);
}
