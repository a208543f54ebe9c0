import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  Footer,
  Illustration,
  KeyValueRow,
  Notice,
  SuccessIllustration,
  triggerHaptic,
  WashingMachine,
} from '../../../components';
import { StatusBody } from '../../../components/feedback/StatusBody';
import { useFormat } from '../../../hooks/useFormat';
import type { Order } from '../../../queries/orders';
import { useAbandonPayment } from '../../../queries/payments';
import { useReceipt } from '../receipt/useReceipt';
import { CancelButton } from '../shared/CancelButton';
import { PendingCheckout } from '../shared/PendingCheckout';

export function ProcessingPayment({ total }: { total: number }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  return (
    <StatusBody
      illustration={<WashingMachine isSpinning />}
      title={t('wallet.payment.processingTitle')}
      message={t('wallet.payment.processingMessage')}
    >
      <Card>
        <KeyValueRow isTotal label={t('common.total')} value={formatRupiah(total)} />
      </Card>
    </StatusBody>
  );
}

export function PendingPayment({ order: { id, payment } }: { order: Order }) {
  const { t } = useTranslation();
  const abandonPayment = useAbandonPayment(id);
  return (
    <PendingCheckout
      amount={payment.externalAmount ?? 0}
      heldAmount={payment.walletAmount}
      checkoutUrl={payment.checkoutUrl}
      expiresAt={payment.expiresAt}
      cancelButton={
        <CancelButton
          variant="outline"
          label={t('wallet.payment.abandon')}
          title={t('wallet.payment.abandonTitle')}
          message={t('wallet.payment.abandonMessage')}
          mutation={abandonPayment}
        />
      }
    />
  );
}

type FailedPaymentProps = { order: Order; balance: number; onRetry: () => void };

export function FailedPayment({ order: { payment, total }, balance, onRetry }: FailedPaymentProps) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const outcome = payment.failureReason === 'expired' ? 'expired' : 'failed';
  useEffect(() => triggerHaptic('error'), []);
  return (
    <>
      <StatusBody
        illustration={<Illustration name="error" />}
        title={t(`wallet.payment.${outcome}Title`)}
        message={t(`wallet.payment.${outcome}Message`, { amount: formatRupiah(payment.externalAmount ?? 0) })}
      >
        {payment.walletAmount ? (
          <Notice
            tone="success"
            message={t('wallet.payment.balanceReturned', { amount: formatRupiah(payment.walletAmount) })}
          />
        ) : null}
        <Card>
          <KeyValueRow label={t('wallet.payment.yourBalance')} value={formatRupiah(balance)} />
          <KeyValueRow isTotal label={t('wallet.payment.totalToPay')} value={formatRupiah(total)} />
        </Card>
      </StatusBody>
      <Footer>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </Footer>
    </>
  );
}

export function CompletedPayment({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentRows, totalRow } = useReceipt(order);
  const params = { orderId: order.id };
  useEffect(() => triggerHaptic('success'), []);
  return (
    <>
      <StatusBody
        illustration={<SuccessIllustration />}
        title={t('wallet.payment.paidTitle')}
        message={t('wallet.payment.paidMessage', { shop: order.partner.name })}
      >
        <Card>
          {paymentRows.map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
          <Divider />
          <KeyValueRow {...totalRow} />
        </Card>
      </StatusBody>
      <Footer>
        <Button
          label={t('wallet.payment.backToOrder')}
          onPress={() => navigation.dispatch(StackActions.popTo('OrderDetail', params))}
        />
        <Button
          variant="outline"
          icon="receipt-outline"
          label={t('wallet.payment.viewReceipt')}
          onPress={() => navigation.navigate('Receipt', params)}
        />
      </Footer>
    </>
  );
}
