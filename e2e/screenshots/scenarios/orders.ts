import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import type { OrderStatus, Role } from '../../../mobile/src/services/api/generated';
import type { Account } from '../../support/accounts';
import { completeCheckout, topUpBalance } from '../../support/money';
import type { OrderOptions, OrderScenario } from '../../support/orders';
import type { OrderStage } from '../../support/orderStages';
import { API_URL, factory, getFirstItem, signIn, type Arrange } from './accounts';

export type OrderUpdate = (scenario: OrderScenario & { path: { id: string } }) => Promise<unknown>;

export type ArrangeOptions = OrderOptions & { update?: OrderUpdate };

/** A weight that differs from the estimate by more than the approval threshold. */
export const OVERWEIGHT = { estimatedKg: 3, weightKg: 5 };

/** Opens the newest seeded order of the role's main account that has `status`. */
export function arrangeSeededOrder(role: Role, status: OrderStatus): Arrange {
  return async () => {
    const account = await signIn(role);
    const { id, partner, customer } = getFirstItem(await account.api.listOrders({ query: { status: [status] } }));
    return { account, params: { orderId: id, recipientId: role === 'customer' ? partner.ownerUserId : customer.id } };
  };
}

/** Creates an order at the second seeded shop, so that the main shop's lists do not depend on the capture order. */
export function arrangeOrder(role: Role, stage: OrderStage, { update, ...options }: ArrangeOptions = {}): Arrange {
  return async () => {
    const scenario = await factory.arrangeOrder(stage, { partner: await signIn('partner', 1), ...options });
    await update?.({ ...scenario, path: { id: scenario.order.id } });
    const recipient = role === 'customer' ? scenario.partner : scenario.customer;
    return {
      account: role === 'operator' ? await signIn(role) : scenario[role],
      params: { orderId: scenario.order.id, recipientId: recipient.user.id },
    };
  };
}

/** The recipient is not a party to the order, so the order has no thread with them. */
export const arrangeMissingThread: Arrange = async () => {
  const [{ account, params }, courier] = await Promise.all([arrangeOrder('customer', 'accepted')(), signIn('courier')]);
  return { account, params: { ...params, recipientId: courier.user.id } };
};

export async function sendMessage(sender: Account, orderId: string, body: string): Promise<void> {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token: sender.token }, forceNew: true });
  await socket.emitWithAck('message:send', { clientId: randomUUID(), orderId, body });
  socket.disconnect();
}

export const addBalance: OrderUpdate = ({ customer }) => topUpBalance(customer, 20_000, API_URL);

export const startPayment: OrderUpdate = async (scenario) => {
  await addBalance(scenario);
  await scenario.customer.api.payOrder({ path: scenario.path, body: { walletAmount: 20_000 } });
};

export const failPayment: OrderUpdate = async (scenario) => {
  await startPayment(scenario);
  const { payment } = await scenario.customer.api.getOrder({ path: scenario.path });
  await completeCheckout(payment.checkoutUrl, API_URL, 'failed');
};

export const requestReweigh: OrderUpdate = ({ customer, path }) => customer.api.requestReweigh({ path });

export const cancelOrder: OrderUpdate = ({ customer, path }) => customer.api.cancelOrder({ path, body: {} });

export const reassignJob: OrderUpdate = async ({ path }) => {
  const [{ api }, courier] = await Promise.all([signIn('operator', 1), factory.createCourier('Ujang Suryana')]);
  await api.assignCourier({ path, body: { courierId: courier.user.id } });
};

export const suspendCourier: OrderUpdate = async ({ courier }) => {
  const { api } = await signIn('operator', 1);
  await api.suspendUser({ path: { id: courier.user.id }, body: { note: 'Missed pickups.' } });
};

export const recordArrival: OrderUpdate = ({ courier, path }) => courier.api.recordArrival({ path });

export const failDelivery: OrderUpdate = async ({ courier, path }) => {
  await courier.api.recordArrival({ path });
  await courier.api.recordFailedDelivery({ path, body: { reason: 'Nobody is home' } });
};

export const closeOrder: OrderUpdate = async ({ path }) => {
  const { api } = await signIn('operator', 1);
  await api.closeOrder({ path, body: { closeReason: 'lost', note: 'The bag could not be found. We are sorry.' } });
};
