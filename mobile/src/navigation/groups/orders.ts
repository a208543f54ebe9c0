import { OrderDetailScreen } from '../../screens/customer/orders/OrderDetailScreen';
import { RateOrderScreen } from '../../screens/customer/orders/RateOrderScreen';
import type { ScreenGroup } from '../types';

export type OrdersParamList = {
  /** Each role registers its own screen under this name, with the path `orders/:orderId`. */
  OrderDetail: { orderId: string };
  RateOrder: { orderId: string };
};

export const ordersScreens: ScreenGroup = {
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' },
  RateOrder: { component: RateOrderScreen, path: 'orders/:orderId/rate' },
};
