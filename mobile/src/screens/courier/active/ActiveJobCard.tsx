import { useNavigation } from '@react-navigation/native';

import { Card, Divider, ListRow, ServiceTile } from '../../../components';
import { UnreadMessagesBadge } from '../../../components/chat/UnreadMessagesBadge';
import { useOrderText } from '../../../components/orders/useOrderText';
import type { Leg, OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { JobHeadline } from '../shared/JobHeadline';
import { RouteStops, sortStops } from '../shared/RouteStops';
import { usePhaseText } from '../shared/usePhaseText';

export function ActiveJobCard({ order, leg }: { order: OrderSummary; leg: Leg }) {
  const navigation = useNavigation();
  const { formatOrderQuantity } = useOrderText();
  const { title } = usePhaseText(order);
  const hasBag = order.status === 'picked_up' || order.status === 'out_for_delivery';
  const [origin, destination] = sortStops(
    leg,
    { name: order.customer.name, details: joinDetails(order.address.text, order.address.district) },
    { name: order.partner.name, details: order.partner.addressText },
  );

  return (
    <Card variant="elevated" onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <JobHeadline leg={leg} slotStart={order.slotStart} pay={order.legPay} hasBag={hasBag} />
      <RouteStops origin={origin} destination={destination} />
      <Divider />
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} />}
        title={title}
        titleVariant="strong"
        titleLines={2}
        subtitle={joinDetails(order.code, formatOrderQuantity(order))}
        hasChevron
      />
      <UnreadMessagesBadge orderId={order.id} />
    </Card>
  );
}
