import type { OrderResponse } from '../../mobile/src/services/api/generated';
import type { Account } from './accounts';
import { payOrder } from './money';
import { uploadSamplePhoto } from './photos';

export type OrderParties = { customer: Account; partner: Account; courier: Account };

type StageContext = OrderParties & { order: OrderResponse; path: { id: string }; weightKg: number; apiUrl: string };

async function acceptOpenJob({ courier, order }: StageContext): Promise<unknown> {
  const { lat, lng } = order.partner;
  let cursor: string | null | undefined;
  do {
    const page = await courier.api.listOpenJobs({ query: { lat, lng, cursor } });
    const job = page.items.find(({ orderId }) => orderId === order.id);
    if (job) return courier.api.acceptJob({ path: { id: job.id } });
    cursor = page.nextCursor;
  } while (cursor);
  throw new Error(`Courier ${courier.user.id} has no open job for order ${order.code} in status ${order.status}`);
}

async function weighOrder({ courier, order, path, weightKg }: StageContext): Promise<unknown> {
  const measurement = order.unit === 'kg' ? { weightKg, garmentCount: 18 } : { itemCount: order.estimatedItemCount };
  return courier.api.weighOrder({ path, body: { ...measurement, scalePhotoUrl: await uploadSamplePhoto(courier) } });
}

async function approveAndPayOrder({ customer, order, path, apiUrl }: StageContext): Promise<unknown> {
  if (order.allowedActions.includes('approve_price')) await customer.api.approvePrice({ path });
  return payOrder(customer, order.id, apiUrl);
}

/** The request that leads to each stage, in lifecycle order. */
const REQUEST_BY_STAGE = {
  accepted: ({ partner, path }) => partner.api.acceptOrder({ path }),
  courier_assigned: acceptOpenJob,
  arrived: ({ courier, path }) => courier.api.recordArrival({ path }),
  weighed: weighOrder,
  paid: approveAndPayOrder,
  at_partner: ({ courier, path }) => courier.api.deliverToPartner({ path }),
  washing: ({ partner, path }) => partner.api.startWashing({ path }),
  ready: ({ partner, path }) => partner.api.markReady({ path }),
  return_assigned: acceptOpenJob,
  out_for_delivery: ({ courier, path }) => courier.api.collectFromPartner({ path }),
  delivered: ({ courier, path, order }) =>
    courier.api.deliverToCustomer({ path, body: { deliveryCode: order.deliveryCode } }),
  completed: ({ customer, path }) => customer.api.completeOrder({ path }),
} satisfies Record<string, (context: StageContext) => Promise<unknown>>;

export type OrderStage = 'requested' | keyof typeof REQUEST_BY_STAGE;

function getStage(order: OrderResponse): string {
  if (order.status === 'picked_up') return order.payment.state === 'paid' ? 'paid' : 'weighed';
  if (order.status === 'courier_assigned' && order.priceApproval === 'pending') return 'weighed';
  if (order.status === 'courier_assigned' && order.arrivedAt) return 'arrived';
  if (order.status === 'ready' && order.leg) return 'return_assigned';
  return order.status;
}

/** Sends the requests between the order's current stage and `targetStage`. Returns the customer's view of the order. */
export async function advanceOrder(
  context: Omit<StageContext, 'order'>,
  targetStage: OrderStage,
): Promise<OrderResponse> {
  const fetchOrder = () => context.customer.api.getOrder({ path: context.path });
  const countRequests = (stage: string) => Object.keys(REQUEST_BY_STAGE).indexOf(stage) + 1;
  let order = await fetchOrder();
  const requests = Object.values(REQUEST_BY_STAGE).slice(countRequests(getStage(order)), countRequests(targetStage));
  for (const sendRequest of requests) {
    await sendRequest({ ...context, order });
    order = await fetchOrder();
  }
  return order;
}
