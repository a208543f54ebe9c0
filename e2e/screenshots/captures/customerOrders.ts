import { randomUUID } from 'node:crypto';

import { en } from '../../../mobile/src/locales/en';
import {
  failMap,
  failRequests,
  fillField,
  goOffline,
  goOnline,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../harness/steps';
import type { Capture, Captures } from '../harness/types';
import { arrangeAccount } from '../scenarios/accounts';
import { arrangeClaim, arrangeResolvedComplaint } from '../scenarios/marketplace';
import {
  arrangeMissingThread,
  arrangeOrder,
  arrangeSeededOrder,
  closeOrder,
  failDelivery,
  OVERWEIGHT,
  requestReweigh,
} from '../scenarios/orders';
import { createDetailBuilder } from './orderDetail';

const ORDER_URL = /\/orders\/[^/]+$/;
const PHOTO_URL = /\/uploads\//;
const buildDetail = createDetailBuilder('customer');
const arrangeWashing = arrangeSeededOrder('customer', 'washing');
const arrangeDelivered = arrangeSeededOrder('customer', 'delivered');
const sendMessageSteps = [fillField(en.chat.composer.placeholder, 'Thank you!'), pressButton(en.chat.composer.send)];
const damageClaimSteps = [selectOption(en.complaints.categories.damage), toggleSwitch()];
const openPhoto = pressButton(en.orders.weighing.photo);
const photo: Capture = {
  route: 'PhotoViewer',
  initialRoute: 'OrderDetail',
  arrange: arrangeWashing,
  steps: [openPhoto],
};

export const customerOrderCaptures: Captures = {
  list: { route: 'Orders', hasDataStates: true },
  'list-empty': { route: 'Orders', arrange: arrangeAccount('customer') },
  requested: buildDetail('requested'),
  cancel: { ...buildDetail('requested'), steps: [pressButton(en.orders.actions.cancel)] },
  accepted: buildDetail('accepted'),
  'courier-assigned': buildDetail('courier_assigned'),
  'courier-arrived': buildDetail('arrived'),
  'approval-pending': buildDetail('weighed', OVERWEIGHT),
  'reweigh-requested': buildDetail('weighed', { ...OVERWEIGHT, update: requestReweigh }),
  'payment-due': buildDetail('weighed'),
  'picked-up': buildDetail('paid'),
  'at-partner': buildDetail('at_partner'),
  washing: { route: 'OrderDetail', arrange: arrangeWashing, hasDataStates: true },
  ready: buildDetail('ready'),
  'out-for-delivery': buildDetail('out_for_delivery'),
  'delivery-failed': buildDetail('out_for_delivery', { update: failDelivery }),
  delivered: { route: 'OrderDetail', arrange: arrangeDelivered },
  completed: { route: 'OrderDetail', arrange: arrangeSeededOrder('customer', 'completed') },
  cancelled: { route: 'OrderDetail', arrange: arrangeSeededOrder('customer', 'cancelled') },
  declined: { route: 'OrderDetail', arrange: arrangeSeededOrder('customer', 'declined') },
  'not-found': { route: 'OrderDetail', arrange: async () => ({ params: { orderId: randomUUID() } }) },
  closed: buildDetail('paid', { update: closeOrder }),
  'refresh-failed': {
    route: 'OrderDetail',
    arrange: arrangeWashing,
    steps: [failRequests(ORDER_URL), goOffline, goOnline],
  },
  'map-failed': { ...buildDetail('courier_assigned'), steps: [failMap] },
  photo,
  'photo-loading': { ...photo, pendingUrl: PHOTO_URL },
  'photo-error': { ...photo, steps: [failRequests(PHOTO_URL), openPhoto] },
  rate: { route: 'RateOrder', arrange: arrangeDelivered, hasDataStates: true },
  'rate-unavailable': { route: 'RateOrder', arrange: arrangeWashing },
  'rate-sent': {
    route: 'RateOrder',
    arrange: arrangeOrder('customer', 'delivered'),
    steps: [selectOption('4'), pressButton(en.orders.rate.submit)],
  },
  'chat-threads': { route: 'ChatThreads', arrange: arrangeWashing, hasDataStates: true },
  chat: { route: 'Chat', arrange: arrangeWashing, hasDataStates: true },
  'chat-empty': { route: 'Chat', arrange: arrangeOrder('customer', 'accepted') },
  'chat-not-open': { route: 'Chat', arrange: arrangeOrder('customer', 'requested') },
  'chat-unavailable': { route: 'Chat', arrange: arrangeMissingThread },
  'chat-failed': {
    route: 'Chat',
    arrange: arrangeOrder('customer', 'accepted'),
    steps: [goOffline, ...sendMessageSteps],
  },
  'complaint-form': { route: 'NewComplaint', arrange: arrangeDelivered, hasDataStates: true },
  'complaint-invalid': {
    route: 'NewComplaint',
    arrange: arrangeDelivered,
    steps: [pressButton(en.complaints.form.send.complaint)],
  },
  'claim-form': { route: 'NewComplaint', arrange: arrangeDelivered, steps: damageClaimSteps },
  'claim-no-photo': {
    route: 'NewComplaint',
    arrange: arrangeDelivered,
    steps: [
      ...damageClaimSteps,
      fillField(en.complaints.form.description, 'Two white shirts came back pink.'),
      pressButton(en.complaints.form.send.claim),
    ],
  },
  complaints: { route: 'Complaints', hasDataStates: true },
  'complaints-empty': { route: 'Complaints', arrange: arrangeAccount('customer') },
  'complaints-no-match': { route: 'Complaints', steps: [selectOption(en.complaints.statuses.rejected)] },
  'complaints-uncached': {
    route: 'Complaints',
    initialRoute: 'Profile',
    steps: [goOffline, pressButton(en.account.profile.complaints)],
  },
  'complaint-resolved': { route: 'ComplaintDetail', arrange: arrangeResolvedComplaint, hasDataStates: true },
  'claim-open': { route: 'ComplaintDetail', arrange: arrangeClaim() },
  'claim-rejected': { route: 'ComplaintDetail', arrange: arrangeClaim('The pickup photo shows the same stains.') },
};
