import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useIdempotencyKey } from '../hooks/useIdempotencyKey';
import { getApiError } from '../services/api/errors';
import { createOrder, quoteOrder, type CreateOrderRequest, type QuoteRequest } from '../services/api/generated';
import { storeOrder } from './orders';
import { invalidateTags } from './queryClient';

export function useQuote(body: QuoteRequest | undefined) {
  return useQuery({
    // A POST operation has no generated query key. A quote depends on the shop's prices and on the balance.
    queryKey: [{ _id: 'quoteOrder', tags: ['partners', 'wallet'], body }],
    queryFn: body ? async ({ signal }) => (await quoteOrder({ body, signal })).data : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useCreateOrder() {
  const sendWithKey = useIdempotencyKey();
  return useMutation({
    mutationFn: async (body: CreateOrderRequest) =>
      (await sendWithKey((key) => createOrder({ body, headers: { 'Idempotency-Key': key } }))).data,
    onSuccess(order) {
      storeOrder(order);
      void invalidateTags('orders');
    },
    onError(error) {
      // A refusal means that the cached shop, slots or quote are stale.
      if (getApiError(error)) void invalidateTags('partners');
    },
    meta: { skipErrorToast: true },
  });
}
