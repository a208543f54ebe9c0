import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { parseRupiah } from '../../../utils/parseRupiah';

export type PaymentSplit = ReturnType<typeof usePaymentSplit>;

/** Divides `total` between the balance and the gateway. Until an amount is typed, it applies the most it can. */
export function usePaymentSplit(total: number, balance: number) {
  const { t } = useTranslation();
  const { formatInteger, formatRupiah } = useFormat();
  const [isSwitchOn, setIsBalanceUsed] = useState(true);
  const [typedText, setAmountText] = useState<string | null>(null);

  const maxAmount = Math.min(total, balance);
  const isBalanceUsed = isSwitchOn && balance > 0;
  const amountText = typedText ?? formatInteger(maxAmount);
  const requestedAmount = isBalanceUsed && amountText.trim() ? parseRupiah(amountText) : 0;
  const walletAmount = Math.min(requestedAmount ?? 0, maxAmount);

  function getError(): string | undefined {
    if (requestedAmount === null) return t('common.field.invalidAmount');
    if (requestedAmount > maxAmount) return t('wallet.payment.overMaximum', { amount: formatRupiah(maxAmount) });
    return undefined;
  }

  return {
    total,
    balance,
    walletAmount,
    externalAmount: total - walletAmount,
    isBalanceUsed,
    amountText,
    error: getError(),
    setIsBalanceUsed,
    setAmountText,
    applyMaxAmount: () => setAmountText(null),
  };
}
