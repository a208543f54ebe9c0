import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUpdateMe } from '../queries/account';
import { queryClient } from '../queries/queryClient';
import { getMeOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { usePreferencesStore } from '../store/preferences';
import { useIsOnline } from './useIsOnline';

/**
 * Saves the app's language to the account, because the server writes live notifications in it.
 * The device that last came to the foreground wins; reacting to each account change would loop between two devices.
 */
export function useLanguageSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const isOnline = useIsOnline();
  const { mutate: updateMe } = useUpdateMe({ skipErrorToast: true });

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;

    async function saveLanguage(): Promise<void> {
      // The cached user may predate a change made on another device.
      const user = await queryClient.fetchQuery(getMeOptions()).catch(() => null);
      if (isCurrent && user && user.language !== language) updateMe({ language });
    }

    void saveLanguage();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && void saveLanguage());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [language, isOnline, updateMe]);
}
