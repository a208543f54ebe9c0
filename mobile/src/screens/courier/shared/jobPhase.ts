import type { Order } from '../../../queries/orders';

export type JobPhase =
  | 'to_pickup'
  | 'at_pickup'
  | 'approval_pending'
  | 'reweigh_requested'
  | 'payment_due'
  | 'payment_pending'
  | 'payment_failed'
  | 'to_drop_off'
  | 'to_collection'
  | 'to_delivery'
  | 'at_delivery'
  | 'delivery_failed';

export type JobOutcome = 'dropped_off' | 'delivered' | 'cancelled' | 'closed' | 'reassigned';

const PHASE_BY_PAYMENT_STATE: Record<Order['payment']['state'], JobPhase> = {
  unpaid: 'payment_due',
  pending: 'payment_pending',
  failed: 'payment_failed',
  paid: 'to_drop_off',
  refunded: 'to_drop_off',
};

/** Describes an `order` whose `leg` is set. It selects text only; `allowedActions` selects the buttons. */
export function getJobPhase(order: Order): JobPhase {
  if (order.status === 'picked_up') return PHASE_BY_PAYMENT_STATE[order.payment.state];
  if (order.status === 'ready') return 'to_collection';
  if (order.status === 'out_for_delivery') {
    if (order.arrivedAt) return 'at_delivery';
    return order.hasFailedDelivery ? 'delivery_failed' : 'to_delivery';
  }
  if (order.priceApproval === 'pending') return 'approval_pending';
  if (order.priceApproval === 'reweigh_requested') return 'reweigh_requested';
  return order.arrivedAt ? 'at_pickup' : 'to_pickup';
}

/** Returns the action that the server allows the courier from `courierWaitsUntil`. */
export function getActionAfterWait({ status }: Order): 'return_unpaid' | 'cancel' {
  return status === 'picked_up' ? 'return_unpaid' : 'cancel';
}

export function hasWaitEnded(order: Order): boolean {
  return order.allowedActions.includes(getActionAfterWait(order));
}

/** Describes an `order` whose `leg` is null. Its `courier` is then set only if the reader was its last courier. */
export function getJobOutcome({ courier, status, deliveredAt, closeReason, readyBy }: Order): JobOutcome {
  if (status === 'cancelled') return 'cancelled';
  if (courier && deliveredAt) return 'delivered';
  if (courier && closeReason) return 'closed';
  return readyBy ? 'dropped_off' : 'reassigned';
}

export function isPaidOutcome(outcome: JobOutcome): boolean {
  return outcome === 'dropped_off' || outcome === 'delivered';
}
