import type { QueueKind, Role, UpdateShopRequest } from '../../../mobile/src/services/api/generated';
import type { Account } from '../../support/accounts';
import { uploadSamplePhoto } from '../../support/photos';
import type { Scenario } from '../harness/types';
import { createAccount, factory, getFirstItem, signIn, type AccountState, type Arrange } from './accounts';

/** Returns the owner of a shop in Soreang, which is too far from the seeded customers to appear in their lists. */
export async function createOpenShop(ownerName: string, shop: UpdateShopRequest, unitPrice: number): Promise<Account> {
  const owner = await createAccount('partner', 'approved', ownerName);
  const hours = Array.from({ length: 7 }, (_, weekday) => ({ weekday, opens: '00:00', closes: '00:00' }));
  await owner.api.createService({ body: { kind: 'wash_fold', unit: 'kg', unitPrice, turnaroundHours: 168 } });
  await owner.api.updateShop({ body: { ...shop, lat: -7.0245, lng: 107.5285, hours, isOpen: true } });
  return owner;
}

export async function arrangeMainShop(): Promise<Scenario> {
  const shop = await (await signIn('partner')).api.getShop();
  return { params: { partnerId: shop.id }, query: { serviceId: getFirstItem({ items: shop.services }).id } };
}

export async function arrangeUnratedShop(): Promise<Scenario> {
  const owner = await createOpenShop(
    'Euis Kartika',
    { name: 'Kiloan Euis', addressText: 'Jl. Raya Soreang No. 40' },
    6_000,
  );
  return { params: { partnerId: (await owner.api.getShop()).id } };
}

/** The address is more than 10 km from every shop. */
export async function arrangeRemoteCustomer(): Promise<Scenario> {
  const account = await createAccount('customer', 'new');
  await account.api.createAddress({
    body: { label: 'Home', text: 'Jl. Raya Majalaya No. 8', lat: -7.05, lng: 107.76 },
  });
  return { account };
}

/** Passes the subject of the oldest queue item of `kind` as the route parameter `parameterName`. */
export function arrangeQueueItem(kind: QueueKind, parameterName: string): Arrange {
  return async () => {
    const { api } = await signIn('operator');
    return { params: { [parameterName]: getFirstItem(await api.listQueue({ query: { kind } })).id } };
  };
}

export function arrangePerson(role: Role): Arrange {
  return async () => ({ params: { userId: (await signIn(role)).user.id } });
}

export function arrangeNewPerson(state: AccountState): Arrange {
  return async () => ({ params: { userId: (await createAccount('customer', state)).user.id } });
}

export async function arrangeResolvedComplaint(): Promise<Scenario> {
  const { api } = await signIn('customer');
  return { params: { complaintId: getFirstItem(await api.listComplaints()).id } };
}

async function createClaim(): Promise<{ customer: Account; id: string }> {
  const partner = await signIn('partner', 1);
  const { customer, order } = await factory.arrangeOrder('delivered', { partner, insured: true });
  const { id } = await customer.api.createComplaint({
    body: {
      orderId: order.id,
      category: 'damage',
      description: 'Two white shirts came back pink.',
      photoUrls: [await uploadSamplePhoto(customer)],
      isClaim: true,
    },
  });
  return { customer, id };
}

/** Opens a new claim as an operator's case. Its order has no messages. */
export async function arrangeNewCase(): Promise<Scenario> {
  return { params: { caseId: (await createClaim()).id } };
}

export function arrangeClaim(rejectionNote?: string): Arrange {
  return async () => {
    const [{ customer, id }, operator] = await Promise.all([createClaim(), signIn('operator', 1)]);
    if (rejectionNote) await operator.api.rejectCase({ path: { id }, body: { note: rejectionNote } });
    return { account: customer, params: { complaintId: id } };
  };
}
