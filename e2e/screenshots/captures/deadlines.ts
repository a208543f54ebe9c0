import { en } from '../../../mobile/src/locales/en';
import type { Role } from '../../../mobile/src/services/api/generated';
import type { OrderStage } from '../../support/orderStages';
import { pressButton } from '../harness/steps';
import type { Capture, Captures } from '../harness/types';
import { arrangeOrder, OVERWEIGHT, sendMessage, startPayment, type OrderUpdate } from '../scenarios/orders';
import { arrangeTopup } from '../scenarios/wallet';

const MINUTES_PER_DAY = 24 * 60;

const sendThanks: OrderUpdate = ({ customer, order }) => sendMessage(customer, order.id, 'Thank you!');

function buildLateDetail(role: Role, stage: OrderStage, elapsedMinutes: number): Capture {
  return { route: 'OrderDetail', arrange: arrangeOrder(role, stage), elapsedMinutes };
}

export const customerDeadlineCaptures: Captures = {
  'request-expired': buildLateDetail('customer', 'requested', 16),
  // The booked slot starts in 90 to 150 minutes, and the order is cancelled 60 minutes after that.
  'assignment-late': buildLateDetail('customer', 'accepted', 150),
  'no-courier': buildLateDetail('customer', 'accepted', 2 * MINUTES_PER_DAY),
  'pickup-late': buildLateDetail('customer', 'courier_assigned', 2 * MINUTES_PER_DAY),
  'wait-ended': buildLateDetail('customer', 'arrived', 11),
  'payment-overdue': buildLateDetail('customer', 'weighed', 16),
  'payment-expired': {
    route: 'Payment',
    arrange: arrangeOrder('customer', 'weighed', { update: startPayment }),
    elapsedMinutes: 31,
  },
  'washing-late': buildLateDetail('customer', 'washing', 4 * MINUTES_PER_DAY),
  'top-up-expired': {
    route: 'TransactionDetail',
    arrange: arrangeTopup('bank_transfer'),
    elapsedMinutes: MINUTES_PER_DAY + 1,
  },
  'claim-period-ended': {
    route: 'NewComplaint',
    arrange: arrangeOrder('customer', 'delivered', { insured: true }),
    elapsedMinutes: 4 * MINUTES_PER_DAY,
  },
  'chat-closed': {
    route: 'Chat',
    arrange: arrangeOrder('customer', 'completed', { update: sendThanks }),
    elapsedMinutes: 4 * MINUTES_PER_DAY,
  },
};

export const courierDeadlineCaptures: Captures = {
  'customer-absent': buildLateDetail('courier', 'arrived', 11),
  'approval-unanswered': {
    route: 'OrderDetail',
    arrange: arrangeOrder('courier', 'weighed', OVERWEIGHT),
    elapsedMinutes: 11,
  },
  'payment-overdue': buildLateDetail('courier', 'weighed', 16),
  'payment-overdue-problems': {
    ...buildLateDetail('courier', 'weighed', 16),
    steps: [pressButton(en.courier.problems.title)],
  },
  'pickup-late': buildLateDetail('courier', 'courier_assigned', 2 * MINUTES_PER_DAY),
};

export const partnerDeadlineCaptures: Captures = {
  'request-expired': buildLateDetail('partner', 'requested', 16),
  'order-late': buildLateDetail('partner', 'washing', 4 * MINUTES_PER_DAY),
  'board-late': { ...buildLateDetail('partner', 'at_partner', 4 * MINUTES_PER_DAY), route: 'Board' },
};
