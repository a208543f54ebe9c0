import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../queries/session';
import type { CloseReason, OrderSummary, Role } from '../../services/api/generated';
import { Notice } from '../feedback/Notice';

function formatCloseReason(t: TFunction, closeReason: CloseReason, role: Role): string {
  if (role === 'customer' && closeReason === 'customer_cancelled') return t('orders.cancelledByYou');
  if (role === 'courier' && closeReason === 'courier_cancelled') return t('courier.cancel.done');
  const isPartnerReason =
    closeReason === 'partner_declined' || closeReason === 'partner_timeout' || closeReason === 'partner_cancelled';
  return role === 'partner' && isPartnerReason
    ? t(`partner.order.closeReasons.${closeReason}`)
    : t(`orders.closeReasons.${closeReason}`);
}

/** Explains why `order` ended without a delivery. Renders nothing for any other order. */
export function CloseNotice({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { closeReason, closeNote } = order;
  if (!closeReason) return null;

  const isOwnCancellation = closeReason === 'customer_cancelled' && role === 'customer';
  const summary = formatCloseReason(t, closeReason, role);
  const tone = isOwnCancellation ? 'neutral' : 'warning';
  if (!closeNote) return <Notice tone={tone} message={summary} />;
  return <Notice tone={tone} title={summary} message={t('orders.reason', { reason: closeNote })} />;
}
