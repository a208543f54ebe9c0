import type { OrderResponse, ServiceKind } from '../../mobile/src/services/api/generated';
import { signInSeededAccount, signUpAccount, type Account } from './accounts';
import { test as baseTest } from './fixtures';
import { advanceOrder, type OrderParties, type OrderStage } from './orderStages';

const HOME_ADDRESS = {
  label: 'Home',
  text: 'Jl. Dipati Ukur No. 35',
  lat: -6.8915,
  lng: 107.617,
  note: 'Green gate beside the mosque',
};

type BookingOptions = { serviceKind?: ServiceKind; estimatedKg?: number; insured?: boolean; notes?: string };
export type OrderOptions = BookingOptions & Partial<OrderParties> & { weightKg?: number };

export type OrderScenario = OrderParties & {
  order: OrderResponse;
  advanceTo: (stage: OrderStage) => Promise<OrderResponse>;
};

async function bookOrder({ customer, partner }: OrderParties, options: BookingOptions): Promise<OrderResponse> {
  const { serviceKind = 'wash_fold', estimatedKg = 4, insured = false, notes } = options;
  const shop = await partner.api.getShop();
  const service = shop.services.find(({ kind, isExpress }) => kind === serviceKind && !isExpress);
  if (!service) throw new Error(`Shop ${shop.name} has no service of kind ${serviceKind}`);
  const slots = await customer.api.listPartnerSlots({ path: { id: shop.id } });
  // The first available slot can expire between this request and the next.
  const slot = slots.items.filter(({ isAvailable }) => isAvailable)[1];
  if (!slot) throw new Error(`Shop ${shop.name} has fewer than 2 available slots`);
  const [address] = (await customer.api.listAddresses()).items;
  if (!address) throw new Error(`Customer ${customer.user.id} has no address`);
  const estimate = service.unit === 'kg' ? { estimatedKg } : { estimatedItemCount: 2 };
  return customer.api.createOrder({
    body: { serviceId: service.id, addressId: address.id, slotStart: slot.slotStart, ...estimate, insured, notes },
  });
}

/** Creates users and orders through the API at `apiUrl`. */
export class OrderFactory {
  constructor(private readonly apiUrl: string) {}

  /** Returns a new customer with a zero balance and the main customer's address. */
  async createCustomer(name = 'Dewi Lestari'): Promise<Account> {
    const customer = await signUpAccount(this.apiUrl, 'customer', name);
    await customer.api.createAddress({ body: HOME_ADDRESS });
    return customer;
  }

  /** Returns a new courier who is approved and online. */
  async createCourier(name = 'Asep Nugraha'): Promise<Account> {
    const [courier, operator] = await Promise.all([
      signUpAccount(this.apiUrl, 'courier', name),
      signInSeededAccount(this.apiUrl, 'operator', 0),
    ]);
    await operator.api.approveApplication({ path: { id: courier.user.id }, body: {} });
    return { ...courier, user: await courier.api.updateMe({ body: { vehiclePlate: 'D 2290 ZCA', isOnline: true } }) };
  }

  /** Creates an order at `stage`. The default parties are a new customer, a new courier and the main partner. */
  async arrangeOrder(stage: OrderStage, options: OrderOptions = {}): Promise<OrderScenario> {
    const [customer, partner, courier] = await Promise.all([
      options.customer ?? this.createCustomer(),
      options.partner ?? signInSeededAccount(this.apiUrl, 'partner', 0),
      options.courier ?? this.createCourier(),
    ]);
    const parties = { customer, partner, courier };
    const { id } = await bookOrder(parties, options);
    const context = { ...parties, path: { id }, weightKg: options.weightKg ?? 4.2, apiUrl: this.apiUrl };
    const advanceTo = (targetStage: OrderStage) => advanceOrder(context, targetStage);
    return { ...parties, order: await advanceTo(stage), advanceTo };
  }
}

export const test = baseTest.extend<{ orders: OrderFactory }>({
  orders: ({ server }, use) => use(new OrderFactory(server.url)),
});

export { expect } from './fixtures';
