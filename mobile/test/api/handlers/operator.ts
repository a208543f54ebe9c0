import type { OperatorOrderDetails, QueueItemResponse, QueueKind } from '../../../src/services/api/generated';
import { buildCase, buildOperatorTransfer, buildReconciliation, buildSummary } from '../../factories/operator';
import type { FakeState, Handlers } from '../types';

export function createOperatorState() {
  const queueItems: QueueItemResponse[] = [];
  const operatorOrderDetails: OperatorOrderDetails = {
    remainingRefund: 0,
    partnerPhone: null,
    review: null,
    cases: [],
  };
  return { queueItems, operatorOrderDetails, operatorCase: buildCase(), operatorTransfer: buildOperatorTransfer() };
}

function listOpenItems(state: FakeState, kind?: QueueKind | null): QueueItemResponse[] {
  return state.queueItems.filter((item) => !item.decision && (!kind || item.kind === kind));
}

function decideTransfer(state: FakeState, id: string, outcome: 'approved' | 'rejected', note?: string | null) {
  const decision = { outcome, operatorName: state.user.name, note: note || null, decidedAt: new Date().toISOString() };
  state.queueItems = state.queueItems.map((item) => (item.id === id ? { ...item, decision } : item));
  state.operatorTransfer.state = outcome === 'approved' ? 'done' : 'rejected';
  return state.operatorTransfer;
}

function updateCase(state: FakeState, changes: Partial<FakeState['operatorCase']>) {
  return Object.assign(state.operatorCase, { operatorId: state.user.id, operatorName: state.user.name }, changes);
}

export const operatorHandlers: Handlers = {
  listQueue: ({ query }, state) => ({ items: listOpenItems(state, query?.kind), nextCursor: null }),
  listQueueHistory: (_request, state) => ({
    items: state.queueItems.filter((item) => item.decision),
    nextCursor: null,
  }),
  countQueue(_request, state) {
    const kinds = listOpenItems(state).map((item) => item.kind);
    return {
      total: kinds.length,
      kinds: [...new Set(kinds)].map((kind) => ({ kind, count: listOpenItems(state, kind).length })),
    };
  },
  getOperatorTransaction: (_request, state) => state.operatorTransfer,
  approveTopup: ({ path, body }, state) => decideTransfer(state, path.id, 'approved', body?.note),
  rejectTopup: ({ path, body }, state) => decideTransfer(state, path.id, 'rejected', body.note),
  approveWithdrawal: ({ path, body }, state) => decideTransfer(state, path.id, 'approved', body?.note),
  rejectWithdrawal: ({ path, body }, state) => decideTransfer(state, path.id, 'rejected', body.note),
  creditLateTopup: (_request, state) => Object.assign(state.operatorTransfer, { canCreditLate: false }),
  getCase: (_request, state) => state.operatorCase,
  openCase: (_request, state) => updateCase(state, { status: 'in_review', reviewStartedAt: new Date().toISOString() }),
  approveCase: ({ body }, state) =>
    updateCase(state, {
      status: 'resolved',
      payout: body.amount || null,
      resolutionNote: body.note || null,
      decidedAt: new Date().toISOString(),
    }),
  rejectCase: ({ body }, state) =>
    updateCase(state, { status: 'rejected', resolutionNote: body.note, decidedAt: new Date().toISOString() }),
  searchOrders: ({ query }, state) => ({
    items: state.orders
      .filter(({ code }) => code.includes(query?.query?.toUpperCase() ?? ''))
      .filter(({ status }) => !query?.status || query.status.includes(status)),
    nextCursor: null,
  }),
  searchTransfers: ({ query }, { operatorTransfer }) => ({
    items: query.query === operatorTransfer.reference ? [operatorTransfer] : [],
    nextCursor: null,
  }),
  getOperatorOrderDetails: (_request, state) => state.operatorOrderDetails,
  getReportSummary: buildSummary,
  getReconciliation: () => buildReconciliation(),
};
