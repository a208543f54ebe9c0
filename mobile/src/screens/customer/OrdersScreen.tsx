import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, PagedList, Screen, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { ACTIVE_STATUSES, useOrders } from '../../queries/orders';
import type { OrderStatus } from '../../services/api/generated';
import { CustomerOrderCard } from './orders/CustomerOrderCard';

const FILTERS = ['all', 'active', 'done', 'cancelled'] as const;

type Filter = (typeof FILTERS)[number];

const STATUSES_BY_FILTER: Record<Filter, OrderStatus[] | undefined> = {
  all: undefined,
  active: ACTIVE_STATUSES,
  done: ['delivered', 'completed'],
  cancelled: ['cancelled', 'declined'],
};

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>('all');
  const query = useOrders({ status: STATUSES_BY_FILTER[filter] });
  const options = FILTERS.map((value) => ({ value, label: t(`orders.list.filters.${value}`) }));

  return (
    <Screen header={<TabHeader title={t('orders.list.title')} trailing={<NotificationBell />} />}>
      <PagedList
        query={query}
        header={
          <ChipGroup label={t('orders.list.filterLabel')} options={options} value={filter} onChange={setFilter} />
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
