import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../queries/notifications';
import { IconButton } from '../buttons/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      variant="header"
      icon="notifications-outline"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
