import { useState } from 'react';

import { useOrder } from '../../../queries/orders';
import { getApiError } from '../../../services/api/errors';

export function useJob(orderId: string) {
  const query = useOrder(orderId);
  const [returnLegOrderId, setReturnLegOrderId] = useState<string | null>(null);
  if (query.data?.leg === 'return' && returnLegOrderId !== orderId) setReturnLegOrderId(orderId);

  // A courier loses read access to a released or reassigned order, while the cache still holds its last copy.
  const hasLostAccess = getApiError(query.error)?.status === 404;
  // The courier of the pickup keeps read access, so only the change of `leg` reveals a reassigned return.
  const hasLostReturnLeg = returnLegOrderId === orderId && query.data?.leg === null && query.data.courier === null;

  return { query, isReassigned: hasLostAccess || hasLostReturnLeg };
}
