import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useIdempotencyKey } from '../hooks/useIdempotencyKey';
import {
  cancelTopup,
  createTopup,
  createWithdrawal,
  listTransactions,
  setTransferReceipt,
  type EarningsPeriod,
  type ListTransactionsData,
  type TopupRequest,
  type TransactionResponse,
  type WithdrawalRequest,
} from '../services/api/generated';
import {
  getEarningsOptions,
  getTransactionOptions,
  getWalletConfigOptions,
  getWalletOptions,
  listTransactionsQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';
import { invalidateTags, queryClient } from './queryClient';

type TransactionFilter = Omit<NonNullable<ListTransactionsData['query']>, 'cursor'>;

export function useWallet() {
  return useQuery(getWalletOptions());
}

export function useWalletConfig() {
  return useQuery(getWalletConfigOptions());
}

export function useEarnings(period: EarningsPeriod) {
  return useQuery({ ...getEarningsOptions({ query: { period } }), placeholderData: keepPreviousData });
}

export function useTransactions(filter: TransactionFilter = {}) {
  return useInfiniteQuery(
    createCursorQueryOptions(listTransactionsQueryKey({ query: filter }), ({ cursor, signal }) =>
      listTransactions({ query: { ...filter, cursor }, signal }),
    ),
  );
}

export function useTransaction(id: string) {
  return useQuery(getTransactionOptions({ path: { id } }));
}

/** Writes `transaction` to its own query, so that its detail screen opens without waiting for the network. */
export function storeTransaction(transaction: TransactionResponse): void {
  queryClient.setQueryData(getTransactionOptions({ path: { id: transaction.id } }).queryKey, transaction);
}

/** Returns a mutation for a request that responds with a transaction. The caller displays the error. */
function useTransactionMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: TransactionResponse }>,
) {
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: storeTransaction,
    onSettled: () => void invalidateTags('wallet'),
    meta: { skipErrorToast: true },
  });
}

export function useCreateTopup() {
  const sendWithKey = useIdempotencyKey();
  return useTransactionMutation((body: TopupRequest) =>
    sendWithKey((key) => createTopup({ body, headers: { 'Idempotency-Key': key } })),
  );
}

export function useCreateWithdrawal() {
  const sendWithKey = useIdempotencyKey();
  return useTransactionMutation((body: WithdrawalRequest) =>
    sendWithKey((key) => createWithdrawal({ body, headers: { 'Idempotency-Key': key } })),
  );
}

export function useCancelTopup(id: string) {
  return useTransactionMutation(() => cancelTopup({ path: { id } }));
}

export function useSetTransferReceipt(id: string) {
  return useTransactionMutation((photoUrl: string) => setTransferReceipt({ path: { id }, body: { photoUrl } }));
}
