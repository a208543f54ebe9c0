import { useTranslation } from 'react-i18next';

import { ReasonSheet, showSuccessToast } from '../../../components';
import { useCancelOrder } from '../../../queries/orderActions';
import { useDeclineOrder } from '../../../queries/shopOrders';
import type { OrderSummary } from '../../../services/api/generated';

const REASON_KEYS = ['full', 'machine', 'outage', 'closed'] as const;

export type RefusalAction = 'decline' | 'cancel';

type RefusalSheetProps = { action: RefusalAction; order: OrderSummary; onClose: () => void };

export function RefusalSheet({ action, order: { id, code }, onClose }: RefusalSheetProps) {
  const { t } = useTranslation();
  const mutations = { decline: useDeclineOrder(id), cancel: useCancelOrder(id) };
  const { mutate, isPending, error } = mutations[action];

  function handleSuccess(): void {
    onClose();
    showSuccessToast(t(`partner.${action}.done`, { code }));
  }

  return (
    <ReasonSheet
      isVisible
      isDestructive
      title={t(`partner.${action}.title`, { code })}
      message={t(`partner.${action}.message`)}
      reasons={REASON_KEYS.map((key) => t(`partner.reasons.${key}`))}
      confirmLabel={t(`partner.${action}.confirm`)}
      onConfirm={(reason) => mutate(reason, { onSuccess: handleSuccess })}
      onClose={onClose}
      isPending={isPending}
      error={error}
    />
  );
}
