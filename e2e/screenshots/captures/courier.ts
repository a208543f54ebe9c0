import { en } from '../../../mobile/src/locales/en';
import { enterQuery, fillField, pressButton, selectOption, toggleSwitch } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeAccount, factory, signIn, type Arrange } from '../scenarios/accounts';
import {
  arrangeOrder,
  cancelOrder,
  closeOrder,
  failDelivery,
  failPayment,
  OVERWEIGHT,
  reassignJob,
  recordArrival,
  requestReweigh,
  startPayment,
  suspendCourier,
} from '../scenarios/orders';
import { createDetailBuilder } from './orderDetail';

const { actions, problems, weigh } = en.courier;
const buildJob = createDetailBuilder('courier');
const showFinishedJobs = selectOption(en.courier.active.finished);
const arrangeArrived = arrangeOrder('courier', 'arrived');
const arrangeDelivery = arrangeOrder('courier', 'out_for_delivery', { update: recordArrival });
const arrangeOnlineCourier: Arrange = async () => ({ account: await factory.createCourier() });
const arrangeItemOrder: Arrange = async () =>
  arrangeOrder('courier', 'arrived', { serviceKind: 'shoes', partner: await signIn('partner') })();

export const courierCaptures: Captures = {
  jobs: { route: 'Jobs', arrange: arrangeOnlineCourier, hasDataStates: true },
  'jobs-off-duty': { route: 'Jobs', arrange: arrangeOnlineCourier, steps: [toggleSwitch()] },
  'jobs-location-prompt': { route: 'Jobs', arrange: arrangeOnlineCourier, permissions: 'prompt' },
  'jobs-location-denied': {
    route: 'Jobs',
    arrange: arrangeOnlineCourier,
    permissions: 'denied',
    steps: [pressButton(en.address.location.use)],
  },
  'jobs-empty': {
    route: 'Jobs',
    initialRoute: 'JobArea',
    arrange: arrangeOnlineCourier,
    steps: [enterQuery('majalaya'), pressButton(/Majalaya/)],
  },
  area: { route: 'JobArea', hasDataStates: true },
  'area-no-match': { route: 'JobArea', steps: [enterQuery('zzqxw')] },
  active: { route: 'ActiveJobs', arrange: async () => ({ account: await signIn('courier', 1) }), hasDataStates: true },
  'active-empty': { route: 'ActiveJobs' },
  finished: { route: 'ActiveJobs', steps: [showFinishedJobs] },
  'finished-empty': { route: 'ActiveJobs', arrange: arrangeOnlineCourier, steps: [showFinishedJobs] },
  'finished-loading': { route: 'ActiveJobs', pendingUrl: /\/orders$/, steps: [showFinishedJobs] },
  'job-to-pickup': { ...buildJob('courier_assigned', { notes: 'No softener, please.' }), hasDataStates: true },
  'job-at-pickup': buildJob('arrived'),
  'job-problems': { ...buildJob('arrived'), steps: [pressButton(problems.title)] },
  'job-release': { ...buildJob('arrived'), steps: [pressButton(problems.title), pressButton(problems.release.title)] },
  'job-approval-pending': buildJob('weighed', OVERWEIGHT),
  'job-reweigh': buildJob('weighed', { ...OVERWEIGHT, update: requestReweigh }),
  'job-payment-due': buildJob('weighed'),
  'job-payment-pending': buildJob('weighed', { update: startPayment }),
  'job-payment-failed': buildJob('weighed', { update: failPayment }),
  'job-on-hold': buildJob('weighed', { update: suspendCourier }),
  'job-to-drop-off': buildJob('paid'),
  'job-drop-off': { ...buildJob('paid'), steps: [pressButton(actions.dropOff)] },
  'job-dropped-off': buildJob('at_partner'),
  'job-to-collection': buildJob('return_assigned'),
  'job-collect': { ...buildJob('return_assigned'), steps: [pressButton(actions.collect)] },
  'job-to-delivery': buildJob('out_for_delivery'),
  'job-at-delivery': { route: 'OrderDetail', arrange: arrangeDelivery },
  'job-delivery-failed': buildJob('out_for_delivery', { update: failDelivery }),
  'job-delivered': buildJob('delivered'),
  'job-cancelled': buildJob('courier_assigned', { update: cancelOrder }),
  'job-closed': buildJob('paid', { update: closeOrder }),
  'job-reassigned': buildJob('paid', { update: reassignJob }),
  weigh: { route: 'Weigh', arrange: arrangeArrived, hasDataStates: true },
  'weigh-preview': { route: 'Weigh', arrange: arrangeArrived, steps: [fillField(weigh.weight, '6,5')] },
  'weigh-invalid': {
    route: 'Weigh',
    arrange: arrangeArrived,
    steps: [fillField(weigh.weight, '0.3'), pressButton(weigh.confirmWeight)],
  },
  'weigh-no-photo': {
    route: 'Weigh',
    arrange: arrangeArrived,
    steps: [fillField(weigh.weight, '40,0'), pressButton(weigh.confirmWeight)],
  },
  'weigh-items': { route: 'Weigh', arrange: arrangeItemOrder },
  'deliver-code': { route: 'Deliver', arrange: arrangeDelivery, hasDataStates: true },
  'deliver-photo': {
    route: 'Deliver',
    arrange: arrangeDelivery,
    steps: [selectOption(en.courier.deliver.photoAndName)],
  },
  chat: { route: 'Chat', arrange: arrangeArrived },
  notifications: { route: 'Notifications' },
  earnings: { route: 'Earnings', hasDataStates: true },
  'earnings-empty': { route: 'Earnings', arrange: arrangeOnlineCourier },
  profile: { route: 'Profile' },
  'edit-profile': { route: 'EditProfile' },
  deletion: { route: 'DeleteAccount', arrange: arrangeOnlineCourier },
  'account-waiting': { route: 'AccountStatus', arrange: arrangeAccount('courier') },
  'account-rejected': { route: 'AccountStatus', arrange: arrangeAccount('courier', 'rejected') },
};
