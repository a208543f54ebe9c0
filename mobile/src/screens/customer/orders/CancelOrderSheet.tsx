import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, TextField, triggerHaptic } from '../../../components';
import limits from '../../../constants/limits.generated.json';
import { useCancelOrder } from '../../../queries/orderActions';
import type { OrderSummary } from '../../../services/api/generated';

type CancelOrderSheetProps = { order: OrderSummary; isVisible: boolean; onClose: () => void };

export function CancelOrderSheet({ order, isVisible, onClose }: CancelOrderSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const cancellation = useCancelOrder(order.id);

  function closeSheet(): void {
    cancellation.reset();
    onClose();
  }

  function cancelOrder(): void {
    cancellation.mutate(reason.trim() || undefined, {
      onSuccess() {
        triggerHaptic('success');
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('orders.cancel.title')}
      message={t('orders.cancel.message', { shop: order.partner.name })}
      confirmLabel={t('orders.cancel.confirm')}
      cancelLabel={t('orders.cancel.keep')}
      onConfirm={cancelOrder}
      isDestructive
      isPending={cancellation.isPending}
      error={cancellation.error}
    >
      <TextField
        label={t('orders.cancel.reasonLabel')}
        placeholder={t('orders.cancel.reasonPlaceholder')}
        value={reason}
        onChangeText={setReason}
        maxLength={limits.maxMediumTextLength}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
