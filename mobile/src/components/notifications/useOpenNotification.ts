import { useNavigation } from '@react-navigation/native';

import { useMarkNotificationRead } from '../../queries/notifications';
import type { NotificationResponse } from '../../services/api/generated';

/** Returns a function that marks a notification as read and opens its most specific subject, if it has one. */
export function useOpenNotification(): (notification: NotificationResponse) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();

  return ({ id, read, orderId, senderId, complaintId, transactionId }) => {
    if (!read) markRead.mutate(id);
    if (complaintId) navigation.navigate('ComplaintDetail', { complaintId });
    else if (transactionId) navigation.navigate('TransactionDetail', { transactionId });
    else if (orderId && senderId) navigation.navigate('Chat', { orderId, recipientId: senderId });
    else if (orderId) navigation.navigate('OrderDetail', { orderId });
  };
}
