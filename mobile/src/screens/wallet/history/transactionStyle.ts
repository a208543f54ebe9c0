import type { IconName } from '../../../components';
import type { ColorName } from '../../../constants/theme';
import type { TransactionResponse, TransactionType } from '../../../services/api/generated';

export const ICON_BY_TYPE: Record<TransactionType, IconName> = {
  topup: 'arrow-down',
  payment: 'shirt-outline',
  refund: 'return-down-back-outline',
  claim_payout: 'shield-checkmark-outline',
  earning: 'shirt-outline',
  withdrawal: 'arrow-up',
};

export const TONE_BY_STATE = { pending: 'warning', done: 'success', rejected: 'danger' } as const;

export function getAmountColor({ state, signedAmount }: TransactionResponse): ColorName {
  if (state !== 'done') return 'textMuted';
  return signedAmount > 0 ? 'success' : 'text';
}
