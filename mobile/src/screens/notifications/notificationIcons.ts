import type { IconName } from '../../components';
import type { NotificationResponse } from '../../services/api/generated';

/** Keyed by the part of `kind` before its first dot. */
const ICON_BY_KIND: Record<string, IconName> = {
  order_requested: 'receipt-outline',
  order_accepted: 'checkmark-circle-outline',
  courier_assigned: 'bicycle-outline',
  return_courier_assigned: 'bicycle-outline',
  job_assigned: 'bicycle-outline',
  job_reassigned: 'bicycle-outline',
  order_out_for_delivery: 'bicycle-outline',
  courier_arrived: 'home-outline',
  approval_requested: 'scale-outline',
  reweigh_requested: 'scale-outline',
  payment_due: 'card-outline',
  payment_overdue: 'card-outline',
  order_paid: 'card-outline',
  order_at_partner: 'storefront-outline',
  order_delivered: 'sparkles-outline',
  order_earned: 'wallet-outline',
  review_received: 'star-outline',
  washing_late: 'time-outline',
  job_late: 'time-outline',
  order_missed: 'close-circle-outline',
  order_ended: 'close-circle-outline',
  order_closed: 'close-circle-outline',
};

function getSubjectIcon({ complaintId, transactionId, senderId, orderId }: NotificationResponse): IconName {
  if (complaintId) return 'shield-checkmark-outline';
  if (transactionId) return 'wallet-outline';
  if (senderId) return 'chatbubble-outline';
  return orderId ? 'shirt-outline' : 'person-outline';
}

export function getNotificationIcon(notification: NotificationResponse): IconName {
  const [baseKind = ''] = notification.kind.split('.');
  return ICON_BY_KIND[baseKind] ?? getSubjectIcon(notification);
}
