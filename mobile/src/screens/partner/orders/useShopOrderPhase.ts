import { useTranslation } from 'react-i18next';

import type { OrderPhase, PhaseDescription } from '../../../components/orders/phases';
import { useCurrentPhase } from '../../../components/orders/useCurrentPhase';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';

/** Merges the phases that differ only for the customer, and splits `at_partner` by `partnerGarmentCount`. */
function getTextKey(phase: OrderPhase, { partnerGarmentCount }: OrderSummary) {
  switch (phase) {
    case 'assignment_late':
      return 'accepted';
    case 'pickup_late':
      return 'courier_assigned';
    case 'reweigh_requested':
      return 'pickup_arrived';
    case 'payment_pending':
      return 'payment_due';
    case 'at_partner':
      return partnerGarmentCount === null ? phase : 'counted';
    case 'return_arrived':
      return 'out_for_delivery';
    default:
      return phase;
  }
}

export function useShopOrderPhase(order: OrderSummary): PhaseDescription {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const { customer, courier, closedAt } = order;
  const phase = useCurrentPhase(order);
  const textKey = getTextKey(phase, order);

  const message = t(`partner.phases.${textKey}.message`, {
    customer: getFirstName(customer.name),
    courier: courier ? getFirstName(courier.name) : t('common.roles.courier'),
    closeTime: closedAt && formatDayTime(closedAt),
  });
  return { phase, title: t(`partner.phases.${textKey}.title`), message };
}
