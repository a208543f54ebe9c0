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
  if (readyBy && (status === 'at_partner' || status === 'washing')) return <DueBadge readyBy={readyBy} />;
  return null;
}

export function WorkSummaryCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatDayTime, formatRupiah, formatSlot } = useFormat();
  const { formatService, formatLoad } = useOrderText();
  return (
    <Card>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} size={56} />}
        title={formatService(order)}
        titleVariant="heading"
        subtitle={joinDetails(formatLoad(order), order.insured && t('partner.order.insured'))}
        trailing={<Deadline order={order} />}
      />
      <Divider />
      <Column gap="sm">
        {order.readyBy ? (
          <KeyValueRow label={t('partner.order.readyBy')} value={formatDayTime(order.readyBy)} />
        ) : (
          <KeyValueRow label={t('partner.incoming.pickup')} value={formatSlot(order.slotStart)} />
        )}
        {!order.closeReason && (
          <KeyValueRow
            label={t(order.weighedAt ? 'partner.order.earning' : 'partner.order.estimatedEarning')}
            hint={order.deliveredAt ? undefined : t('partner.order.earningHint')}
            value={formatRupiah(order.subtotal)}
            valueColor="success"
          />
        )}
      </Column>
      {order.notes && <CustomerNote text={order.notes} />}
    </Card>
  );
}
