import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedRowsSkeleton, IconButton, PagedList, Screen, StackHeader } from '../../components';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useMarkAllNotificationsRead, useNotifications, useUnreadNotificationCount } from '../../queries/notifications';
import { useCurrentUser } from '../../queries/session';
import { NotificationRow } from './NotificationRow';

function NotificationsHeader() {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  const isOnline = useIsOnline();
  const markAllRead = useMarkAllNotificationsRead();
  if (unreadCount === 0) return <StackHeader title={t('notifications.title')} />;
  return (
    <StackHeader
      title={t('notifications.title')}
      subtitle={t('notifications.unreadCount', { unreadCount })}
      trailing={
        <IconButton
          variant="header"
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          isDisabled={markAllRead.isPending || !isOnline}
          onPress={markAllRead.mutate}
        />
      }
    />
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { role, status } = useCurrentUser();
  const notificationsQuery = useNotifications();
  const openNotification = useOpenNotification();
  const bookingAction = { label: t('notifications.empty.book'), onPress: () => navigation.navigate('ComparePartners') };

  return (
    <Screen header={<NotificationsHeader />}>
      <PagedList
        query={notificationsQuery}
        variant="rows"
        skeleton={<GroupedRowsSkeleton />}
        getGroupLabel={(notification) => formatDay(notification.createdAt)}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${role}`)}
            action={role === 'customer' && status === 'active' ? bookingAction : undefined}
          />
        }
      />
    </Screen>
  );
}
