import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, ListRow, ServiceTile } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { getPageItems } from '../../../queries/cursorQuery';
import { ACTIVE_STATUSES, STATUSES_BY_GROUP, useOrders } from '../../../queries/orders';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { ActiveOrderCard } from './ActiveOrderCard';
import { useNavigationActions } from './useNavigationActions';

const MAX_ACTIVE_CARD_COUNT = 2;

function compareByUrgency(first: OrderSummary, second: OrderSummary): number {
  const getUrgency = (order: OrderSummary) => Number(order.leg !== null) + Number(order.courierWaitsUntil !== null);
  return getUrgency(second) - getUrgency(first);
}

function ReorderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { label, onPress } = useNavigationActions(order).reorder;
  const { formatService, formatOrderQuantity } = useOrderText();
  return (
    <Card padding="md" accessibilityLabel={t('orders.home.lastOrder')}>
      <ListRow
        leading={<ServiceTile kind={order.serviceKind} />}
        title={order.partner.name}
        titleLines={2}
        subtitle={joinDetails(formatService(order), formatOrderQuantity(order))}
        trailing={<Button variant="outline" size="small" label={label} onPress={onPress} />}
      />
    </Card>
  );
}

/** Shows the most urgent active orders, and a shortcut that repeats the last delivered order. */
export function HomeOrders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeOrders = getPageItems(useOrders({ status: ACTIVE_STATUSES }).data).sort(compareByUrgency);
  const finishedOrders = getPageItems(useOrders({ status: STATUSES_BY_GROUP.finished, limit: 5 }).data);
  const lastDeliveredOrder = finishedOrders.find(({ deliveredAt }) => deliveredAt !== null);
  if (activeOrders.length === 0 && !lastDeliveredOrder) return null;

  return (
    <Column gap="md">
      {activeOrders.slice(0, MAX_ACTIVE_CARD_COUNT).map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {activeOrders.length > MAX_ACTIVE_CARD_COUNT && (
        <Button
          variant="link"
          label={t('orders.home.seeAll')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Tabs', { screen: 'Orders' })}
        />
      )}
      {lastDeliveredOrder && <ReorderCard order={lastDeliveredOrder} />}
    </Column>
  );
}
