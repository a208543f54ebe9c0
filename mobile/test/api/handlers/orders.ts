import type { OrderAction, OrderResponse, OrderStatus } from '../../../src/services/api/generated';
import { buildOrderCourier } from '../../factories/orders';
import transitionTable from '../../transitions.generated.json';
import { FakeApiError } from '../FakeApiError';
import type { FakeState, Handlers } from '../types';

const DEFAULT_PAGE_SIZE = 20;

type Transition = { party: string; action: OrderAction; source: OrderStatus; target: OrderStatus; isGuarded: boolean };

export function createOrdersState(): { orders: OrderResponse[] } {
  return { orders: [] };
}

/** The server's guards are not reimplemented: a guarded action is allowed if the fixture's `allowedActions` lists it. */
function listTransitions(state: FakeState, order: OrderResponse): Transition[] {
  return (transitionTable as Transition[])
    .filter(({ party, source }) => party === state.user.role && source === order.status)
    .filter(({ isGuarded, action }) => !isGuarded || order.allowedActions.includes(action));
}

function serializeOrder(state: FakeState, order: OrderResponse): OrderResponse {
  return { ...order, allowedActions: listTransitions(state, order).map(({ action }) => action) };
}

function findOrder(state: FakeState, orderId: string): OrderResponse {
  const order = state.orders.find(({ id }) => id === orderId);
  if (!order) throw new FakeApiError(404, { code: 'not_found', message: 'We could not find that.' });
  return order;
}

/** Moves the order to the target status of `action` and applies `changes`, or responds with status 409. */
export function applyOrderAction(
  state: FakeState,
  orderId: string,
  action: OrderAction,
  changes: Partial<OrderResponse> = {},
): OrderResponse {
  const order = findOrder(state, orderId);
  const transition = listTransitions(state, order).find((candidate) => candidate.action === action);
  if (!transition) throw new FakeApiError(409, { code: 'order_step_unavailable', message: 'This order has changed.' });
  const allowedActions = order.allowedActions.filter((candidate) => candidate !== action);
  return serializeOrder(state, Object.assign(order, { status: transition.target, allowedActions }, changes));
}

export const ordersHandlers: Handlers = {
  listOrders({ query }, state) {
    const searchText = query?.query?.toLowerCase() ?? '';
    const matches = state.orders
      .filter(({ status }) => !query?.status?.length || query.status.includes(status))
      .filter(({ code, customer }) => `${code} ${customer.name}`.toLowerCase().includes(searchText));
    const startIndex = Number(query?.cursor ?? 0);
    const endIndex = startIndex + (query?.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: matches
        .slice(startIndex, endIndex)
        .map((order) => ({ ...serializeOrder(state, order), events: undefined })),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  },
  getOrder: ({ path }, state) => serializeOrder(state, findOrder(state, path.id)),
  cancelOrder: ({ path, body }, state) =>
    applyOrderAction(state, path.id, 'cancel', {
      closeReason: `${state.user.role}_cancelled`,
      closeNote: body?.reason ?? null,
      leg: null,
    }),
  approvePrice: ({ path }, state) => applyOrderAction(state, path.id, 'approve_price', { priceApproval: 'approved' }),
  requestReweigh: ({ path }, state) =>
    applyOrderAction(state, path.id, 'request_reweigh', { priceApproval: 'reweigh_requested', allowedActions: [] }),
  completeOrder: ({ path }, state) => applyOrderAction(state, path.id, 'complete'),
  reviewOrder: ({ path, body }, state) => applyOrderAction(state, path.id, 'review', { reviewStars: body.stars }),
  acceptOrder: ({ path }, state) => applyOrderAction(state, path.id, 'accept', { acceptBy: null }),
  declineOrder: ({ path, body }, state) =>
    applyOrderAction(state, path.id, 'decline', {
      closeReason: 'partner_declined',
      closeNote: body.reason,
      acceptBy: null,
    }),
  countGarments: ({ path, body }, state) =>
    applyOrderAction(state, path.id, 'count_garments', { partnerGarmentCount: body.garmentCount }),
  startWashing: ({ path }, state) => applyOrderAction(state, path.id, 'start_washing'),
  markReady: ({ path }, state) => applyOrderAction(state, path.id, 'mark_ready'),
  assignCourier: ({ path, body: { courierId } }, state) =>
    applyOrderAction(state, path.id, 'assign_courier', { courierId, courier: buildOrderCourier({ id: courierId }) }),
  closeOrder: ({ path, body }, state) =>
    applyOrderAction(state, path.id, 'close', { closeReason: body.closeReason, closeNote: body.note, leg: null }),
  releaseJob: ({ path }, state) =>
    applyOrderAction(state, path.id, 'release', { courierId: null, courier: null, leg: null }),
  recordArrival: ({ path }, state) =>
    applyOrderAction(state, path.id, 'arrive', { arrivedAt: new Date().toISOString() }),
  weighOrder: ({ path, body }, state) =>
    applyOrderAction(state, path.id, 'weigh', { ...body, weighedAt: new Date().toISOString() }),
  returnUnpaidBag: ({ path }, state) =>
    applyOrderAction(state, path.id, 'return_unpaid', { closeReason: 'returned_unpaid', leg: null }),
  deliverToPartner: ({ path }, state) => applyOrderAction(state, path.id, 'deliver_to_partner', { leg: null }),
  collectFromPartner: ({ path }, state) => applyOrderAction(state, path.id, 'collect_from_partner'),
  deliverToCustomer: ({ path }, state) =>
    applyOrderAction(state, path.id, 'deliver_to_customer', { deliveredAt: new Date().toISOString(), leg: null }),
  recordFailedDelivery: ({ path }, state) =>
    applyOrderAction(state, path.id, 'record_failed_delivery', { arrivedAt: null, hasFailedDelivery: true }),
};
