import type { ClaimEligibilityResponse, ComplaintResponse } from '../../src/services/api/generated';

/** Builds an open damage claim on order LP-4K7Q. */
export function buildComplaint(overrides: Partial<ComplaintResponse> = {}): ComplaintResponse {
  return {
    id: 'complaint-1',
    orderId: 'order-1',
    orderCode: 'LP-4K7Q',
    serviceKind: 'wash_fold',
    shopName: 'Dago Bersih',
    customerId: 'user-1',
    kind: 'claim',
    isClaim: true,
    category: 'damage',
    description: 'Two white shirts came back pink',
    photoUrls: ['/uploads/shirt'],
    status: 'open',
    resolutionNote: null,
    payout: null,
    createdAt: '2025-01-06T02:41:00Z',
    reviewStartedAt: null,
    decidedAt: null,
    ...overrides,
  };
}

export function buildClaimEligibility(overrides: Partial<ClaimEligibilityResponse> = {}): ClaimEligibilityResponse {
  return {
    remainingPayout: 294_000,
    deadline: null,
    refusals: [{ category: 'late', message: 'Insurance covers damage and loss only.' }],
    ...overrides,
  };
}
