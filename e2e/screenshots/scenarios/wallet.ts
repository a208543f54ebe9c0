import type { TopupRequest, TransactionType } from '../../../mobile/src/services/api/generated';
import { topUpBalance } from '../../support/money';
import type { Scenario } from '../harness/types';
import { API_URL, factory, getFirstItem, signIn, type Arrange } from './accounts';

export function arrangeSeededTransaction(role: 'customer' | 'partner', type: TransactionType): Arrange {
  return async () => {
    const account = await signIn(role);
    const { id } = getFirstItem(await account.api.listTransactions({ query: { type: [type] } }));
    return { account, params: { transactionId: id } };
  };
}

export function arrangeTopup(method: TopupRequest['method'], rejectionNote?: string): Arrange {
  return async () => {
    const [account, operator] = await Promise.all([factory.createCustomer(), signIn('operator', 1)]);
    const bankCode = method === 'bank_transfer' ? '014' : undefined;
    const { id } = await account.api.createTopup({ body: { amount: 50_000, method, bankCode } });
    if (rejectionNote) await operator.api.rejectTopup({ path: { id }, body: { note: rejectionNote } });
    return { account, params: { transactionId: id } };
  };
}

export async function arrangeLongHistory(): Promise<Scenario> {
  const account = await factory.createCustomer();
  for (let rowIndex = 0; rowIndex < 500; rowIndex++) await topUpBalance(account, 10_000 * (rowIndex + 1), API_URL);
  return { account };
}
