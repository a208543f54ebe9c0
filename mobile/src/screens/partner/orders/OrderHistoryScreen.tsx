import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, SearchField, StackHeader } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { OrderCardsSkeleton } from '../../../components/orders/OrderCardsSkeleton';
import { StatusFilter } from '../../../components/orders/StatusFilter';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { STATUSES_BY_GROUP, type StatusGroup, useOrders } from '../../../queries/orders';

function getEmptyKind(query: string | undefined, filter: StatusGroup) {
  if (query) return 'noMatch';
  return filter === 'all' ? 'empty' : 'filtered';
}

export function OrderHistoryScreen({ navigation }: ScreenProps<'OrderHistory'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StatusGroup>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const emptyKind = getEmptyKind(query, filter);
  const resetAction = { label: t(query ? 'common.field.clearSearch' : 'common.seeAll'), onPress: clearFilters };
  const incomingAction = {
    label: t('partner.incoming.view'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Incoming' }),
  };

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen
      header={
        <StackHeader title={t('partner.history.title')}>
          <SearchField label={t('partner.history.search')} value={searchText} onChangeText={setSearchText} />
        </StackHeader>
      }
    >
      <PagedList
        query={useOrders({ status: STATUSES_BY_GROUP[filter], query })}
        header={<StatusFilter value={filter} onChange={setFilter} />}
        skeleton={<OrderCardsSkeleton />}
        empty={
          <EmptyState
            illustration={query ? 'search' : 'orders'}
            title={t(`partner.history.${emptyKind}Title`)}
            message={t(`partner.history.${emptyKind}Message`)}
            action={emptyKind === 'empty' ? incomingAction : resetAction}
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
