import { en } from '../../../mobile/src/locales/en';
import { enterQuery, pressButton } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangePerson, arrangeQueueItem, arrangeSuspendedPerson } from '../scenarios/marketplace';

const { approve, reject, order } = en.operator;
const arrangeTopupItem = arrangeQueueItem('topup', 'transferId');
const arrangeClaimItem = arrangeQueueItem('claim', 'caseId');
const arrangeOverdueItem = arrangeQueueItem('overdue_order', 'orderId');

export const operatorCaptures: Captures = {
  queue: { route: 'Queue', hasDataStates: true },
  'queue-empty': {
    route: 'Queue',
    responseByPath: {
      '/operator/queue': { items: [], nextCursor: null },
      '/operator/queue/counts': { total: 0, kinds: [] },
    },
  },
  'queue-history': { route: 'QueueHistory', hasDataStates: true },
  'top-up': { route: 'Transfer', arrange: arrangeTopupItem, hasDataStates: true },
  'top-up-approve': { route: 'Transfer', arrange: arrangeTopupItem, steps: [pressButton(approve)] },
  'top-up-reject': { route: 'Transfer', arrange: arrangeTopupItem, steps: [pressButton(reject)] },
  withdrawal: { route: 'Transfer', arrange: arrangeQueueItem('withdrawal', 'transferId') },
  claim: { route: 'Case', arrange: arrangeClaimItem, hasDataStates: true },
  'claim-transcript': { route: 'Case', arrange: arrangeClaimItem, steps: [pressButton(en.operator.transcript.read)] },
  'claim-approve': { route: 'Case', arrange: arrangeClaimItem, steps: [pressButton(en.operator.cases.approve.claim)] },
  complaint: { route: 'Case', arrange: arrangeQueueItem('complaint', 'caseId') },
  orders: { route: 'OrderSearch', hasDataStates: true },
  'orders-empty': { route: 'OrderSearch', steps: [enterQuery('zzqxw')] },
  order: { route: 'OrderDetail', arrange: arrangeOverdueItem, hasDataStates: true },
  'order-close': { route: 'OrderDetail', arrange: arrangeOverdueItem, steps: [pressButton(order.close.action)] },
  'order-refund': { route: 'OrderDetail', arrange: arrangeOverdueItem, steps: [pressButton(order.refund.action)] },
  'assign-courier': { route: 'AssignCourier', arrange: arrangeOverdueItem, hasDataStates: true },
  people: { route: 'People', hasDataStates: true },
  'people-empty': { route: 'People', steps: [enterQuery('zzqxw')] },
  person: { route: 'Person', arrange: arrangePerson('partner'), hasDataStates: true },
  'person-suspend': {
    route: 'Person',
    arrange: arrangePerson('courier'),
    steps: [pressButton(en.account.people.suspend.action)],
  },
  'person-suspended': { route: 'Person', arrange: arrangeSuspendedPerson },
  application: { route: 'Person', arrange: arrangeQueueItem('application', 'userId') },
  reports: { route: 'Reports', hasDataStates: true },
  'audit-log': { route: 'AuditLog', hasDataStates: true },
  profile: { route: 'Profile' },
};
