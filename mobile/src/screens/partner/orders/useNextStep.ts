import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../components';
import { isIronOnly } from '../../../components/orders/displayStatus';
import { useBoardAction } from '../../../queries/shopOrders';
import type { OrderSummary } from '../../../services/api/generated';

/** The step that moves `order` to the board's next column. `label` is undefined when the server allows none. */
export function useNextStep(order: OrderSummary) {
  const { id, code, allowedActions } = order;
  const { t } = useTranslation();
  const { mutate, isPending } = useBoardAction(id);
  const action = allowedActions.find((name) => name === 'start_washing' || name === 'mark_ready');
  const labelKey = action === 'start_washing' && isIronOnly(order) ? 'start_ironing' : action;

  function advanceOrder(): void {
    if (action) mutate(action, { onSuccess: () => showSuccessToast(t(`partner.board.moved.${action}`, { code })) });
  }

  return { label: labelKey && t(`partner.board.actions.${labelKey}`), isPending, advanceOrder };
}
