import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../components';
import { useBoardAction } from '../../../queries/shopOrders';
import type { OrderSummary } from '../../../services/api/generated';

/** The step that moves `order` to the board's next column. `label` is undefined when the server allows none. */
export function useNextStep({ id, code, serviceKind, allowedActions }: OrderSummary) {
  const { t } = useTranslation();
  const { mutate, isPending } = useBoardAction(id);
  const action = allowedActions.find((name) => name === 'start_washing' || name === 'mark_ready');
  const labelKey = action === 'start_washing' && serviceKind === 'iron_only' ? 'start_ironing' : action;

  function advanceOrder(): void {
    if (action) mutate(action, { onSuccess: () => showSuccessToast(t(`partner.board.moved.${action}`, { code })) });
  }

  return { label: labelKey && t(`partner.board.actions.${labelKey}`), isPending, advanceOrder };
}
