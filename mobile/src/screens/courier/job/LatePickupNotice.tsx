import { useTranslation } from 'react-i18next';

import { Countdown, Notice } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';

/** Renders nothing until `slotEnd` has passed. */
export function LatePickupNotice({ order: { slotEnd, customer } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const message = t('courier.late.message', { customer: getFirstName(customer.name) });
  const notice = <Notice tone="warning" icon="alarm" title={t('courier.late.title')} message={message} />;
  return <Countdown deadline={slotEnd}>{(_time, secondsLeft) => secondsLeft === 0 && notice}</Countdown>;
}
