import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../queries/session';
import type { OrderSummary } from '../../services/api/generated';
import { Notice } from '../feedback/Notice';

/** Explains why `order` ended without a delivery. Renders nothing for any other order. */
export function CloseNotice({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { closeReason, closeNote } = order;
  if (!closeReason) return null;

  const isOwnCancellation = closeReason === 'customer_cancelled' && role === 'customer';
  const summary = isOwnCancellation ? t('orders.cancelledByYou') : t(`orders.closeReasons.${closeReason}`);
  const tone = isOwnCancellation ? 'neutral' : 'warning';
  if (!closeNote) return <Notice tone={tone} message={summary} />;
  return <Notice tone={tone} title={summary} message={t('orders.reason', { reason: closeNote })} />;
}
