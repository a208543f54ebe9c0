import { useTranslation } from 'react-i18next';

import { Card, ReasonSheet, SectionLabel } from '../../../components';
import { ActionRow } from '../../../components/display/ActionRow';
import { useFormat } from '../../../hooks/useFormat';
import { useCloseOrder, useRefundOrder } from '../../../queries/operatorOrders';
import { useCancelOrder } from '../../../queries/orderActions';
import type { OrderSummary } from '../../../services/api/generated';
import { CreditSheet } from '../CreditSheet';
import { useActionSheet } from '../useActionSheet';
import { CloseOrderSheet } from './CloseOrderSheet';

/** The sheets outlive the rows, so that they can report an order that has changed meanwhile. */
export function OrderActions({ order, remainingRefund }: { order: OrderSummary; remainingRefund: number }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const refund = useActionSheet(useRefundOrder(order.id), t('operator.order.refund.done'));
  const cancellation = useActionSheet(useCancelOrder(order.id), t('operator.order.cancel.done'));
  const closing = useActionSheet(useCloseOrder(order.id), t('operator.order.close.done'));
  const canCancel = order.allowedActions.includes('cancel');
  const canClose = order.allowedActions.includes('close');

  return (
    <>
      {(remainingRefund > 0 || canCancel || canClose) && (
        <>
          <SectionLabel title={t('operator.order.actions')} />
          <Card isDivided>
            {remainingRefund > 0 && (
              <ActionRow
                icon="return-down-back-outline"
                title={t('operator.order.refund.action')}
                subtitle={t('operator.order.refund.hint', { amount: formatRupiah(remainingRefund) })}
                onPress={refund.openSheet}
              />
            )}
            {canCancel && (
              <ActionRow
                icon="close-circle-outline"
                tone="danger"
                title={t('operator.order.cancel.action')}
                onPress={cancellation.openSheet}
              />
            )}
            {canClose && (
              <ActionRow
                icon="stop-circle-outline"
                tone="danger"
                title={t('operator.order.close.action')}
                subtitle={t('operator.order.close.hint')}
                onPress={closing.openSheet}
              />
            )}
          </Card>
        </>
      )}
      <CreditSheet
        {...refund.sheetProps}
        title={t('operator.order.refund.action')}
        recipientName={order.customer.name}
        amountLabel={t('complaints.refund')}
        maxAmount={remainingRefund}
        confirmLabel={t('operator.order.refund.confirm')}
        onConfirm={refund.submitAction}
      />
      <ReasonSheet
        {...cancellation.sheetProps}
        title={t('orders.cancel.title')}
        message={t('operator.order.cancel.message')}
        reasons={[t('operator.order.cancel.customerRequest'), t('operator.order.cancel.noCourier')]}
        confirmLabel={t('operator.order.cancel.confirm')}
        onConfirm={cancellation.submitAction}
        isDestructive
      />
      {closing.sheetProps.isVisible && (
        <CloseOrderSheet
          {...closing.sheetProps}
          isPaid={Boolean(order.payment.paidAt)}
          onConfirm={closing.submitAction}
        />
      )}
    </>
  );
}
