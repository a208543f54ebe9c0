import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useHasPassed } from '../../../hooks/useHasPassed';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';

/** Renders nothing until `slotEnd` has passed. */
export function LatePickupNotice({ order: { slotEnd, customer } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  if (!useHasPassed(slotEnd)) return null;
  const message = t('courier.late.message', { customer: getFirstName(customer.name) });
  return <Notice tone="warning" icon="alarm" title={t('courier.late.title')} message={message} />;
}
