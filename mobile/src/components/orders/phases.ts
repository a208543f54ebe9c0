import type { OrderSummary } from '../../services/api/generated';
import type { IllustrationName } from '../illustrations/Illustration';
import { getDisplayStatus, hasBeenPaid, isIronOnly } from './displayStatus';

export const STEPS = ['booked', 'pickup', 'cleaning', 'return', 'done'] as const;

/** `step` is null for an order that ended without a delivery. */
type PhaseAppearance = { step: (typeof STEPS)[number] | null; illustration: IllustrationName };

/** A phase is an order status, subdivided where the customer or the partner needs a different message. */
export const PHASES = {
  requested: { step: 'booked', illustration: 'waiting' },
  accepted: { step: 'booked', illustration: 'booked' },
  assignment_late: { step: 'booked', illustration: 'waiting' },
  courier_assigned: { step: 'pickup', illustration: 'pickup' },
  pickup_late: { step: 'pickup', illustration: 'pickup' },
  pickup_arrived: { step: 'pickup', illustration: 'pickup' },
  approval_pending: { step: 'pickup', illustration: 'weighing' },
  reweigh_requested: { step: 'pickup', illustration: 'weighing' },
  payment_due: { step: 'pickup', illustration: 'wallet' },
  payment_pending: { step: 'pickup', illustration: 'wallet' },
  picked_up: { step: 'pickup', illustration: 'pickup' },
  at_partner: { step: 'cleaning', illustration: 'cleaning' },
  washing: { step: 'cleaning', illustration: 'cleaning' },
  ironing: { step: 'cleaning', illustration: 'cleaning' },
  cleaning_late: { step: 'cleaning', illustration: 'cleaning' },
  ready: { step: 'return', illustration: 'done' },
  return_assigned: { step: 'return', illustration: 'return' },
  out_for_delivery: { step: 'return', illustration: 'return' },
  return_arrived: { step: 'return', illustration: 'return' },
  delivery_failed: { step: 'return', illustration: 'waiting' },
  delivered: { step: 'done', illustration: 'done' },
  completed: { step: 'done', illustration: 'done' },
  cancelled: { step: null, illustration: 'cancelled' },
  declined: { step: null, illustration: 'cancelled' },
  closed: { step: null, illustration: 'cancelled' },
} satisfies Record<string, PhaseAppearance>;

export type OrderPhase = keyof typeof PHASES;

export type PhaseDescription = { phase: OrderPhase; title: string; message: string };

/** The phases in which the courier waits for the customer to act in the app. */
export const ACTION_PHASES: OrderPhase[] = ['approval_pending', 'payment_due', 'payment_pending'];

export function getOrderPhase(order: OrderSummary, isLate: boolean): OrderPhase {
  const status = getDisplayStatus(order);
  switch (status) {
    case 'accepted':
      return isLate ? 'assignment_late' : status;
    case 'courier_assigned':
      if (order.priceApproval === 'pending') return 'approval_pending';
      if (order.priceApproval === 'reweigh_requested') return 'reweigh_requested';
      if (order.arrivedAt) return 'pickup_arrived';
      return isLate ? 'pickup_late' : status;
    case 'picked_up':
      if (order.payment.state === 'pending') return 'payment_pending';
      return hasBeenPaid(order) ? status : 'payment_due';
    case 'at_partner':
    case 'washing':
      if (isLate) return 'cleaning_late';
      return status === 'washing' && isIronOnly(order) ? 'ironing' : status;
    case 'ready':
      return order.leg ? 'return_assigned' : status;
    case 'out_for_delivery':
      if (order.arrivedAt) return 'return_arrived';
      return order.hasFailedDelivery ? 'delivery_failed' : status;
    default:
      return status;
  }
}
