import { randomInt } from 'node:crypto';

import type { Role } from '../../../mobile/src/services/api/generated';
import { signInSeededAccount, signUpAccount, type Account, type SignUpRole } from '../../support/accounts';
import { OrderFactory } from '../../support/orders';
import { API_PORT } from '../harness/apiPort';
import type { Scenario } from '../harness/types';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const factory = new OrderFactory(API_URL);

export type Arrange = () => Promise<Scenario>;

export type AccountState = 'new' | 'approved' | 'rejected' | 'suspended';

export function signIn(role: Role, index = 0): Promise<Account> {
  return signInSeededAccount(API_URL, role, index);
}

export function getFirstItem<Item>({ items: [item] }: { items: Item[] }): Item {
  if (!item) throw new Error('The seed has no item that matches the query');
  return item;
}

export async function createAccount(role: SignUpRole, state: AccountState, name = 'Wulan Permata'): Promise<Account> {
  const [account, { api }] = await Promise.all([signUpAccount(API_URL, role, name), signIn('operator', 1)]);
  const path = { id: account.user.id };
  if (state === 'approved') await api.approveApplication({ path, body: {} });
  if (state === 'rejected') await api.rejectApplication({ path, body: { note: 'We could not reach you by phone.' } });
  if (state === 'suspended') await api.suspendUser({ path, body: { note: 'Three pickups were missed this week.' } });
  return account;
}

export function arrangeAccount(role: SignUpRole, state: AccountState = 'new'): Arrange {
  return async () => ({ account: await createAccount(role, state) });
}

export function createEmail(): string {
  return `wulan${randomInt(1_000_000)}@lipat.example`;
}
