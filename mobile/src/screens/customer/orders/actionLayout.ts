import { hasChat } from '../../../components/orders/displayStatus';
import { useCurrentUser } from '../../../queries/session';
import type { CloseReason, OrderSummary } from '../../../services/api/generated';

const MAX_SECONDARY_COUNT = 2;
const PARTNER_CLOSE_REASONS: (CloseReason | null)[] = ['partner_declined', 'partner_timeout', 'partner_cancelled'];

function hasEnded({ deliveredAt, closeReason }: OrderSummary): boolean {
  return deliveredAt !== null || closeReason !== null;
}

function getAvailability(order: OrderSummary, canBook: boolean) {
  const { allowedActions, closeReason, payment } = order;
  const wasRefusedByPartner = PARTNER_CLOSE_REASONS.includes(closeReason);
  return {
    approve: allowedActions.includes('approve_price'),
    reweigh: allowedActions.includes('request_reweigh'),
    pay: allowedActions.includes('pay'),
    continuePayment: payment.state === 'pending',
    rate: allowedActions.includes('review'),
    confirm: allowedActions.includes('complete'),
    chooseAnother: canBook && wasRefusedByPartner,
    reorder: canBook && hasEnded(order) && !wasRefusedByPartner && closeReason !== 'lost',
    receipt: Boolean(payment.paidAt),
    chat: hasChat(order),
    complain: allowedActions.includes('complain'),
    cancel: allowedActions.includes('cancel'),
  };
}

export type CustomerAction = keyof ReturnType<typeof getAvailability>;

type ActionLayout = {
  primary: CustomerAction | undefined;
  /** The row of footer buttons below `primary`. */
  secondary: CustomerAction[];
  /** The remaining actions, listed at the end of the screen. */
  overflow: CustomerAction[];
};

/** In priority order. */
const PRIMARY_ACTIONS: CustomerAction[] = [
  'approve',
  'pay',
  'continuePayment',
  'rate',
  'confirm',
  'chooseAnother',
  'reorder',
];

function listSecondaryCandidates(order: OrderSummary, primary?: CustomerAction): CustomerAction[] {
  if (primary === 'approve') return ['reweigh', 'cancel'];
  if (hasEnded(order)) return ['complain', 'confirm', 'reorder', 'receipt'];
  // The delivery code fills the footer during the return leg.
  if (primary || order.status === 'out_for_delivery') return [];
  return [order.allowedActions.includes('cancel') ? 'cancel' : 'complain', 'chat'];
}

/** Assigns each action that `order` offers to exactly one position on the detail screen. */
export function useActionLayout(order: OrderSummary): ActionLayout {
  const availability = getAvailability(order, useCurrentUser().status !== 'suspended');
  const primary = PRIMARY_ACTIONS.find((action) => availability[action]);
  const remainingActions = (Object.keys(availability) as CustomerAction[]).filter(
    (action) => availability[action] && action !== primary,
  );
  const secondary = listSecondaryCandidates(order, primary)
    .filter((action) => remainingActions.includes(action))
    .slice(0, MAX_SECONDARY_COUNT);
  return { primary, secondary, overflow: remainingActions.filter((action) => !secondary.includes(action)) };
}
