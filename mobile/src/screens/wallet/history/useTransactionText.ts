import { useTranslation } from 'react-i18next';

import { useOrderText } from '../../../components/orders/useOrderText';
import { useFormat } from '../../../hooks/useFormat';
import type { TransactionResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function useTransactionText(transaction: TransactionResponse) {
  const { t } = useTranslation();
  const { formatQuantity, formatRupiah, formatSignedRupiah, formatWeight } = useFormat();
  const { formatService } = useOrderText();
  const { type, state, order, leg, failureReason } = transaction;

  function describeSource(): string {
    if (!order) return transaction.bankName ?? t(`wallet.methods.${transaction.method}`);
    if (type !== 'earning') return order.shopName;
    if (leg) return joinDetails(t(`courier.legs.${leg}`), order.shopName);
    const { serviceKind: kind, unit } = order;
    const quantity = unit === 'kg' ? formatWeight(order.quantity) : formatQuantity(order.quantity, { kind, unit });
    return joinDetails(formatService(order), quantity);
  }

  return {
    title: transaction.isLateCredit
      ? t('wallet.transaction.lateCredit')
      : t(`wallet.transaction.types.${type}`, { code: order?.code }),
    source: describeSource(),
    amount: state === 'rejected' ? formatRupiah(transaction.amount) : formatSignedRupiah(transaction.signedAmount),
    state: failureReason ? t(`wallet.transaction.failures.${failureReason}`) : t(`wallet.transaction.states.${state}`),
  };
}
