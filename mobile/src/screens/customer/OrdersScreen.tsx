import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonsSkeleton, EmptyState, PagedList, Screen, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OrderCardsSkeleton } from '../../components/orders/OrderCardsSkeleton';
import { StatusFilter } from '../../components/orders/StatusFilter';
import { sizes } from '../../constants/theme';
import { STATUSES_BY_GROUP, type StatusGroup, useOrders } from '../../queries/orders';
import { CustomerOrderCard } from './orders/CustomerOrderCard';

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<StatusGroup>('all');
  const query = useOrders({ status: STATUSES_BY_GROUP[filter] });

  return (
    <Screen header={<TabHeader title={t('orders.list.title')} trailing={<NotificationBell />} />}>
      <PagedList
        query={query}
        header={<StatusFilter value={filter} onChange={setFilter} />}
        skeleton={
          <OrderCardsSkeleton>
            <ButtonsSkeleton height={sizes.touchTarget} />
          </OrderCardsSkeleton>
        }
        empty={
          <EmptyState
            illustration="orders"
            title={t(`orders.list.empty.${filter}.title`)}
            message={t(`orders.list.empty.${filter}.message`)}
            action={{ label: t('orders.list.bookPickup'), onPress: () => navigation.navigate('ComparePartners') }}
          />
        }
        renderItem={(order) => <CustomerOrderCard order={order} />}
      />
    </Screen>
  );
}
