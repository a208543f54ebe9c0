import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAnnouncement } from './useAnnouncement';

/** Announces a lost connection once for the whole app, in which every mounted screen has its own `OfflineBanner`. */
export function OfflineAnnouncer() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('common.offline.title'));
  return null;
}
