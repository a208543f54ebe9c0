import { useHasPassed } from '../../hooks/useHasPassed';
import type { OrderSummary } from '../../services/api/generated';
import { getOrderPhase, type OrderPhase } from './phases';

function getDueTime({ status, slotStart, slotEnd, readyBy }: OrderSummary): string | null {
  if (status === 'accepted') return slotStart;
  return status === 'courier_assigned' ? slotEnd : readyBy;
}

/** Follows the clock, because no event reports that `order` has become late. */
export function useCurrentPhase(order: OrderSummary): OrderPhase {
  return getOrderPhase(order, useHasPassed(getDueTime(order)));
}
