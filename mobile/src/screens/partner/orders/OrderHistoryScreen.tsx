import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, EmptyState, PagedList, Screen, SearchField, StackHeader } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { ACTIVE_STATUSES, useOrders } from '../../../queries/orders';
import type { OrderStatus } from '../../../services/api/generated';

const FILTERS = ['all', 'active', 'finished', 'cancelled'] as const;

type Filter = (typeof FILTERS)[number];

const STATUSES_BY_FILTER: Record<Filter, OrderStatus[] | undefined> = {
  all: undefined,
  active: ACTIVE_STATUSES,
  finished: ['delivered', 'completed'],
  cancelled: ['cancelled', 'declined'],
};

export function OrderHistoryScreen({ navigation }: ScreenProps<'OrderHistory'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const options = FILTERS.map((value) => ({ value, label: t(`partner.history.filters.${value}`) }));
  const emptyKind = query ? 'noMatch' : 'empty';

  return (
    <Screen
      header={
        <StackHeader title={t('partner.history.title')}>
          <SearchField isOnHeader label={t('partner.history.search')} value={searchText} onChangeText={setSearchText} />
        </StackHeader>
      }
    >
      <PagedList
        query={useOrders({ status: STATUSES_BY_FILTER[filter], query })}
        header={<ChipGroup label={t('partner.history.filter')} options={options} value={filter} onChange={setFilter} />}
        empty={
          <EmptyState
            illustration={query ? 'search' : 'orders'}
            title={t(`partner.history.${emptyKind}Title`)}
            message={t(`partner.history.${emptyKind}Message`)}
          />
        }
        renderItem={(order) => (
          <OrderCard
            order={order}
            title={order.customer.name}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
