import { useNavigation, type NavigationState } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useState } from 'react';

import { useNotificationSound } from '../../hooks/useNotificationSound';
import { usePushGateway } from '../../hooks/usePushGateway';
import { useSocketEvent } from '../../hooks/useSocket';
import type { AppParamList } from '../../navigation/types';
import { invalidateTags } from '../../queries/queryClient';
import type { NotificationResponse } from '../../services/api/generated';
import { showInfoToast } from '../feedback/toast';
import { useOpenNotification } from './useOpenNotification';

function isThreadVisible(state: NavigationState | undefined, { orderId, senderId }: NotificationResponse): boolean {
  const route = state?.routes.at(-1);
  if (route?.name !== 'Chat' || !focusManager.isFocused()) return false;
  const thread = route.params as AppParamList['Chat'];
  return thread.orderId === orderId && thread.recipientId === senderId;
}

/** Shows and sounds each notification once, although both the socket and the push gateway deliver it. */
export function useNotificationAlerts(): void {
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const playSound = useNotificationSound();
  const [receivedIds] = useState(() => new Set<string>());

  function handleNotification(notification: NotificationResponse): void {
    if (receivedIds.has(notification.id)) return;
    receivedIds.add(notification.id);
    void invalidateTags('notifications');
    if (isThreadVisible(navigation.getState(), notification)) return;
    showInfoToast(notification.title, {
      description: notification.body,
      onPress: () => openNotification(notification),
    });
    playSound();
  }

  useSocketEvent('notification:new', handleNotification);
  usePushGateway(handleNotification);
}
