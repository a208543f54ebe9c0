import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollBody } from '../../../components';
import { useConfig } from '../../../queries/config';
import type { Order } from '../../../queries/orders';
import { usePayOrder } from '../../../queries/payments';
import { useOpenCheckout } from '../shared/useOpenCheckout';
import { BalancePaymentForm } from './BalancePaymentForm';
import { CompletedPayment, FailedPayment, PendingPayment, ProcessingPayment } from './PaymentStates';
import { SplitPaymentForm } from './SplitPaymentForm';
import { usePaymentSplit } from './usePaymentSplit';

/** Derives its step from the server's payment state, so that it resumes correctly after the app restarts. */
export function PaymentFlow({ order, balance }: { order: Order; balance: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useConfig();
  const split = usePaymentSplit(order.total, balance);
  const payOrder = usePayOrder(order);
  const openCheckout = useOpenCheckout();
  const [dismissedReference, setDismissedReference] = useState<string | null>();
  const { state, externalRef } = order.payment;

  // A request that timed out may still have started an attempt, which makes its error obsolete.
  useEffect(() => {
    if (state === 'pending' && payOrder.isError) payOrder.reset();
  }, [state, payOrder]);

  function submitPayment(): void {
    payOrder.mutate(
      { walletAmount: split.walletAmount, expectedTotal: order.total },
      {
        onSuccess({ payment }) {
          if (payment.checkoutUrl) openCheckout(payment.checkoutUrl);
        },
      },
    );
  }

  if (state === 'paid' || state === 'refunded') return <CompletedPayment order={order} />;
  if (payOrder.isPending) return <ProcessingPayment total={order.total} />;
  if (state === 'pending') return <PendingPayment order={order} />;
  if (!order.allowedActions.includes('pay')) {
    return (
      <ScrollBody>
        <EmptyState
          illustration="weighing"
          title={t('wallet.payment.notDueTitle')}
          message={t('wallet.payment.notDueMessage')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      </ScrollBody>
    );
  }
  if (state === 'failed' && externalRef !== dismissedReference) {
    return <FailedPayment order={order} balance={balance} onRetry={() => setDismissedReference(externalRef)} />;
  }
  const PaymentForm = config?.hasPaymentGateway === false ? BalancePaymentForm : SplitPaymentForm;
  return <PaymentForm split={split} error={payOrder.error} onSubmit={submitPayment} />;
}
