import { useTranslation } from 'react-i18next';

import type { PhaseDescription } from '../../../components/orders/phases';
import { useCurrentPhase } from '../../../components/orders/useCurrentPhase';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';

export function useOrderPhase(order: OrderSummary): PhaseDescription {
  const { t } = useTranslation();
  const { formatDay, formatDayTime, formatSlot, formatTime } = useFormat();
  const { courier, readyBy, deliveredAt, closedAt } = order;
  const phase = useCurrentPhase(order);
  const dayOptions = { isMidSentence: true };

  const message = t(`orders.phases.${phase}.message`, {
    shop: order.partner.name,
    courier: courier ? getFirstName(courier.name) : t('common.roles.courier'),
    slot: formatSlot(order.slotStart, dayOptions),
    readyDay: readyBy && formatDay(readyBy, dayOptions),
    readyTime: readyBy && formatTime(readyBy),
    deliveryTime: deliveredAt && formatDayTime(deliveredAt, dayOptions),
    closeTime: closedAt && formatDayTime(closedAt),
  });
  return { phase, title: t(`orders.phases.${phase}.title`), message };
}
