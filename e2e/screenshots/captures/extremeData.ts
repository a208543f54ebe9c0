import { en } from '../../../mobile/src/locales/en';
import { fillField, scrollToEnd } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeExtremeOrder, sendLongMessages } from '../scenarios/extremeData';
import { arrangeLongHistory } from '../scenarios/wallet';

export const extremeCustomerCaptures: Captures = {
  home: { route: 'Home', arrange: arrangeExtremeOrder('customer', 'weighed') },
  compare: { route: 'ComparePartners', arrange: arrangeExtremeOrder('customer', 'requested') },
  partner: { route: 'PartnerProfile', arrange: arrangeExtremeOrder('customer', 'requested') },
  'new-order': { route: 'NewOrder', arrange: arrangeExtremeOrder('customer', 'requested') },
  orders: { route: 'Orders', arrange: arrangeExtremeOrder('customer', 'weighed') },
  'order-unpaid': { route: 'OrderDetail', arrange: arrangeExtremeOrder('customer', 'weighed') },
  'order-washing': { route: 'OrderDetail', arrange: arrangeExtremeOrder('customer', 'washing') },
  payment: { route: 'Payment', arrange: arrangeExtremeOrder('customer', 'weighed') },
  chat: { route: 'Chat', arrange: arrangeExtremeOrder('customer', 'accepted', sendLongMessages) },
  notifications: { route: 'Notifications', arrange: arrangeExtremeOrder('customer', 'washing') },
  profile: { route: 'Profile', arrange: arrangeExtremeOrder('customer', 'requested') },
  addresses: { route: 'Addresses', arrange: arrangeExtremeOrder('customer', 'requested') },
  wallet: {
    route: 'Wallet',
    arrange: arrangeExtremeOrder('customer', 'requested'),
    responseFieldsByPath: { '/notifications/unread': { unreadCount: 120 } },
  },
  'wallet-500-rows': { route: 'Wallet', arrange: arrangeLongHistory, steps: [scrollToEnd] },
};

export const extremePartnerCaptures: Captures = {
  incoming: { route: 'Incoming', arrange: arrangeExtremeOrder('partner', 'requested') },
  board: { route: 'Board', arrange: arrangeExtremeOrder('partner', 'at_partner') },
  order: { route: 'OrderDetail', arrange: arrangeExtremeOrder('partner', 'at_partner') },
  earnings: { route: 'Earnings', arrange: arrangeExtremeOrder('partner', 'delivered') },
  shop: { route: 'Shop', arrange: arrangeExtremeOrder('partner', 'accepted') },
};

export const extremeCourierCaptures: Captures = {
  active: { route: 'ActiveJobs', arrange: arrangeExtremeOrder('courier', 'courier_assigned') },
  'job-to-pickup': { route: 'OrderDetail', arrange: arrangeExtremeOrder('courier', 'courier_assigned') },
  'job-to-drop-off': { route: 'OrderDetail', arrange: arrangeExtremeOrder('courier', 'paid') },
  weigh: {
    route: 'Weigh',
    arrange: arrangeExtremeOrder('courier', 'arrived'),
    steps: [fillField(en.courier.weigh.weight, '50')],
  },
};

export const extremeOperatorCaptures: Captures = {
  orders: { route: 'OrderSearch', arrange: arrangeExtremeOrder('operator', 'washing') },
  order: { route: 'OrderDetail', arrange: arrangeExtremeOrder('operator', 'paid') },
  person: { route: 'Person', arrange: arrangeExtremeOrder('operator', 'delivered') },
  'top-up': { route: 'Transfer', arrange: arrangeExtremeOrder('operator', 'requested') },
};
