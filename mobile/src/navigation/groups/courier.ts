import { DeliverScreen } from '../../screens/courier/DeliverScreen';
import { JobAreaScreen } from '../../screens/courier/JobAreaScreen';
import { JobScreen } from '../../screens/courier/JobScreen';
import { WeighScreen } from '../../screens/courier/WeighScreen';
import type { ScreenGroup } from '../types';

export type CourierParamList = {
  JobArea: undefined;
  Weigh: { orderId: string };
  Deliver: { orderId: string };
};

export const courierScreens: ScreenGroup = {
  OrderDetail: { component: JobScreen, path: 'orders/:orderId' },
  JobArea: { component: JobAreaScreen, path: 'jobs/area' },
  Weigh: { component: WeighScreen, path: 'orders/:orderId/weigh' },
  Deliver: { component: DeliverScreen, path: 'orders/:orderId/deliver' },
};
