import { useTranslation } from 'react-i18next';

import { Card, ListRow, ServiceTile } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { sizes } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function BookingCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatSlot } = useFormat();
  const { formatService, formatEstimate } = useOrderText();
  const { address, notes } = order;
  return (
    <Card isDivided>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} size={sizes.touchTarget} />}
        title={formatService(order)}
        subtitle={t('orders.weighing.estimate', { quantity: formatEstimate(order) })}
      />
      <ListRow icon="time-outline" title={formatSlot(order.slotStart)} subtitle={t('orders.detail.pickupTime')} />
      <ListRow
        icon="location-outline"
        title={address.text ?? address.district}
        subtitle={joinDetails(address.label, address.note)}
      />
      {notes ? <ListRow icon="document-text-outline" title={t('orders.detail.notes')} subtitle={notes} /> : null}
    </Card>
  );
}
