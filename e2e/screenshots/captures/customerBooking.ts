import { en } from '../../../mobile/src/locales/en';
import { pressButton } from '../harness/steps';
import type { Captures } from '../harness/types';
import { arrangeAccount } from '../scenarios/accounts';
import { arrangeMainShop, arrangeRemoteCustomer } from '../scenarios/marketplace';
import { arrangeOrder } from '../scenarios/orders';

export const customerBookingCaptures: Captures = {
  home: { route: 'Home', hasDataStates: true },
  'home-no-address': { route: 'Home', arrange: arrangeAccount('customer') },
  'home-no-partners': { route: 'Home', arrange: arrangeRemoteCustomer },
  'launch-timeout': { route: 'Home', pendingUrl: /\/me$/ },
  crash: { route: 'Home', responseFieldsByPath: { '/partners': { items: [null] } }, expectsCrash: true },
  compare: { route: 'ComparePartners', hasDataStates: true },
  'compare-empty': { route: 'ComparePartners', arrange: arrangeRemoteCustomer },
  map: { route: 'PartnerMap', hasDataStates: true },
  partner: { route: 'PartnerProfile', arrange: arrangeMainShop, hasDataStates: true },
  reviews: { route: 'PartnerReviews', arrange: arrangeMainShop, hasDataStates: true },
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
