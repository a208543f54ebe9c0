import { useTranslation } from 'react-i18next';

import { Card, Column, KeyValueRow, ListRow, ServiceTile } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { sizes } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function OrderOverview({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatSlot, formatDayTime } = useFormat();
  const { formatService, formatOrderQuantity } = useOrderText();
  const { address, readyBy, deliveredAt } = order;
  return (
    <Card isDivided>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} size={sizes.touchTarget} />}
        title={joinDetails(formatService(order), formatOrderQuantity(order))}
        subtitle={order.notes}
      />
      <ListRow
        icon="location-outline"
        title={address.text ?? address.district}
        subtitle={joinDetails(address.district, address.note)}
      />
      <Column gap="sm">
        <KeyValueRow label={t('operator.order.pickup')} value={formatSlot(order.slotStart)} />
        {deliveredAt ? (
          <KeyValueRow label={t('operator.order.deliveredAt')} value={formatDayTime(deliveredAt)} />
        ) : (
          readyBy !== null && <KeyValueRow label={t('operator.order.readyBy')} value={formatDayTime(readyBy)} />
        )}
      </Column>
    </Card>
  );
}
