import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { OrderSummary, PaymentResponse } from '../../services/api/generated';
import { Card } from '../display/Card';
import { KeyValueRow } from '../display/KeyValueRow';
import { Footnote } from '../feedback/Footnote';
import { hasEndedUnpaid } from './displayStatus';
import { PriceBreakdown } from './PriceBreakdown';

function PaymentRows({ payment: { walletAmount, externalAmount, refundedAmount } }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  return (
    <>
      {walletAmount ? (
        <KeyValueRow label={t('orders.price.paidFromBalance')} value={formatRupiah(walletAmount)} />
      ) : null}
      {externalAmount ? (
        <KeyValueRow label={t('orders.price.paidExternally')} value={formatRupiah(externalAmount)} />
      ) : null}
      {refundedAmount ? (
        <KeyValueRow label={t('orders.price.refunded')} value={formatRupiah(-refundedAmount)} valueColor="success" />
      ) : null}
    </>
  );
}

export function OrderPriceCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { payment, closeReason, priceApproval, weighedAt } = order;
  const isAwaitingApproval = (priceApproval === 'pending' || priceApproval === 'reweigh_requested') && !closeReason;
  const totalLabel = t(weighedAt ? 'common.total' : 'orders.price.estimatedTotal');

  return (
    <Card gap="sm">
      <PriceBreakdown
        price={order}
        estimatedKg={order.estimatedKg}
        measuredKg={order.weightKg}
        totalLabel={isAwaitingApproval ? t('orders.price.newTotal') : totalLabel}
        previousTotal={isAwaitingApproval ? order.estimatedTotal : undefined}
      />
      {payment.paidAt ? <PaymentRows payment={payment} /> : null}
      {!weighedAt && !closeReason && <Footnote icon="scale-outline" message={t('orders.price.finalAtPickup')} />}
      {hasEndedUnpaid(order) && <Footnote icon="checkmark-circle-outline" message={t('orders.price.nothingCharged')} />}
    </Card>
  );
}
