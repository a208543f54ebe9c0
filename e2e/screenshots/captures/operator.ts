import { en } from '../../../mobile/src/locales/en';
import { enterQuery, failRequests, goOffline, pressButton } from '../harness/steps';
import type { Capture, Captures } from '../harness/types';
import { arrangeNewCase, arrangeNewPerson, arrangePerson, arrangeQueueItem } from '../scenarios/marketplace';
import { arrangeSeededOrder, closeOrder, failDelivery } from '../scenarios/orders';
import { createDetailBuilder } from './orderDetail';
import { EMPTY_PAGE } from './responses';

const TRANSCRIPT_URL = /\/transcript$/;
const buildDetail = createDetailBuilder('operator');
const { approve, reject, order } = en.operator;
const arrangeTopupItem = arrangeQueueItem('topup', 'transferId');
const arrangeClaimItem = arrangeQueueItem('claim', 'caseId');
const arrangeOverdueItem = arrangeQueueItem('overdue_order', 'orderId');
const openTranscript = pressButton(en.operator.transcript.read);
const transcript: Capture = {
  route: 'Transcript',
  initialRoute: 'Case',
  arrange: arrangeClaimItem,
  steps: [openTranscript],
};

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
  'claim-transcript': transcript,
  'claim-transcript-empty': { ...transcript, arrange: arrangeNewCase },
  'claim-transcript-loading': { ...transcript, pendingUrl: TRANSCRIPT_URL },
  'claim-transcript-error': { ...transcript, steps: [failRequests(TRANSCRIPT_URL), openTranscript] },
  'claim-transcript-offline': { ...transcript, steps: [openTranscript, goOffline] },
  'claim-approve': { route: 'Case', arrange: arrangeClaimItem, steps: [pressButton(en.operator.cases.approve.claim)] },
  complaint: { route: 'Case', arrange: arrangeQueueItem('complaint', 'caseId') },
  orders: { route: 'OrderSearch', hasDataStates: true },
  'orders-empty': { route: 'OrderSearch', steps: [enterQuery('zzqxw')] },
  order: { route: 'OrderDetail', arrange: arrangeOverdueItem, hasDataStates: true },
  'order-requested': buildDetail('requested'),
  'order-accepted': buildDetail('accepted'),
  'order-courier-assigned': buildDetail('courier_assigned'),
  'order-unpaid': buildDetail('weighed'),
  'order-at-partner': buildDetail('at_partner'),
  'order-washing': buildDetail('washing'),
  'order-ready': buildDetail('ready'),
  'order-out-for-delivery': buildDetail('out_for_delivery'),
  'order-delivery-failed': buildDetail('out_for_delivery', { update: failDelivery }),
  'order-delivered': buildDetail('delivered'),
  'order-completed': { route: 'OrderDetail', arrange: arrangeSeededOrder('operator', 'completed') },
  'order-cancelled': { route: 'OrderDetail', arrange: arrangeSeededOrder('operator', 'cancelled') },
  'order-declined': { route: 'OrderDetail', arrange: arrangeSeededOrder('operator', 'declined') },
  'order-closed': buildDetail('paid', { update: closeOrder }),
  'order-close': { route: 'OrderDetail', arrange: arrangeOverdueItem, steps: [pressButton(order.close.action)] },
  'order-refund': { route: 'OrderDetail', arrange: arrangeOverdueItem, steps: [pressButton(order.refund.action)] },
  'assign-courier': { route: 'AssignCourier', arrange: arrangeOverdueItem, hasDataStates: true },
  'assign-courier-no-match': { route: 'AssignCourier', arrange: arrangeOverdueItem, steps: [enterQuery('zzqxw')] },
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
