import { useTranslation } from 'react-i18next';

import { EmptyState, KeyValueRow, KeyValueRowsSkeleton, PagedList, Screen, StackHeader } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { OrderCardsSkeleton } from '../../../components/orders/OrderCardsSkeleton';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useOrders } from '../../../queries/orders';
import { getFirstName } from '../../../utils/getFirstName';
import { joinDetails } from '../../../utils/joinDetails';

export function InboundOrdersScreen({ navigation }: ScreenProps<'InboundOrders'>) {
  const { t } = useTranslation();
  const { formatSlot } = useFormat();
  return (
    <Screen header={<StackHeader title={t('partner.inbound.title')} />}>
      <PagedList
        query={useOrders({ status: ['accepted', 'courier_assigned', 'picked_up'], sort: 'oldest' })}
        skeleton={
          <OrderCardsSkeleton>
            <KeyValueRowsSkeleton count={2} />
          </OrderCardsSkeleton>
        }
        empty={
          <EmptyState
            illustration="pickup"
            title={t('partner.inbound.emptyTitle')}
            message={t('partner.inbound.emptyMessage')}
            action={{
              label: t('partner.incoming.view'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Incoming' }),
            }}
          />
        }
        renderItem={(order) => (
          <OrderCard
            order={order}
            title={order.customer.name}
            hasCreationDate={false}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          >
            {order.status !== 'picked_up' && (
              <KeyValueRow label={t('partner.incoming.pickup')} value={formatSlot(order.slotStart)} />
            )}
            {order.courier && (
              <KeyValueRow
                label={t('common.roles.courier')}
                value={joinDetails(getFirstName(order.courier.name), order.courier.vehiclePlate)}
              />
            )}
          </OrderCard>
        )}
      />
    </Screen>
  );
}
