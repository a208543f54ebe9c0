import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIdempotencyKey } from '../hooks/useIdempotencyKey';
import {
  assignCourier,
  closeOrder,
  hideReview,
  listAssignableCouriers,
  readTranscript,
  refundOrder,
  searchOrders,
  searchTransfers,
  type CloseRequest,
  type OrderStatus,
  type RefundRequest,
} from '../services/api/generated';
import {
  getOperatorOrderDetailsOptions,
  listAssignableCouriersQueryKey,
  readTranscriptQueryKey,
  searchOrdersQueryKey,
  searchTransfersQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';
import { useOrderAction } from './orderActions';

const TRANSFER_PAGE_SIZE = 3;
const SHEET_META = { skipErrorToast: true };

export function useOrderSearch(filter: { query: string; status?: OrderStatus[] }) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(searchOrdersQueryKey({ query: filter }), ({ cursor, signal }) =>
      searchOrders({ query: { ...filter, cursor }, signal }),
    ),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useTransferSearch(query: string) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(searchTransfersQueryKey({ query: { query } }), ({ cursor, signal }) =>
      searchTransfers({ query: { query, cursor, limit: TRANSFER_PAGE_SIZE }, signal }),
    ),
    enabled: query !== '',
    gcTime: 0,
  });
}

export function useOperatorOrderDetails(id: string) {
  return useQuery({ ...getOperatorOrderDetailsOptions({ path: { id } }), gcTime: 0 });
}

/** The server records the request in the audit log. */
export function useTranscript(id: string) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(readTranscriptQueryKey({ path: { id } }), ({ cursor, signal }) =>
      readTranscript({ path: { id }, query: { cursor }, signal }),
    ),
    gcTime: 0,
  });
}

export function useAssignableCouriers(filter: { query: string; isOnline?: boolean }) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(listAssignableCouriersQueryKey({ query: filter }), ({ cursor, signal }) =>
      listAssignableCouriers({ query: { ...filter, cursor }, signal }),
    ),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useAssignCourier(id: string) {
  return useOrderAction((courierId: string) => assignCourier({ path: { id }, body: { courierId } }), SHEET_META);
}

export function useCloseOrder(id: string) {
  return useOrderAction((body: CloseRequest) => closeOrder({ path: { id }, body }), SHEET_META);
}

export function useRefundOrder(id: string) {
  const sendWithKey = useIdempotencyKey();
  return useOrderAction(
    (body: RefundRequest) =>
      sendWithKey((key) => refundOrder({ path: { id }, body, headers: { 'Idempotency-Key': key } })),
    SHEET_META,
  );
}

export function useHideReview(id: string) {
  return useOrderAction((note: string) => hideReview({ path: { id }, body: { note } }), SHEET_META);
}
