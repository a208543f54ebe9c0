import type { Role } from '../../../mobile/src/services/api/generated';
import type { OrderStage } from '../../support/orderStages';
import type { Capture } from '../harness/types';
import { arrangeOrder, type ArrangeOptions } from '../scenarios/orders';

/** Returns a function that describes the role's order screen for a new order at a given stage. */
export function createDetailBuilder(role: Role): (stage: OrderStage, options?: ArrangeOptions) => Capture {
  return (stage, options) => ({ route: 'OrderDetail', arrange: arrangeOrder(role, stage, options) });
}
