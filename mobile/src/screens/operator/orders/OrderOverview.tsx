import { useTranslation } from 'react-i18next';

import { Card, Column, KeyValueRow, ListRow, ServiceTile } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function OrderOverview({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatSlot, formatDayTime } = useFormat();
  const { formatService, formatLoad } = useOrderText();
  const { status, address, readyBy, deliveredAt } = order;
  const isBeingCleaned = status === 'at_partner' || status === 'washing';
  const addressText = address.text ?? address.district;
  return (
    <Card isDivided>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} />}
        title={formatService(order)}
        titleVariant="heading"
        subtitle={joinDetails(formatLoad(order), order.insured && t('partner.order.insured'))}
      />
      <Column gap="sm">
        <KeyValueRow label={t('operator.order.pickup')} value={formatSlot(order.slotStart)} />
        {isBeingCleaned && readyBy !== null && (
          <KeyValueRow label={t('operator.order.readyBy')} value={formatDayTime(readyBy)} />
        )}
        {deliveredAt !== null && (
          <KeyValueRow label={t('operator.order.deliveredAt')} value={formatDayTime(deliveredAt)} />
        )}
      </Column>
      <ListRow
        icon="location-outline"
        title={addressText}
        subtitle={addressText === address.district ? undefined : address.district}
      />
      {address.note ? <ListRow icon="flag" title={t('operator.order.landmark')} subtitle={address.note} /> : null}
      {order.notes ? (
        <ListRow icon="document-text-outline" title={t('partner.order.note')} subtitle={order.notes} />
      ) : null}
    </Card>
  );
}
