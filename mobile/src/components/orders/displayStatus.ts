import type { CloseReason, OrderStatus, OrderSummary, ServiceKind } from '../../services/api/generated';

export type StatusFields = { status: OrderStatus; closeReason?: CloseReason | null; serviceKind: ServiceKind };

export type DisplayStatus = OrderStatus | 'closed';

/** The API also reports `completed` for an order that was closed without a delivery. */
export function getDisplayStatus({ status, closeReason }: StatusFields): DisplayStatus {
  return status === 'completed' && closeReason ? 'closed' : status;
}

/** The `washing` status of such an order is displayed as ironing. */
export function isIronOnly({ serviceKind }: StatusFields): boolean {
  return serviceKind === 'iron_only';
}

/** Reads `payment.state`, because the API withholds `payment.paidAt` from partners. */
export function hasBeenPaid({ payment: { state } }: OrderSummary): boolean {
  return state === 'paid' || state === 'refunded';
}

export function hasEndedUnpaid(order: OrderSummary): boolean {
  return order.closeReason !== null && !hasBeenPaid(order);
}

/** The server opens chat, complaints and problem reports together, when the partner accepts. */
export function hasChat({ allowedActions }: OrderSummary): boolean {
  return allowedActions.includes('complain') || allowedActions.includes('report_problem');
}
