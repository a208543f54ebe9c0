import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components';
import type { Tone } from '../../../constants/theme';
import type { QueueItemResponse, QueueKind } from '../../../services/api/generated';

const STYLE_BY_KIND: Record<QueueKind, { icon: IconName; tone: Tone }> = {
  claim: { icon: 'shield-checkmark-outline', tone: 'danger' },
  overdue_order: { icon: 'alarm-outline', tone: 'danger' },
  complaint: { icon: 'chatbox-ellipses-outline', tone: 'warning' },
  problem_report: { icon: 'flag-outline', tone: 'warning' },
  topup: { icon: 'business-outline', tone: 'warning' },
  withdrawal: { icon: 'arrow-up', tone: 'success' },
  application: { icon: 'storefront-outline', tone: 'neutral' },
};

/** Returns the label, icon and tone of `item`, and a function that opens its subject. */
export function useQueueItem({ id, kind, user }: QueueItemResponse) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const style = STYLE_BY_KIND[kind];

  switch (kind) {
    case 'topup':
    case 'withdrawal':
      return {
        ...style,
        label: t(`operator.queue.kinds.${kind}`),
        openSubject: () => navigate('Transfer', { transferId: id }),
      };
    case 'overdue_order':
      return {
        ...style,
        label: t(`operator.queue.kinds.${kind}`),
        openSubject: () => navigate('OrderDetail', { orderId: id }),
      };
    case 'application':
      return {
        tone: style.tone,
        icon: user.role === 'courier' ? 'bicycle-outline' : style.icon,
        label: t(user.role === 'courier' ? 'operator.queue.courierApplication' : 'operator.queue.partnerApplication'),
        openSubject: () => navigate('Person', { userId: id }),
      };
    default:
      return { ...style, label: t(`complaints.kinds.${kind}`), openSubject: () => navigate('Case', { caseId: id }) };
  }
}
