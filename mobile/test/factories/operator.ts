import type {
  CaseResponse,
  OperatorTransactionResponse,
  QueueItemResponse,
  QueueUser,
  ReconciliationReport,
  SummaryResponse,
} from '../../src/services/api/generated';
import { buildComplaint } from './complaints';
import { buildUser } from './session';
import { buildPendingTransfer } from './wallet';

export const OPERATOR = buildUser({ id: 'operator-1', role: 'operator', name: 'Maya' });

export function buildQueueUser(overrides: Partial<QueueUser> = {}): QueueUser {
  return { id: 'user-1', role: 'customer', name: 'Rina', phone: '+6281234567890', vehiclePlate: null, ...overrides };
}

export function buildCase(overrides: Partial<CaseResponse> = {}): CaseResponse {
  return {
    ...buildComplaint(),
    author: buildQueueUser(),
    maxAmount: 294_000,
    operatorId: null,
    operatorName: null,
    ...overrides,
  };
}

export function buildOperatorTransfer(
  overrides: Partial<OperatorTransactionResponse> = {},
): OperatorTransactionResponse {
  return { ...buildPendingTransfer(), user: buildQueueUser(), canCreditLate: false, ...overrides };
}

/** Builds Rina's pending bank top-up of 50,000. */
export function buildQueueItem(overrides: Partial<QueueItemResponse> = {}): QueueItemResponse {
  return {
    id: 'transaction-1',
    entryId: 'entry-1',
    kind: 'topup',
    user: buildQueueUser(),
    complaint: null,
    transfer: buildPendingTransfer(),
    order: null,
    decision: null,
    createdAt: '2025-01-06T02:41:00Z',
    dueAt: '2025-01-07T02:41:00Z',
    ...overrides,
  };
}

export function buildSummary(): SummaryResponse {
  return {
    startDate: '2027-01-10',
    endDate: '2027-01-11',
    orderCount: 5,
    revenue: 172_000,
    days: [
      { bookingDate: '2027-01-10', orderCount: 3, revenue: 103_200 },
      { bookingDate: '2027-01-11', orderCount: 2, revenue: 68_800 },
    ],
    acceptanceRate: { successCount: 4, totalCount: 5, percent: 80 },
    onTimeRate: { successCount: 0, totalCount: 0, percent: null },
  };
}

export function buildReconciliation(overrides: Partial<ReconciliationReport> = {}): ReconciliationReport {
  return {
    received: 172_000,
    balances: 170_000,
    holds: 0,
    undeliveredOrders: 0,
    payouts: 0,
    platformIncome: 2_000,
    difference: 0,
    discrepancies: [],
    isBalanced: true,
    ...overrides,
  };
}
