import { useTranslation } from 'react-i18next';

import { Card, Countdown, ListRow } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';

/** Counts down to the partner's acceptance deadline, or to the end of the courier's wait at the door. */
export function DeadlineCard({ order: { acceptBy, courierWaitsUntil, status } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const deadline = acceptBy ?? courierWaitsUntil;
  if (!deadline) return null;

  const waitHint = t(
    status === 'picked_up' ? 'orders.detail.courierWaitsForPayment' : 'orders.detail.courierWaitsForPickup',
  );
  return (
    <Card>
      <ListRow
        title={t(acceptBy ? 'orders.detail.answerTime' : 'orders.detail.courierWaits')}
        subtitle={acceptBy ? t('orders.detail.answerHint') : waitHint}
        minTitleWidth={140}
        trailing={<Countdown deadline={deadline} />}
      />
    </Card>
  );
}
