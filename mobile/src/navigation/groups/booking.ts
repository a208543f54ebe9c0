import type { Load } from '../../screens/customer/booking/load';
import { NewOrderScreen } from '../../screens/customer/booking/NewOrderScreen';
import { OrderConfirmationScreen } from '../../screens/customer/booking/OrderConfirmationScreen';
import { ComparePartnersScreen } from '../../screens/customer/compare/ComparePartnersScreen';
import { PartnerMapScreen } from '../../screens/customer/partners/PartnerMapScreen';
import { PartnerProfileScreen } from '../../screens/customer/partners/PartnerProfileScreen';
import { PartnerReviewsScreen } from '../../screens/customer/partners/PartnerReviewsScreen';
import type { ServiceKind } from '../../services/api/generated';
import type { ScreenGroup } from '../types';

export type BookingParamList = {
  /** `sourceOrderId` names an order that its shop refused: it prefills the booking, and that shop is omitted. */
  ComparePartners: { serviceKind?: ServiceKind; sourceOrderId?: string } | undefined;
  PartnerMap: undefined;
  PartnerProfile: { partnerId: string };
  PartnerReviews: { partnerId: string };
  NewOrder: { partnerId: string; serviceId?: string; sourceOrderId?: string } & Partial<Load>;
  OrderConfirmation: { orderId: string };
};

export const bookingScreens: ScreenGroup = {
  ComparePartners: { component: ComparePartnersScreen, path: 'compare' },
  PartnerMap: { component: PartnerMapScreen, path: 'map' },
  PartnerProfile: { component: PartnerProfileScreen, path: 'partners/:partnerId' },
  PartnerReviews: { component: PartnerReviewsScreen, path: 'partners/:partnerId/reviews' },
  NewOrder: {
    component: NewOrderScreen,
    path: 'partners/:partnerId/book',
    parse: { estimatedKg: Number, estimatedItemCount: Number },
  },
  OrderConfirmation: { component: OrderConfirmationScreen, path: 'orders/:orderId/confirmation' },
};
