import { useIdempotencyKey } from '../hooks/useIdempotencyKey';
import { abandonPayment, payOrder, type PayRequest } from '../services/api/generated';
import { useOrderAction } from './orderActions';
import type { Order } from './orders';
import { invalidateTags } from './queryClient';

function refreshWallet(): void {
  void invalidateTags('wallet');
}

export function usePayOrder({ id, updatedAt }: Order) {
  const sendWithKey = useIdempotencyKey();
  // `updatedAt` renews the key when the outcome of a timed-out request arrives through a refetch of the order.
  const sendPayment = (body: PayRequest) =>
    sendWithKey((key) =>
      payOrder({ path: { id }, body, headers: { 'Idempotency-Key': `${key}/${updatedAt}` } }),
    ).finally(refreshWallet);
  return useOrderAction(sendPayment, { skipErrorToast: true });
}

export function useAbandonPayment(id: string) {
  return useOrderAction(() => abandonPayment({ path: { id } }).finally(refreshWallet), { skipErrorToast: true });
}
