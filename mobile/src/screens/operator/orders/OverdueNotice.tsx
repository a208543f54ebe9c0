import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import type { Order } from '../../../queries/orders';

function getDeliveryFailureReason({ overdueReason, events }: Order): string | null | undefined {
  if (overdueReason !== 'delivery_failed') return null;
  return events?.findLast((event) => event.kind === 'delivery_failed')?.reason;
}

export function OverdueNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (!order.overdueReason) return null;

  const summary = t(`operator.overdueReasons.${order.overdueReason}`);
  const reason = getDeliveryFailureReason(order);
  const text = reason ? { title: summary, message: t('orders.reason', { reason }) } : { message: summary };
  return <Notice tone="danger" icon="alarm" {...text} />;
}
