import { useInfiniteQuery, useIsFetching, useQuery, type InfiniteData, type QueryFilters } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  listOrders,
  type ListOrdersData,
  type OrderEventResponse,
  type OrderResponse,
  type OrderStatus,
  type OrderSummary,
} from '../services/api/generated';
import {
  getOrderOptions,
  getOrderQueryKey,
  listOrdersQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions, getPageItems, isCursorQueryKey, mapPages, type CursorPage } from './cursorQuery';
import { hasAnyTag, queryClient } from './queryClient';

/** `events` is undefined while only a list's copy of the order is available. */
export type Order = OrderSummary & { events?: OrderEventResponse[] };

type OrderFilter = Omit<NonNullable<ListOrdersData['query']>, 'cursor'>;
type OrderPages = InfiniteData<CursorPage<OrderSummary>>;

export const ACTIVE_STATUSES: OrderStatus[] = [
  'requested',
  'accepted',
  'courier_assigned',
  'picked_up',
  'at_partner',
  'washing',
  'ready',
  'out_for_delivery',
];

export type StatusGroup = 'all' | 'active' | 'finished' | 'cancelled';

export const STATUSES_BY_GROUP: Record<StatusGroup, OrderStatus[] | undefined> = {
  all: undefined,
  active: ACTIVE_STATUSES,
  finished: ['delivered', 'completed'],
  cancelled: ['cancelled', 'declined'],
};

/** Also matches the list of open jobs, whose item ids never equal an order id. */
const ORDER_LIST_FILTERS: QueryFilters = {
  predicate: ({ queryKey }) => hasAnyTag(queryKey, ['orders', 'jobs']) && isCursorQueryKey(queryKey),
};

export function useOrders(filter: OrderFilter = {}) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(listOrdersQueryKey({ query: filter }), ({ cursor, signal }) =>
      listOrders({ query: { ...filter, cursor }, signal }),
    ),
    // Each search text has its own key, which must stay out of the persisted cache.
    ...(filter.query !== undefined && { gcTime: 0 }),
  });
}

function compareNewestFirst(first: OrderSummary, second: OrderSummary): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

function findListedOrder(orderId: string): OrderSummary | undefined {
  return queryClient
    .getQueriesData<OrderPages>(ORDER_LIST_FILTERS)
    .flatMap(([, pages]) => getPageItems(pages).filter(({ id }) => id === orderId))
    .sort(compareNewestFirst)[0];
}

/** Returns the order's query. Its data is a cached list's copy while that is newer than the cached detail. */
export function useOrder(orderId: string) {
  const query = useQuery(getOrderOptions({ path: { id: orderId } }));
  const data = useMemo((): Order | undefined => {
    const listedOrder = findListedOrder(orderId);
    if (!query.data || !listedOrder) return query.data ?? listedOrder;
    return compareNewestFirst(listedOrder, query.data) < 0 ? { ...query.data, ...listedOrder } : query.data;
  }, [orderId, query.data]);
  return { ...query, data };
}

export function useIsOrderFetching(orderId: string): boolean {
  return useIsFetching({ queryKey: getOrderQueryKey({ path: { id: orderId } }) }) > 0;
}

/** Writes `order` to its own query and to every cached list that contains it. */
export function storeOrder(order: OrderResponse): void {
  queryClient.setQueryData(getOrderQueryKey({ path: { id: order.id } }), order);
  const replaceOrder = (item: OrderSummary) => (item.id === order.id ? order : item);
  queryClient.setQueriesData<OrderPages>(
    ORDER_LIST_FILTERS,
    (data) => data && mapPages(data, (items) => items.map(replaceOrder)),
  );
}
