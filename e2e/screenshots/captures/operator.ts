import { en } from '../../../mobile/src/locales/en';
import { enterQuery, pressButton } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeNewPerson, arrangePerson, arrangeQueueItem } from '../scenarios/marketplace';
import { arrangeSeededOrder, closeOrder, failDelivery } from '../scenarios/orders';
import { createDetailBuilder } from './orderDetail';

const EMPTY_PAGE = { items: [], nextCursor: null };
const buildDetail = createDetailBuilder('operator');
const { approve, reject, order } = en.operator;
const arrangeTopupItem = arrangeQueueItem('topup', 'transferId');
const arrangeClaimItem = arrangeQueueItem('claim', 'caseId');
const arrangeOverdueItem = arrangeQueueItem('overdue_order', 'orderId');

export const operatorCaptures: Captures = {
  queue: { route: 'Queue', hasDataStates: true },
  'queue-empty': {
    route: 'Queue',
    responseFieldsByPath: {
      '/operator/queue': EMPTY_PAGE,
      '/operator/queue/counts': { total: 0, kinds: [] },
    },
  },
  'queue-history': { route: 'QueueHistory', hasDataStates: true },
  'queue-history-empty': { route: 'QueueHistory', responseFieldsByPath: { '/operator/queue/history': EMPTY_PAGE } },
  'top-up': { route: 'Transfer', arrange: arrangeTopupItem, hasDataStates: true },
  'top-up-approve': { route: 'Transfer', arrange: arrangeTopupItem, steps: [pressButton(approve)] },
  'top-up-reject': { route: 'Transfer', arrange: arrangeTopupItem, steps: [pressButton(reject)] },
  withdrawal: { route: 'Transfer', arrange: arrangeQueueItem('withdrawal', 'transferId') },
  claim: { route: 'Case', arrange: arrangeClaimItem, hasDataStates: true },
  'claim-transcript': {
    route: 'Transcript',
    initialRoute: 'Case',
    arrange: arrangeClaimItem,
    steps: [pressButton(en.operator.transcript.read)],
  },
  'claim-approve': { route: 'Case', arrange: arrangeClaimItem, steps: [pressButton(en.operator.cases.approve.claim)] },
  complaint: { route: 'Case', arrange: arrangeQueueItem('complaint', 'caseId') },
  orders: { route: 'OrderSearch', hasDataStates: true },
  'orders-empty': { route: 'OrderSearch', steps: [enterQuery('zzqxw')] },
  order: { route: 'OrderDetail', arrange: arrangeOverdueItem, hasDataStates: true },
  'order-requested': buildDetail('requested'),
  'order-unpaid': buildDetail('weighed'),
  'order-delivery-failed': buildDetail('out_for_delivery', { update: failDelivery }),
  'order-completed': { route: 'OrderDetail', arrange: arrangeSeededOrder('operator', 'completed') },
  'order-cancelled': { route: 'OrderDetail', arrange: arrangeSeededOrder('operator', 'cancelled') },
  'order-closed': buildDetail('paid', { update: closeOrder }),
  'order-close': { route: 'OrderDetail', arrange: arrangeOverdueItem, steps: [pressButton(order.close.action)] },
  'order-refund': { route: 'OrderDetail', arrange: arrangeOverdueItem, steps: [pressButton(order.refund.action)] },
  'assign-courier': { route: 'AssignCourier', arrange: arrangeOverdueItem, hasDataStates: true },
  'assign-courier-confirm': { route: 'AssignCourier', arrange: arrangeOverdueItem, steps: [pressButton(/D \d{4}/)] },
  people: { route: 'People', hasDataStates: true },
  'people-empty': { route: 'People', steps: [enterQuery('zzqxw')] },
  person: { route: 'Person', arrange: arrangePerson('partner'), hasDataStates: true },
  'person-suspend': {
    route: 'Person',
    arrange: arrangePerson('courier'),
    steps: [pressButton(en.account.people.suspend.action)],
  },
  'person-reset-code': {
    route: 'Person',
    arrange: arrangeNewPerson('new'),
    steps: [pressButton(en.account.people.resetCode.action), pressButton(en.account.people.resetCode.confirm)],
  },
  'person-suspended': { route: 'Person', arrange: arrangeNewPerson('suspended') },
  application: { route: 'Person', arrange: arrangeQueueItem('application', 'userId') },
  reports: { route: 'Reports', hasDataStates: true },
  'audit-log': { route: 'AuditLog', hasDataStates: true },
  'audit-log-empty': { route: 'AuditLog', responseFieldsByPath: { '/operator/audit-log': EMPTY_PAGE } },
  profile: { route: 'Profile' },
};
