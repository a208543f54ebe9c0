import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  acceptJob,
  collectFromPartner,
  deliverToCustomer,
  deliverToPartner,
  listActiveJobs,
  listOpenJobs,
  listOrders,
  previewPrice,
  recordArrival,
  recordFailedDelivery,
  releaseJob,
  returnUnpaidBag,
  weighOrder,
  type DeliverRequest,
  type MeasurementRequest,
  type WeighRequest,
} from '../services/api/generated';
import {
  listActiveJobsQueryKey,
  listOpenJobsQueryKey,
  listOrdersQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import type { Point } from '../utils/point';
import { createCursorQueryOptions, getPageItems, mapPages } from './cursorQuery';
import { useOrderAction } from './orderActions';
import { invalidateTags, queryClient } from './queryClient';

const INLINE_ERROR_META = { skipErrorToast: true };

export function useOpenJobs({ lat, lng }: Point) {
  // Each position has its own key. Only the current one stays in the persisted cache, for the next start.
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: listOpenJobsQueryKey({ query: { lat, lng } }) }),
    [lat, lng],
  );
  return useInfiniteQuery({
    ...createCursorQueryOptions(listOpenJobsQueryKey({ query: { lat, lng } }), ({ cursor, signal }) =>
      listOpenJobs({ query: { lat, lng, cursor }, signal }),
    ),
    placeholderData: keepPreviousData,
  });
}

export function useActiveJobs() {
  return useInfiniteQuery(
    createCursorQueryOptions(listActiveJobsQueryKey(), ({ cursor, signal }) =>
      listActiveJobs({ query: { cursor }, signal }),
    ),
  );
}

export function useActiveJobCount(): number {
  return getPageItems(useActiveJobs().data).length;
}

/** Filters by `leg`, because a status does not tell this courier's return leg from another courier's. */
export function useFinishedJobs() {
  return useInfiniteQuery({
    ...createCursorQueryOptions(listOrdersQueryKey(), ({ cursor, signal }) =>
      listOrders({ query: { cursor }, signal }),
    ),
    select: (data) => mapPages(data, (orders) => orders.filter(({ leg }) => leg === null)),
  });
}

export function usePricePreview(id: string, body: MeasurementRequest | null) {
  return useQuery({
    queryKey: ['pricePreview', id, body],
    queryFn: body ? async ({ signal }) => (await previewPrice({ path: { id }, body, signal })).data : skipToken,
    placeholderData: keepPreviousData,
    // Each measurement has its own key, which must stay out of the persisted cache.
    gcTime: 0,
    // A query paused while offline would keep showing the previous measurement's price.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

export function useAcceptJob() {
  return useOrderAction((id: string) => acceptJob({ path: { id } }));
}

export function useReleaseJob(id: string) {
  return useOrderAction((reason: string) => releaseJob({ path: { id }, body: { reason } }), INLINE_ERROR_META);
}

export function useRecordArrival(id: string) {
  return useOrderAction(() => recordArrival({ path: { id } }));
}

export function useWeighOrder(id: string) {
  return useOrderAction((body: WeighRequest) => weighOrder({ path: { id }, body }), INLINE_ERROR_META);
}

export function useReturnUnpaidBag(id: string) {
  return useOrderAction(() => returnUnpaidBag({ path: { id } }), INLINE_ERROR_META);
}

export function useDeliverToPartner(id: string) {
  return useOrderAction(() => deliverToPartner({ path: { id } }), INLINE_ERROR_META);
}

export function useCollectFromPartner(id: string) {
  return useOrderAction(() => collectFromPartner({ path: { id } }), INLINE_ERROR_META);
}

export function useDeliverToCustomer(id: string) {
  function sendProof(body: DeliverRequest) {
    return deliverToCustomer({ path: { id }, body }).catch((error: unknown) => {
      // A refused code decrements `deliveryCodeAttemptsLeft` without a socket event.
      void invalidateTags('orders');
      throw error;
    });
  }
  return useOrderAction(sendProof, INLINE_ERROR_META);
}

export function useRecordFailedDelivery(id: string) {
  return useOrderAction(
    (reason: string) => recordFailedDelivery({ path: { id }, body: { reason } }),
    INLINE_ERROR_META,
  );
}
