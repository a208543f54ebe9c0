import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useIdempotencyKey } from '../hooks/useIdempotencyKey';
import {
  createComplaint,
  createProblemReport,
  listComplaints,
  type ComplaintKind,
  type ComplaintStatus,
  type ProblemReportRequest,
} from '../services/api/generated';
import {
  getClaimEligibilityOptions,
  getComplaintOptions,
  getComplaintQueryKey,
  listComplaintsQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';
import { invalidateTags, queryClient } from './queryClient';

export function useComplaints(filter: { status?: ComplaintStatus; orderId?: string }) {
  return useInfiniteQuery(
    createCursorQueryOptions(listComplaintsQueryKey({ query: filter }), ({ cursor, signal }) =>
      listComplaints({ query: { ...filter, cursor }, signal }),
    ),
  );
}

export function useComplaint(id: string) {
  return useQuery(getComplaintOptions({ path: { id } }));
}

export function useClaimEligibility(orderId: string) {
  return useQuery({ ...getClaimEligibilityOptions({ path: { id: orderId } }), gcTime: 0 });
}

export function useFileComplaint(kind: ComplaintKind) {
  const sendWithKey = useIdempotencyKey();

  function sendRequest(body: ProblemReportRequest, key: string) {
    const headers = { 'Idempotency-Key': key };
    if (kind === 'problem_report') return createProblemReport({ body, headers });
    return createComplaint({ body: { ...body, isClaim: kind === 'claim' }, headers });
  }

  return useMutation({
    mutationFn: async (body: ProblemReportRequest) => (await sendWithKey((key) => sendRequest(body, key))).data,
    onSuccess(complaint) {
      queryClient.setQueryData(getComplaintQueryKey({ path: { id: complaint.id } }), complaint);
      void invalidateTags('complaints');
    },
    meta: { skipErrorToast: true },
  });
}
