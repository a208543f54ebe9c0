import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';

/** Returns the text that explains a disabled write while offline, and `undefined` while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('common.offline.actionUnavailable');
}
