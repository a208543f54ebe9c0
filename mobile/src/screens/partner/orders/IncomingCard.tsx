import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, Countdown, Divider, KeyValueRow, ListRow, ServiceTile } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useFormat } from '../../../hooks/useFormat';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import { joinDetails } from '../../../utils/joinDetails';
import { AnswerButtons } from './AnswerButtons';
import { CustomerNote } from './CustomerNote';

export function IncomingCard({ order, onDecline }: { order: OrderSummary; onDecline: () => void }) {
  const { t } = useTranslation();
  const { formatDistance, formatRupiah, formatSlot } = useFormat();
  const { formatService, formatOrderQuantity } = useOrderText();
  const navigation = useNavigation();
  return (
    <Card variant="elevated" accessibilityLabel={order.code}>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} />}
        title={formatService(order)}
        titleVariant="strong"
        subtitle={joinDetails(
          getFirstName(order.customer.name),
          order.address.district,
          formatDistance(order.distanceKm),
        )}
        trailing={order.acceptBy && <Countdown deadline={order.acceptBy} />}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
      <Divider />
      <Column gap="sm">
        <KeyValueRow label={t('partner.incoming.order')} value={joinDetails(order.code, formatOrderQuantity(order))} />
        <KeyValueRow label={t('partner.incoming.pickup')} value={formatSlot(order.slotStart)} />
        <KeyValueRow label={t('partner.order.estimatedEarning')} value={formatRupiah(order.subtotal)} />
      </Column>
      {order.notes && <CustomerNote text={order.notes} numberOfLines={3} />}
      <AnswerButtons order={order} onDecline={onDecline} />
    </Card>
  );
}
