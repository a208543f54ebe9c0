import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import type { Order } from '../../../queries/orders';
import { useCurrentUser } from '../../../queries/session';
import { getFirstName } from '../../../utils/getFirstName';
import { getJobPhase, hasWaitEnded, type JobPhase } from './jobPhase';

function getTitleKey(order: Order, phase: JobPhase) {
  if (phase === 'approval_pending' && hasWaitEnded(order)) return 'courier.wait.notApproved';
  if (phase === 'payment_due' && hasWaitEnded(order)) return 'courier.wait.notPaid';
  return `courier.phases.${phase}.title` as const;
}

export function usePhaseText(order: Order): { title: string; message: string } {
  const { t } = useTranslation();
  const { formatRupiah, formatSlot } = useFormat();
  const isSuspended = useCurrentUser().status === 'suspended';
  if (isSuspended) return { title: t('courier.suspended.title'), message: t('courier.suspended.message') };

  const phase = getJobPhase(order);
  const values = {
    customer: getFirstName(order.customer.name),
    shop: order.partner.name,
    code: order.code,
    measureVerb: t(`courier.measuring.${order.unit}.verb`),
    total: formatRupiah(order.total),
    slot: formatSlot(order.slotStart, { isMidSentence: true }),
  };
  return { title: t(getTitleKey(order, phase), values), message: t(`courier.phases.${phase}.message`, values) };
}
