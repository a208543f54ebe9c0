import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, ListRow, Row, ServiceTile } from '../../../components';
import { joinDetails, useOrderText } from '../../../components/orders/useOrderText';
import { useUnreadMessageCounter } from '../../../queries/chat';
import type { Leg, OrderSummary } from '../../../services/api/generated';
import { JobHeadline } from '../shared/JobHeadline';
import { RouteStops, sortStops } from '../shared/RouteStops';
import { usePhaseText } from '../shared/usePhaseText';

export function ActiveJobCard({ order, leg }: { order: OrderSummary; leg: Leg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrderQuantity } = useOrderText();
  const { title } = usePhaseText(order);
  const countUnread = useUnreadMessageCounter();
  const unreadCount = countUnread(order.id);
  const [origin, destination] = sortStops(
    leg,
    { name: order.customer.name, details: joinDetails(order.address.text, order.address.district) },
    { name: order.partner.name, details: order.partner.addressText },
  );

  return (
    <Card variant="elevated" onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <JobHeadline leg={leg} slotStart={order.slotStart} pay={order.legPay} />
      <RouteStops origin={origin} destination={destination} />
      <Divider />
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} />}
        title={title}
        titleVariant="strong"
        subtitle={joinDetails(order.code, formatOrderQuantity(order))}
        hasChevron
      />
      {unreadCount > 0 && (
        <Row>
          <Badge tone="warning" icon="chatbubble" label={t('orders.unreadMessages', { count: unreadCount })} />
        </Row>
      )}
    </Card>
  );
}
