import { acceptOrder, countGarments, declineOrder, markReady, startWashing } from '../services/api/generated';
import { useOrderAction } from './orderActions';
import { useOrders } from './orders';

const BOARD_OPERATIONS = { start_washing: startWashing, mark_ready: markReady };

type BoardAction = keyof typeof BOARD_OPERATIONS;

/** The unanswered orders, the one that expires soonest first. */
export function useIncomingOrders() {
  return useOrders({ status: ['requested'], sort: 'oldest' });
}

export function useAcceptOrder() {
  return useOrderAction((id: string) => acceptOrder({ path: { id } }));
}

export function useDeclineOrder(id: string) {
  return useOrderAction((reason: string) => declineOrder({ path: { id }, body: { reason } }), { skipErrorToast: true });
}

export function useBoardAction(id: string) {
  return useOrderAction((action: BoardAction) => BOARD_OPERATIONS[action]({ path: { id } }));
}

export function useCountGarments(id: string) {
  return useOrderAction((garmentCount: number) => countGarments({ path: { id }, body: { garmentCount } }), {
    skipErrorToast: true,
  });
}
