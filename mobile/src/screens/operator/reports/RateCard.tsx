import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { Rate } from '../../../services/api/generated';

const MIN_CARD_WIDTH = 130;

export function RateCard({ title, rate: { percent, successCount, totalCount } }: { title: string; rate: Rate }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const { fontScale } = useWindowDimensions();
  const counts = {
    count: totalCount,
    successCount: formatInteger(successCount),
    totalCount: formatInteger(totalCount),
  };
  return (
    <Card gap="none" accessibilityLabel={title} style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * fontScale }}>
      <Text color="textMuted">{title}</Text>
      <Text variant="title">{percent === null ? '–' : `${percent}%`}</Text>
      <Text variant="caption" color="textMuted">
        {percent === null ? t('operator.reports.noRate') : t('operator.reports.rateDetail', counts)}
      </Text>
    </Card>
  );
}
