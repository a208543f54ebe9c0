import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, RadioRow, ReasonSheet, SectionLabel } from '../../../components';
import { ActionRow } from '../../../components/display/ActionRow';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import { useFormat } from '../../../hooks/useFormat';
import { useCloseOrder, useRefundOrder } from '../../../queries/operatorOrders';
import { useCancelOrder } from '../../../queries/orderActions';
import type { CloseRequest, OrderSummary } from '../../../services/api/generated';
import { CreditSheet } from '../CreditSheet';
import { useActionSheet } from '../useActionSheet';

const CLOSE_REASONS = ['returned_unwashed', 'returned_unpaid', 'lost'] as const;

/** The sheets outlive the rows, so that they can report an order that has changed meanwhile. */
export function OrderActions({ order, remainingRefund }: { order: OrderSummary; remainingRefund: number }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const isLargeText = useIsLargeText();
  const [closeReason, setCloseReason] = useState<CloseRequest['closeReason']>(CLOSE_REASONS[0]);
  const refund = useActionSheet(useRefundOrder(order.id), t('operator.order.refund.done'));
  const cancellation = useActionSheet(useCancelOrder(order.id), t('operator.order.cancel.done'));
  const closing = useActionSheet(useCloseOrder(order.id), t('operator.order.close.done'));
  const canCancel = order.allowedActions.includes('cancel');
  const canClose = order.allowedActions.includes('close');
  // A selected reason stays listed if the payment arrives while the sheet is open.
  const closeReasons = CLOSE_REASONS.filter(
    (reason) => reason !== 'returned_unpaid' || !order.payment.paidAt || reason === closeReason,
  );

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
        title={t('operator.order.cancel.action')}
        message={t('operator.order.cancel.message')}
        reasons={[t('operator.order.cancel.customerRequest'), t('operator.order.cancel.noCourier')]}
        confirmLabel={t('operator.order.cancel.confirm')}
        onConfirm={cancellation.submitAction}
        isDestructive
      />
      <ReasonSheet
        {...closing.sheetProps}
        title={t('operator.order.close.action')}
        message={t('operator.order.close.message')}
        fieldLabel={t('operator.order.close.note')}
        confirmLabel={t('operator.order.close.confirm')}
        onConfirm={(note) => closing.submitAction({ closeReason, note })}
        isDestructive
      >
        <Column role="radiogroup" gap={isLargeText ? 'lg' : 'none'}>
          {closeReasons.map((reason) => (
            <RadioRow
              key={reason}
              title={t(`operator.order.close.reasons.${reason}`)}
              isSelected={reason === closeReason}
              onPress={() => setCloseReason(reason)}
            />
          ))}
        </Column>
      </ReasonSheet>
    </>
  );
}
