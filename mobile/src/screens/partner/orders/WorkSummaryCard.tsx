import { useTranslation } from 'react-i18next';

import { Card, Column, Countdown, Divider, KeyValueRow, ListRow, ServiceTile } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { CustomerNote } from './CustomerNote';
import { DueBadge } from './DueBadge';

function Deadline({ order: { status, acceptBy, readyBy } }: { order: OrderSummary }) {
  if (acceptBy) return <Countdown deadline={acceptBy} />;
  if (readyBy && (status === 'at_partner' || status === 'washing'))
    return <DueBadge readyBy={readyBy} isHiddenUntilLate />;
  return null;
}

function ScheduleRow({ order: { status, closeReason, deliveredAt, readyBy, slotStart } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatDayTime, formatSlot } = useFormat();
  if (deliveredAt) return <KeyValueRow label={t('partner.order.deliveredAt')} value={formatDayTime(deliveredAt)} />;
  if (status === 'picked_up' || status === 'ready' || status === 'out_for_delivery') return null;
  if (readyBy && !closeReason) return <KeyValueRow label={t('partner.order.readyBy')} value={formatDayTime(readyBy)} />;
  return <KeyValueRow label={t('partner.incoming.pickup')} value={formatSlot(slotStart)} />;
}

function EarningRow({ order: { deliveredAt, weighedAt, subtotal } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const amount = useFormat().formatRupiah(subtotal);
  if (deliveredAt) return <KeyValueRow label={t('partner.order.earned')} value={amount} valueColor="success" />;
  return (
    <KeyValueRow
      label={t(weighedAt ? 'partner.order.earning' : 'partner.order.estimatedEarning')}
      hint={t('partner.order.earningHint')}
      value={amount}
    />
  );
}

export function WorkSummaryCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatService, formatLoad } = useOrderText();
  return (
    <Card>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} size={56} />}
        title={formatService(order)}
        titleVariant="heading"
        minTitleWidth={120}
        subtitle={joinDetails(formatLoad(order), order.insured && t('partner.order.insured'))}
        trailing={<Deadline order={order} />}
      />
      <Divider />
      <Column gap="sm">
        <ScheduleRow order={order} />
        {!order.closeReason && <EarningRow order={order} />}
      </Column>
      {order.notes && <CustomerNote text={order.notes} />}
    </Card>
  );
}
