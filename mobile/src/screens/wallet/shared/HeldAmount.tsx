import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../components';
import type { ColorName } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

export function HeldAmount({ amount, color }: { amount: number; color: ColorName }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  if (amount === 0) return null;
  return (
    <Row gap="xs">
      <Icon name="lock-closed-outline" size={13} color={color} />
      <Text variant="caption" color={color}>
        {t('wallet.held', { amount: formatRupiah(amount) })}
      </Text>
    </Row>
  );
}
