import type { QueueKind, Role } from '../../../mobile/src/services/api/generated';
import { uploadSamplePhoto } from '../../support/photos';
import type { Scenario } from '../harness/types';
import { createAccount, factory, getFirstItem, signIn, type Arrange } from './accounts';

export async function arrangeMainShop(): Promise<Scenario> {
  const shop = await (await signIn('partner')).api.getShop();
  return { params: { partnerId: shop.id }, query: { serviceId: getFirstItem({ items: shop.services }).id } };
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

export async function arrangeSuspendedPerson(): Promise<Scenario> {
  return { params: { userId: (await createAccount('customer', 'suspended')).user.id } };
}

export async function arrangeResolvedComplaint(): Promise<Scenario> {
  const { api } = await signIn('customer');
  return { params: { complaintId: getFirstItem(await api.listComplaints()).id } };
}

export function arrangeClaim(rejectionNote?: string): Arrange {
  return async () => {
    const [partner, operator] = await Promise.all([signIn('partner', 1), signIn('operator', 1)]);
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
    if (rejectionNote) await operator.api.rejectCase({ path: { id }, body: { note: rejectionNote } });
    return { account: customer, params: { complaintId: id } };
  };
}
