import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ChipGroup, EmptyState, Footnote, PagedList, Row } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { getPageItems } from '../../../queries/cursorQuery';
import { useOrderSearch, useTransferSearch } from '../../../queries/operatorOrders';
import { ACTIVE_STATUSES } from '../../../queries/orders';
import type { OrderStatus, OrderSummary } from '../../../services/api/generated';
import { TransferResults } from './TransferResults';

const FILTERS = ['all', 'active', 'finished', 'ended'] as const;

type Filter = (typeof FILTERS)[number];

const STATUSES_BY_FILTER: Record<Filter, OrderStatus[] | undefined> = {
  all: undefined,
  active: ACTIVE_STATUSES,
  finished: ['delivered', 'completed'],
  ended: ['cancelled', 'declined'],
};

function OrderResult({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OrderCard
      order={order}
      title={order.customer.name}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Footnote icon="storefront-outline" message={order.partner.name} />
      {order.overdueReason && (
        <Row>
          <Badge tone="danger" icon="alarm-outline" label={t(`operator.overdueReasons.${order.overdueReason}`)} />
        </Row>
      )}
    </OrderCard>
  );
}

/** The transfers and orders that match `query`, or all orders when it is empty. */
export function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const transferQuery = useTransferSearch(query);
  const options = FILTERS.map((value) => ({ value, label: t(`operator.search.filters.${value}`) }));

  function clearSearch(): void {
    setFilter('all');
    onClear();
  }

  const emptyState =
    getPageItems(transferQuery.data).length > 0 ? (
      <Footnote icon="receipt-outline" message={t('operator.search.emptyTitle')} />
    ) : (
      <EmptyState
        illustration="search"
        title={t('operator.search.emptyTitle')}
        message={t('operator.search.emptyMessage')}
        action={query || filter !== 'all' ? { label: t('common.field.clearSearch'), onPress: clearSearch } : undefined}
      />
    );
  return (
    <PagedList
      query={useOrderSearch({ query, status: STATUSES_BY_FILTER[filter] })}
      header={
        <>
          <TransferResults query={transferQuery} />
          <ChipGroup label={t('operator.search.filter')} options={options} value={filter} onChange={setFilter} />
        </>
      }
      renderItem={(order) => <OrderResult order={order} />}
      empty={emptyState}
    />
  );
}
