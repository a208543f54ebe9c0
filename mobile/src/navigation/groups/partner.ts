import { InboundOrdersScreen } from '../../screens/partner/orders/InboundOrdersScreen';
import { OrderHistoryScreen } from '../../screens/partner/orders/OrderHistoryScreen';
import { ShopOrderScreen } from '../../screens/partner/orders/ShopOrderScreen';
import { ShopHoursScreen } from '../../screens/partner/shop/ShopHoursScreen';
import { ShopLocationScreen } from '../../screens/partner/shop/ShopLocationScreen';
import { ShopProfileScreen } from '../../screens/partner/shop/ShopProfileScreen';
import { ShopReviewsScreen } from '../../screens/partner/shop/ShopReviewsScreen';
import { ShopServiceScreen } from '../../screens/partner/shop/ShopServiceScreen';
import { ShopSetupScreen } from '../../screens/partner/shop/ShopSetupScreen';
import type { ScreenGroup } from '../types';

export type PartnerParamList = {
  InboundOrders: undefined;
  OrderHistory: undefined;
  ShopSetup: undefined;
  ShopProfile: undefined;
  ShopLocation: undefined;
  ShopHours: undefined;
  /** Adds a service when `serviceId` is absent. */
  ShopService: { serviceId?: string } | undefined;
  ShopReviews: undefined;
};

export const partnerScreens: ScreenGroup = {
  OrderDetail: { component: ShopOrderScreen, path: 'orders/:orderId' },
  InboundOrders: { component: InboundOrdersScreen, path: 'inbound' },
  OrderHistory: { component: OrderHistoryScreen, path: 'history' },
  ShopSetup: { component: ShopSetupScreen, path: 'shop/setup' },
  ShopProfile: { component: ShopProfileScreen, path: 'shop/profile' },
  ShopLocation: { component: ShopLocationScreen, path: 'shop/location' },
  ShopHours: { component: ShopHoursScreen, path: 'shop/hours' },
  ShopService: { component: ShopServiceScreen, path: 'shop/service' },
  ShopReviews: { component: ShopReviewsScreen, path: 'shop/reviews' },
};
