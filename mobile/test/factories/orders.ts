import type {
  OrderCourier,
  OrderEventResponse,
  OrderResponse,
  OrderStatus,
  PricePreviewResponse,
} from '../../src/services/api/generated';

type Price = Omit<PricePreviewResponse, 'requiresApproval'>;

export function buildPrice(overrides: Partial<Price> = {}): Price {
  return {
    serviceKind: 'wash_fold',
    unit: 'kg',
    unitPrice: 7_000,
    billableQuantity: 4,
    distanceKm: 2,
    insured: false,
    subtotal: 28_000,
    deliveryFee: 5_000,
    insuranceFee: 0,
    total: 33_000,
    payoutLimit: 280_000,
    ...overrides,
  };
}

export function buildOrderCourier(overrides: Partial<OrderCourier> = {}): OrderCourier {
  return {
    id: 'courier-1',
    name: 'Budi Santoso',
    photoUrl: null,
    phone: '+6281298765432',
    vehiclePlate: 'D 4821 ABK',
    ...overrides,
  };
}

export function buildOrderEvent(overrides: Partial<OrderEventResponse> = {}): OrderEventResponse {
  return {
    id: `event-${overrides.kind ?? 'requested'}`,
    kind: 'requested',
    status: 'requested',
    actorRole: null,
    courierName: null,
    reason: null,
    weightKg: null,
    itemCount: null,
    garmentCount: null,
    photoUrl: null,
    recipientName: null,
    createdAt: '2027-01-04T02:41:00Z',
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<OrderResponse> = {}): OrderResponse {
  return {
    ...buildPrice(),
    id: 'order-1',
    code: 'LP-4K7Q',
    status: 'requested',
    allowedActions: [],
    customerId: 'user-1',
    partnerId: 'partner-1',
    courierId: null,
    serviceId: 'service-1',
    addressId: 'address-1',
    customer: { id: 'user-1', name: 'Rina Wulandari', photoUrl: null, phone: '+6281234567890' },
    partner: {
      id: 'partner-1',
      ownerUserId: 'partner-user-1',
      name: 'Dago Bersih',
      photoUrl: null,
      addressText: 'Jl. Surapati No. 88',
      lat: -6.899,
      lng: 107.627,
    },
    courier: null,
    address: {
      district: 'Coblong',
      label: 'Home',
      text: 'Jl. Dipati Ukur No. 35',
      note: 'Green gate beside the mosque',
      lat: -6.8915,
      lng: 107.617,
    },
    payment: { state: 'unpaid' },
    isExpress: false,
    turnaroundHours: 24,
    slotStart: '2027-01-04T03:00:00Z',
    slotEnd: '2027-01-04T04:00:00Z',
    notes: null,
    estimatedKg: 4,
    estimatedItemCount: null,
    estimatedTotal: 33_000,
    weightKg: null,
    itemCount: null,
    garmentCount: null,
    partnerGarmentCount: null,
    scalePhotoUrl: null,
    priceApproval: 'not_required',
    leg: null,
    legPay: 2_500,
    deliveryCode: null,
    deliveryCodeAttemptsLeft: 5,
    hasFailedDelivery: false,
    reviewStars: null,
    acceptBy: null,
    courierWaitsUntil: null,
    arrivedAt: null,
    weighedAt: null,
    readyBy: null,
    deliveredAt: null,
    closedAt: null,
    closeReason: null,
    closeNote: null,
    overdueReason: null,
    createdAt: '2027-01-04T02:41:00Z',
    updatedAt: '2027-01-04T02:41:00Z',
    events: [buildOrderEvent()],
    ...overrides,
  };
}

type OrderFields = Partial<OrderResponse>;

const assigned: OrderFields = { courierId: 'courier-1', courier: buildOrderCourier(), leg: 'pickup' };
const weighed: OrderFields = {
  ...assigned,
  ...buildPrice({ billableQuantity: 4.2, subtotal: 29_400, total: 34_400, payoutLimit: 294_000 }),
  weightKg: 4.2,
  garmentCount: 18,
  scalePhotoUrl: '/uploads/scale-1',
  weighedAt: '2027-01-04T03:12:00Z',
};
const atShop: OrderFields = {
  ...weighed,
  leg: null,
  payment: { state: 'paid', walletAmount: 20_000, externalAmount: 14_400, paidAt: '2027-01-04T03:15:00Z' },
  readyBy: '2027-01-05T03:30:00Z',
};
const delivered: OrderFields = { ...atShop, deliveredAt: '2027-01-05T05:00:00Z' };

const FIELDS_BY_STATUS: Record<OrderStatus, OrderFields> = {
  requested: {},
  accepted: {},
  courier_assigned: assigned,
  picked_up: weighed,
  at_partner: atShop,
  washing: atShop,
  ready: { ...atShop, courierId: null, courier: null },
  out_for_delivery: { ...atShop, leg: 'return', deliveryCode: '4821' },
  delivered,
  completed: { ...delivered, closedAt: '2027-01-05T06:00:00Z' },
  cancelled: { closeReason: 'customer_cancelled', closedAt: '2027-01-04T02:50:00Z' },
  declined: { closeReason: 'partner_timeout', closedAt: '2027-01-04T02:56:00Z' },
};

/** Builds an order with the courier, measurements, payment and timestamps that `status` implies. */
export function buildOrderInStatus(status: OrderStatus, overrides: OrderFields = {}): OrderResponse {
  return buildOrder({ status, ...FIELDS_BY_STATUS[status], ...overrides });
}
