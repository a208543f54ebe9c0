import { useMutation, type MutationMeta } from '@tanstack/react-query';

import { getApiError } from '../services/api/errors';
import {
  approvePrice,
  cancelOrder,
  completeOrder,
  requestReweigh,
  reviewOrder,
  type OrderResponse,
  type ReviewRequest,
} from '../services/api/generated';
import { storeOrder } from './orders';
import { invalidateTags } from './queryClient';

/** Returns a mutation for a request that responds with the changed order. */
export function useOrderAction<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: OrderResponse }>,
  meta?: MutationMeta,
) {
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess(order) {
      storeOrder(order);
      void invalidateTags('orders', 'jobs');
    },
    onError(error) {
      // Status 409 means that the cached order is stale.
      if (getApiError(error)?.status === 409) void invalidateTags('orders', 'jobs');
    },
    meta,
  });
}

export function useCancelOrder(id: string) {
  return useOrderAction((reason: string | undefined) => cancelOrder({ path: { id }, body: { reason } }), {
    skipErrorToast: true,
  });
}

export function useApprovePrice(id: string) {
  return useOrderAction((expectedTotal: number) => approvePrice({ path: { id }, body: { expectedTotal } }));
}

export function useRequestReweigh(id: string) {
  return useOrderAction(() => requestReweigh({ path: { id } }));
}

export function useCompleteOrder(id: string) {
  return useOrderAction(() => completeOrder({ path: { id } }));
}

export function useReviewOrder(id: string) {
  async function sendReview(body: ReviewRequest) {
    const response = await reviewOrder({ path: { id }, body });
    void invalidateTags('partners');
    return response;
  }
  return useOrderAction(sendReview, { skipErrorToast: true });
}
