import { en } from '../../../mobile/src/locales/en';
import { enterQuery, pressButton, selectOption, toggleSwitch } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeAccount, type Arrange } from '../scenarios/accounts';
import { arrangeMainShop, createOpenShop } from '../scenarios/marketplace';
import { arrangeOrder, arrangeSeededOrder, cancelOrder, failDelivery } from '../scenarios/orders';
import { arrangeSeededTransaction } from '../scenarios/wallet';
import { createDetailBuilder } from './orderDetail';

const IDLE_SHOP = { name: 'Soreang Wangi', addressText: 'Jl. Raya Soreang No. 12' };
const POINT_OUTSIDE_REGION = { lat: -6.2, lng: 106.82 };
const buildDetail = createDetailBuilder('partner');
const arrangeNewShop = arrangeAccount('partner', 'approved');
const arrangeIdleShop: Arrange = async () => ({ account: await createOpenShop('Wulan Permata', IDLE_SHOP, 7_000) });
const arrangeReceived = arrangeSeededOrder('partner', 'at_partner');

export const partnerCaptures: Captures = {
  incoming: {
    route: 'Incoming',
    arrange: arrangeOrder('partner', 'requested', { notes: 'No softener, please.' }),
    hasDataStates: true,
  },
  'incoming-empty': { route: 'Incoming', arrange: arrangeIdleShop },
  'incoming-paused': { route: 'Incoming', arrange: arrangeIdleShop, steps: [toggleSwitch()] },
  'incoming-setup': { route: 'Incoming', arrange: arrangeNewShop },
  decline: {
    route: 'Incoming',
    arrange: arrangeOrder('partner', 'requested'),
    steps: [pressButton(en.partner.incoming.decline)],
  },
  'board-received': { route: 'Board', hasDataStates: true },
  'board-washing': { route: 'Board', steps: [selectOption(en.partner.board.columns.washing)] },
  'board-ready': { route: 'Board', steps: [selectOption(en.partner.board.columns.ready)] },
  'board-empty': { route: 'Board', arrange: arrangeNewShop },
  inbound: { route: 'InboundOrders', hasDataStates: true },
  'inbound-empty': { route: 'InboundOrders', arrange: arrangeNewShop },
  history: { route: 'OrderHistory', hasDataStates: true },
  'history-empty': { route: 'OrderHistory', arrange: arrangeNewShop },
  'history-no-match': { route: 'OrderHistory', steps: [enterQuery('zzqxw')] },
  'order-requested': buildDetail('requested'),
  'order-accepted': buildDetail('accepted'),
  'order-courier-assigned': buildDetail('courier_assigned'),
  'order-picked-up': buildDetail('paid'),
  'order-received': { route: 'OrderDetail', arrange: arrangeReceived, hasDataStates: true },
  'order-count': { route: 'OrderDetail', arrange: arrangeReceived, steps: [pressButton(en.partner.garments.count)] },
  'order-washing': buildDetail('washing'),
  'order-ready': buildDetail('ready'),
  'order-out-for-delivery': buildDetail('out_for_delivery'),
  'order-delivery-failed': buildDetail('out_for_delivery', { update: failDelivery }),
  'order-delivered': buildDetail('delivered'),
  'order-cancelled': buildDetail('accepted', { update: cancelOrder }),
  'order-completed': { route: 'OrderDetail', arrange: arrangeSeededOrder('partner', 'completed') },
  'report-problem': { route: 'ReportProblem', arrange: arrangeReceived },
  chat: { route: 'Chat', arrange: arrangeSeededOrder('partner', 'washing') },
  notifications: { route: 'Notifications' },
  earnings: { route: 'Earnings', hasDataStates: true },
  'earnings-empty': { route: 'Earnings', arrange: arrangeNewShop },
  withdrawal: { route: 'TransactionDetail', arrange: arrangeSeededTransaction('partner', 'withdrawal') },
  shop: { route: 'Shop', hasDataStates: true },
  'shop-empty': { route: 'Shop', arrange: arrangeNewShop },
  'shop-setup': { route: 'ShopSetup', arrange: arrangeAccount('partner'), hasDataStates: true },
  'shop-profile': { route: 'ShopProfile', hasDataStates: true },
  'shop-location': { route: 'ShopLocation', hasDataStates: true },
  'shop-location-denied': {
    route: 'ShopLocation',
    arrange: arrangeNewShop,
    permissions: 'denied',
    steps: [pressButton(en.address.location.use)],
  },
  'shop-pin-outside-region': {
    route: 'ShopLocation',
    responseFieldsByPath: { '/partners/me': POINT_OUTSIDE_REGION },
    steps: [pressButton(en.address.form.movePin)],
  },
  'shop-hours': { route: 'ShopHours', hasDataStates: true },
  'shop-hours-new': { route: 'ShopHours', arrange: arrangeNewShop, steps: [toggleSwitch(en.partner.weekdays.tuesday)] },
  'service-new': { route: 'ShopService', hasDataStates: true },
  'service-edit': { route: 'ShopService', arrange: arrangeMainShop, hasDataStates: true },
  reviews: { route: 'ShopReviews', hasDataStates: true },
  'reviews-empty': { route: 'ShopReviews', arrange: arrangeNewShop },
  profile: { route: 'Profile' },
  deletion: { route: 'DeleteAccount', arrange: arrangeNewShop },
  'account-waiting': { route: 'AccountStatus', arrange: arrangeAccount('partner'), hasDataStates: true },
};
