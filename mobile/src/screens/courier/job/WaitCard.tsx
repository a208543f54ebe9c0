import { useTranslation } from 'react-i18next';

import { Card, Countdown, ListRow, Notice } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { getActionAfterWait, hasWaitEnded } from '../shared/jobPhase';
import type { JobSheetName } from './sheetProps';

/** Exceeds the error of `getServerTime`, so that the refetch reaches the server after its own deadline. */
const REFETCH_MARGIN_MS = 5_000;

type WaitCardProps = { order: OrderSummary; onExpire: () => void; onOpenSheet: (name: JobSheetName) => void };

/** Counts down to `courierWaitsUntil`, then offers the action that the server allows from that time. */
export function WaitCard({ order, onExpire, onOpenSheet }: WaitCardProps) {
  const { t } = useTranslation();
  const deadline = order.courierWaitsUntil;
  if (!deadline) return null;

  const action = getActionAfterWait(order);
  if (hasWaitEnded(order)) {
    return (
      <Notice
        icon="timer"
        title={t('courier.wait.endedTitle')}
        message={t('courier.wait.endedMessage')}
        action={{
          label: t(`courier.problems.${action}.title`),
          onPress: () => onOpenSheet(action),
          requiresConnection: true,
        }}
      />
    );
  }

  return (
    <Card>
      <ListRow
        title={t('courier.wait.title')}
        subtitle={t(action === 'cancel' ? 'courier.wait.beforeCancel' : 'courier.wait.beforeReturn')}
        trailing={<Countdown deadline={deadline} />}
      />
      <Countdown deadline={Date.parse(deadline) + REFETCH_MARGIN_MS} onExpire={onExpire}>
        {() => null}
      </Countdown>
    </Card>
  );
}
