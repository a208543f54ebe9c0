import type { EarningsResponse, TransactionResponse } from '../../src/services/api/generated';

/** Builds a completed external top-up of 50,000. */
export function buildTransaction(overrides: Partial<TransactionResponse> = {}): TransactionResponse {
  return {
    id: 'transaction-1',
    userId: 'user-1',
    type: 'topup',
    amount: 50_000,
    signedAmount: 50_000,
    method: 'external',
    state: 'done',
    reference: 'LPT-4K7Q9M2DXZ',
    order: null,
    complaintId: null,
    bankCode: null,
    bankName: null,
    accountNumber: null,
    accountHolder: null,
    receiptPhotoUrl: null,
    checkoutUrl: null,
    leg: null,
    isLateCredit: false,
    originalTransactionId: null,
    failureReason: null,
    note: null,
    expiresAt: null,
    settledAt: null,
    createdAt: '2025-01-06T02:41:00Z',
    ...overrides,
  };
}

export function buildPendingTransfer(overrides: Partial<TransactionResponse> = {}): TransactionResponse {
  return buildTransaction({
    method: 'bank_transfer',
    state: 'pending',
    bankCode: '014',
    bankName: 'BCA',
    accountNumber: '0001112233',
    accountHolder: 'PT Lipat',
    expiresAt: '2025-01-07T02:41:00Z',
    ...overrides,
  });
}

/** Builds the wallet's share of a payment, 20,000 for order LP-4K7Q. */
export function buildOrderTransaction(overrides: Partial<TransactionResponse> = {}): TransactionResponse {
  return buildTransaction({
    type: 'payment',
    method: 'internal',
    amount: 20_000,
    signedAmount: -20_000,
    order: {
      id: 'order-1',
      code: 'LP-4K7Q',
      shopName: 'Dago Bersih',
      serviceKind: 'wash_fold',
      isExpress: false,
      unit: 'kg',
      quantity: 4.2,
    },
    ...overrides,
  });
}

export function buildEarnings(overrides: Partial<EarningsResponse> = {}): EarningsResponse {
  return {
    period: 'week',
    startDate: '2027-01-05',
    endDate: '2027-01-11',
    total: 0,
    orderCount: 0,
    buckets: [],
    ...overrides,
  };
}
