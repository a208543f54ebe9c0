import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { PaymentState } from '../../services/api/generated';
import { Badge } from '../display/Badge';

const TONE_BY_STATE: Record<PaymentState, Tone> = {
  unpaid: 'warning',
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  refunded: 'neutral',
};

export function PaymentBadge({ state }: { state: PaymentState }) {
  const { t } = useTranslation();
  const icon = state === 'paid' ? 'checkmark' : undefined;
  return <Badge label={t(`orders.paymentStates.${state}`)} tone={TONE_BY_STATE[state]} icon={icon} />;
}
