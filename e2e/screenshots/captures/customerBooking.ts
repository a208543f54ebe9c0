import { en } from '../../../mobile/src/locales/en';
import { goOffline, pressButton } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeAccount } from '../scenarios/accounts';
import { arrangeMainShop, arrangeRemoteCustomer, arrangeUnratedShop } from '../scenarios/marketplace';
import { arrangeOrder } from '../scenarios/orders';

const CURRENT_USER_URL = /\/me$/;

export const customerBookingCaptures: Captures = {
  home: { route: 'Home', hasDataStates: true },
  'home-no-address': { route: 'Home', arrange: arrangeAccount('customer') },
  'home-no-partners': { route: 'Home', arrange: arrangeRemoteCustomer },
  'launch-loading': { route: 'Home', pendingUrl: CURRENT_USER_URL, isLaunchPending: true },
  'launch-offline': { route: 'Home', pendingUrl: CURRENT_USER_URL, isLaunchPending: true, steps: [goOffline] },
  'launch-timeout': { route: 'Home', pendingUrl: CURRENT_USER_URL },
  crash: { route: 'Home', responseFieldsByPath: { '/partners': { items: [null] } }, expectsCrash: true },
  compare: { route: 'ComparePartners', hasDataStates: true },
  'compare-empty': { route: 'ComparePartners', arrange: arrangeRemoteCustomer },
  'compare-no-address': { route: 'ComparePartners', arrange: arrangeAccount('customer') },
  map: { route: 'PartnerMap', hasDataStates: true },
  'map-empty': { route: 'PartnerMap', arrange: arrangeRemoteCustomer },
  'map-no-address': { route: 'PartnerMap', arrange: arrangeAccount('customer') },
  partner: { route: 'PartnerProfile', arrange: arrangeMainShop, hasDataStates: true },
  reviews: { route: 'PartnerReviews', arrange: arrangeMainShop, hasDataStates: true },
  'reviews-empty': { route: 'PartnerReviews', arrange: arrangeUnratedShop },
  'new-order': { route: 'NewOrder', arrange: arrangeMainShop, hasDataStates: true },
  'new-order-service': {
    route: 'NewOrder',
    arrange: arrangeMainShop,
    steps: [pressButton(en.booking.form.changeService)],
  },
  'new-order-no-gateway': {
    route: 'NewOrder',
    arrange: arrangeMainShop,
    responseFieldsByPath: { '/orders/quote': { balanceShortfall: 13_000 } },
  },
  confirmation: { route: 'OrderConfirmation', arrange: arrangeOrder('customer', 'requested'), hasDataStates: true },
};
