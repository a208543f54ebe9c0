import { useTranslation } from 'react-i18next';

import { Card, Countdown, ListRow, Notice } from '../../../components';
import { useHasPassed } from '../../../hooks/useHasPassed';
import type { OrderSummary } from '../../../services/api/generated';

function getDeadlineKind({ acceptBy, status }: OrderSummary) {
  if (acceptBy) return 'answer';
  return status === 'picked_up' ? 'payment' : 'pickup';
}

/** Counts down to the partner's acceptance deadline, or to the end of the courier's wait at the door. */
export function DeadlineCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const deadline = order.acceptBy ?? order.courierWaitsUntil;
  const hasPassed = useHasPassed(deadline);
  if (!deadline) return null;

  const kind = getDeadlineKind(order);
  if (hasPassed) {
    return (
      <Notice
        tone={kind === 'answer' ? 'warning' : 'danger'}
        icon="timer"
        title={t(`orders.deadlines.${kind}.endedTitle`)}
        message={t(`orders.deadlines.${kind}.endedMessage`)}
      />
    );
  }
  const countdownRow = (
    <ListRow
      title={t(`orders.deadlines.${kind}.title`)}
      subtitle={t(`orders.deadlines.${kind}.hint`)}
      minTitleWidth={140}
      trailing={<Countdown deadline={deadline} />}
    />
  );
  // During the courier's wait, a card's padding would push the total below the footer.
  return kind === 'answer' ? <Card>{countdownRow}</Card> : countdownRow;
}
