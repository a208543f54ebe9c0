import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, Footnote, PagedList, Row, TextSkeleton } from '../../../components';
import { OrderCard } from '../../../components/orders/OrderCard';
import { OrderCardsSkeleton } from '../../../components/orders/OrderCardsSkeleton';
import { StatusFilter } from '../../../components/orders/StatusFilter';
import { getPageItems } from '../../../queries/cursorQuery';
import { useOrderSearch, useTransferSearch } from '../../../queries/operatorOrders';
import { STATUSES_BY_GROUP, type StatusGroup } from '../../../queries/orders';
import type { OrderSummary } from '../../../services/api/generated';
import { TransferResults } from './TransferResults';

function OrderResult({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OrderCard
      order={order}
      title={order.customer.name}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Footnote icon="storefront-outline" message={order.partner.name} numberOfLines={1} />
      {order.overdueReason && (
        <Row>
          <Badge tone="danger" icon="alarm-outline" label={t(`operator.overdueReasons.${order.overdueReason}`)} />
        </Row>
      )}
    </OrderCard>
  );
}

type NoOrdersProps = { query: string; filter: StatusGroup; onClear: () => void };

function NoOrders({ query, filter, onClear }: NoOrdersProps) {
  const { t } = useTranslation();
  const sharedProps = { illustration: 'search', title: t('operator.search.emptyTitle') } as const;
  if (query) {
    const action = { label: t('common.field.clearSearch'), onPress: onClear };
    return <EmptyState {...sharedProps} message={t('operator.search.emptyMessage')} action={action} />;
  }
  if (filter !== 'all') {
    const action = { label: t('common.seeAll'), onPress: onClear };
    return <EmptyState {...sharedProps} message={t('operator.search.emptyFilterMessage')} action={action} />;
  }
  return <EmptyState {...sharedProps} message={t('operator.search.noOrdersMessage')} />;
}

/** The transfers and orders that match `query`, or all orders when it is empty. */
export function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StatusGroup>('all');
  const transferQuery = useTransferSearch(query);

  function clearSearch(): void {
    setFilter('all');
    onClear();
  }

  const emptyState =
    getPageItems(transferQuery.data).length > 0 ? (
      <Footnote icon="receipt-outline" message={t('operator.search.emptyTitle')} />
    ) : (
      <NoOrders query={query} filter={filter} onClear={clearSearch} />
    );
  return (
    <PagedList
      query={useOrderSearch({ query, status: STATUSES_BY_GROUP[filter] })}
      header={
        <>
          <TransferResults query={transferQuery} />
          <StatusFilter value={filter} onChange={setFilter} />
        </>
      }
      renderItem={(order) => <OrderResult order={order} />}
      skeleton={
        <OrderCardsSkeleton>
          <TextSkeleton variant="caption" width="30%" />
        </OrderCardsSkeleton>
      }
      empty={emptyState}
    />
  );
}
