import { useOrder } from '../../../queries/orders';
import { getApiError } from '../../../services/api/errors';

export function useJob(orderId: string) {
  const query = useOrder(orderId);
  // A courier loses read access to a released or reassigned order, while the cache still holds its last copy.
  return { query, isReassigned: getApiError(query.error)?.status === 404 };
}
