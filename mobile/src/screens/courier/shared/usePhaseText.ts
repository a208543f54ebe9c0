import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import type { Order } from '../../../queries/orders';
import { getFirstName } from '../../../utils/getFirstName';
import { getJobPhase } from './jobPhase';

export function usePhaseText(order: Order): { title: string; message: string } {
  const { t } = useTranslation();
  const { formatRupiah, formatSlot } = useFormat();
  const phase = getJobPhase(order);
  const values = {
    customer: getFirstName(order.customer.name),
    shop: order.partner.name,
    code: order.code,
    measureVerb: t(`courier.measuring.${order.unit}.verb`),
    total: formatRupiah(order.total),
    slot: formatSlot(order.slotStart, { isMidSentence: true }),
  };
  return { title: t(`courier.phases.${phase}.title`, values), message: t(`courier.phases.${phase}.message`, values) };
}
