import type { OrderStatus } from '../../../src/services/api/generated';
import { buildShop, buildShopService } from '../../factories/shop';
import type { Handlers } from '../types';

export function createPartnerState() {
  return { shop: buildShop() };
}

export const partnerHandlers: Handlers = {
  getShop: (_request, { shop }) => shop,
  updateShop: ({ body }, { shop }) => Object.assign(shop, body),
  createService({ body }, { shop }) {
    const service = buildShopService({ ...body, id: `service-${shop.services.length + 1}` });
    shop.services.push(service);
    return service;
  },
  updateService: ({ path, body }, { shop }) =>
    Object.assign(
      shop.services.find(({ id }) => id === path.id)!,
      body,
    ),
  countShopOrders(_request, { orders }) {
    const countOrders = (...statuses: OrderStatus[]) => orders.filter(({ status }) => statuses.includes(status)).length;
    return {
      requested: countOrders('requested'),
      inbound: countOrders('accepted', 'courier_assigned', 'picked_up'),
      atPartner: countOrders('at_partner'),
      washing: countOrders('washing'),
      ready: countOrders('ready'),
    };
  },
};
