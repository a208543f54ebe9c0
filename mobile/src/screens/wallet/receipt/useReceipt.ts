import { useTranslation } from 'react-i18next';

import { useOrderText } from '../../../components/orders/useOrderText';
import { usePriceHints } from '../../../components/orders/usePriceHints';
import type { ColorName } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { Order } from '../../../queries/orders';
import { joinDetails } from '../../../utils/joinDetails';

export type ReceiptRow = { label: string; value: string; hint?: string; valueColor?: ColorName; isTotal?: boolean };

/** Returns the rows of a paid order's receipt, which the screen and the PDF both render. */
export function useReceipt(order: Order) {
  const { t } = useTranslation();
  const { formatRupiah, formatDistance, formatDate, formatTime } = useFormat();
  const { formatService, formatLoad, formatSubtotalCalculation } = useOrderText();
  const hints = usePriceHints(order, { measuredKg: order.weightKg });
  const subtotalHint = joinDetails(formatSubtotalCalculation(order, order.weightKg), hints.subtotal);
  const deliveryLabel = t('orders.price.delivery', { distance: formatDistance(order.distanceKm) });
  const { paidAt, walletAmount, externalAmount, externalRef, refundedAmount } = order.payment;

  function buildAmountRows(label: string, amount: number | null | undefined, hint?: string): ReceiptRow[] {
    return amount ? [{ label, value: formatRupiah(amount), hint }] : [];
  }

  const orderRows: ReceiptRow[] = [
    { label: t('wallet.receipt.order'), value: order.code },
    { label: t('wallet.receipt.paidOn'), value: paidAt ? `${formatDate(paidAt)}, ${formatTime(paidAt)}` : '' },
    { label: t('common.roles.customer'), value: order.customer.name },
    { label: t('common.roles.partner'), value: order.partner.name },
    { label: t('wallet.receipt.quantity'), value: formatLoad(order) },
  ];
  const totalRow: ReceiptRow = { label: t('common.total'), value: formatRupiah(order.total), isTotal: true };
  const priceRows = [
    ...buildAmountRows(formatService(order), order.subtotal, subtotalHint),
    ...buildAmountRows(deliveryLabel, order.deliveryFee, hints.delivery),
    ...buildAmountRows(t('wallet.receipt.insurance'), order.insuranceFee, hints.insurance),
  ];
  const refundRows: ReceiptRow[] = refundedAmount
    ? [{ label: t('wallet.receipt.refunded'), value: formatRupiah(-refundedAmount), valueColor: 'success' }]
    : [];
  const paymentRows = [
    ...buildAmountRows(t('orders.price.paidFromBalance'), walletAmount),
    ...buildAmountRows(t('wallet.methods.external'), externalAmount, externalRef ?? undefined),
    ...refundRows,
  ];
  return { sections: [orderRows, priceRows, [totalRow], paymentRows], paymentRows, totalRow };
}
