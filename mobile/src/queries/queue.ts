import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  approveApplication,
  approveTopup,
  approveWithdrawal,
  creditLateTopup,
  listQueue,
  listQueueHistory,
  rejectApplication,
  rejectTopup,
  rejectWithdrawal,
  type QueueKind,
} from '../services/api/generated';
import {
  approveCaseMutation,
  countQueueOptions,
  getCaseOptions,
  getOperatorTransactionOptions,
  listQueueHistoryOptions,
  listQueueHistoryQueryKey,
  listQueueQueryKey,
  openCaseMutation,
  rejectCaseMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';
import { invalidateTags } from './queryClient';

const DECISION_REQUESTS = {
  approveTopup,
  rejectTopup,
  creditLateTopup,
  approveWithdrawal,
  rejectWithdrawal,
  approveApplication,
  rejectApplication,
};

export type DecisionName = keyof typeof DECISION_REQUESTS;

// A refusal usually means that another operator acted first, so it refetches too.
export const OPERATOR_ACTION_OPTIONS = {
  onSettled: () => invalidateTags('queue', 'people'),
  meta: { skipErrorToast: true },
};

export function useQueue(kind: QueueKind | undefined) {
  return useInfiniteQuery(
    createCursorQueryOptions(listQueueQueryKey({ query: { kind } }), ({ cursor, signal }) =>
      listQueue({ query: { kind, cursor }, signal }),
    ),
  );
}

export function useQueueCounts() {
  return useQuery(countQueueOptions());
}

export function useQueueHistory(kind: QueueKind | undefined) {
  return useInfiniteQuery(
    createCursorQueryOptions(listQueueHistoryQueryKey({ query: { kind } }), ({ cursor, signal }) =>
      listQueueHistory({ query: { kind, cursor }, signal }),
    ),
  );
}

export function useLatestDecision(subjectId: string) {
  return useQuery(listQueueHistoryOptions({ query: { subjectId, limit: 1 } })).data?.items[0]?.decision;
}

export function useTransfer(id: string) {
  return useQuery({ ...getOperatorTransactionOptions({ path: { id } }), gcTime: 0 });
}

export function useDecision(name: DecisionName, subjectId: string) {
  return useMutation({
    async mutationFn(note: string) {
      await DECISION_REQUESTS[name]({ path: { id: subjectId }, body: { note } });
    },
    ...OPERATOR_ACTION_OPTIONS,
  });
}

export function useCase(id: string) {
  return useQuery({ ...getCaseOptions({ path: { id } }), gcTime: 0 });
}

export function useOpenCase() {
  return useMutation({ ...openCaseMutation(), ...OPERATOR_ACTION_OPTIONS });
}

export function useApproveCase() {
  return useMutation({ ...approveCaseMutation(), ...OPERATOR_ACTION_OPTIONS });
}

export function useRejectCase() {
  return useMutation({ ...rejectCaseMutation(), ...OPERATOR_ACTION_OPTIONS });
}
