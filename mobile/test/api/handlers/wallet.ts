import type { TransactionResponse } from '../../../src/services/api/generated';
import { buildEarnings, buildPendingTransfer, buildTransaction } from '../../factories/wallet';
import { FakeApiError } from '../FakeApiError';
import type { FakeState, Handlers } from '../types';
import { applyOrderAction } from './orders';

const CHECKOUT_URL = '/checkout/charge-1';
const BANKS = [
  { code: '014', name: 'BCA' },
  { code: '008', name: 'Mandiri' },
];

export function createWalletState() {
  const transactions: TransactionResponse[] = [];
  return { wallet: { balance: 20_000, heldAmount: 0 }, transactions };
}

function findById<Item extends { id: string }>(items: Item[], itemId: string): Item {
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new FakeApiError(404, { code: 'not_found', message: 'We could not find that.' });
  return item;
}

function addTransaction(state: FakeState, transaction: TransactionResponse): TransactionResponse {
  const addedTransaction = { ...transaction, id: `transaction-${state.transactions.length + 1}` };
  state.transactions.unshift(addedTransaction);
  return addedTransaction;
}

export const walletHandlers: Handlers = {
  getWallet: (_request, state) => state.wallet,
  getWalletConfig: () => ({
    minTopupAmount: 10_000,
    maxTopupAmount: 5_000_000,
    topupBanks: BANKS,
    withdrawalBanks: BANKS,
  }),
  getEarnings: ({ query }) => buildEarnings(query),
  listTransactions: ({ query }, state) => ({
    items: state.transactions
      .filter((item) => !query?.type || query.type.includes(item.type))
      .filter((item) => !query?.state || query.state === item.state),
    nextCursor: null,
  }),
  getTransaction: ({ path }, state) => findById(state.transactions, path.id),
  createTopup({ body: { amount, method } }, state) {
    const topup =
      method === 'external'
        ? buildTransaction({ state: 'pending', checkoutUrl: CHECKOUT_URL })
        : buildPendingTransfer();
    return addTransaction(state, { ...topup, amount, signedAmount: amount });
  },
  cancelTopup: ({ path }, state) =>
    Object.assign(findById(state.transactions, path.id), { state: 'rejected', failureReason: 'cancelled' }),
  setTransferReceipt: ({ path, body }, state) =>
    Object.assign(findById(state.transactions, path.id), { receiptPhotoUrl: body.photoUrl }),
  createWithdrawal: ({ body }, state) =>
    addTransaction(state, buildPendingTransfer({ ...body, type: 'withdrawal', signedAmount: -body.amount })),
  payOrder({ path, body: { walletAmount } }, state) {
    const externalAmount = findById(state.orders, path.id).total - walletAmount;
    return applyOrderAction(state, path.id, 'pay', {
      payment: externalAmount
        ? { state: 'pending', walletAmount, externalAmount, externalRef: 'charge-1', checkoutUrl: CHECKOUT_URL }
        : { state: 'paid', walletAmount, externalAmount, paidAt: new Date().toISOString() },
    });
  },
  abandonPayment: ({ path }, state) =>
    Object.assign(findById(state.orders, path.id), { payment: { state: 'unpaid' }, allowedActions: ['pay'] }),
};
