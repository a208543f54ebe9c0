import type { ComplaintResponse } from '../../../src/services/api/generated';
import { buildClaimEligibility, buildComplaint } from '../../factories/complaints';
import { FakeApiError } from '../FakeApiError';
import type { FakeState, Handlers } from '../types';

export function createComplaintsState() {
  const complaints: ComplaintResponse[] = [];
  return { complaints, claimEligibility: buildClaimEligibility() };
}

function addComplaint({ complaints }: FakeState, values: Partial<ComplaintResponse>): ComplaintResponse {
  const complaint = buildComplaint({ ...values, id: `complaint-${complaints.length + 1}` });
  complaints.unshift(complaint);
  return complaint;
}

export const complaintsHandlers: Handlers = {
  createComplaint: ({ body }, state) => addComplaint(state, { ...body, kind: body.isClaim ? 'claim' : 'complaint' }),
  createProblemReport: ({ body }, state) => addComplaint(state, { ...body, kind: 'problem_report', isClaim: false }),
  getClaimEligibility: (_request, state) => state.claimEligibility,
  listComplaints: ({ query }, state) => ({
    items: state.complaints
      .filter(({ status }) => !query?.status || query.status === status)
      .filter(({ orderId }) => !query?.orderId || query.orderId === orderId),
    nextCursor: null,
  }),
  getComplaint({ path }, state) {
    const complaint = state.complaints.find(({ id }) => id === path.id);
    if (!complaint) throw new FakeApiError(404, { message: 'We could not find that complaint.' });
    return complaint;
  },
};
