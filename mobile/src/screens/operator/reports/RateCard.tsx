import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { Rate } from '../../../services/api/generated';

export function RateCard({ title, rate: { percent, successCount, totalCount } }: { title: string; rate: Rate }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const counts = {
    count: totalCount,
    successCount: formatInteger(successCount),
    totalCount: formatInteger(totalCount),
  };
  return (
    <Card gap="none" accessibilityLabel={title} style={styles.card}>
      <Text color="textMuted">{title}</Text>
      <Text variant="title">{percent === null ? '–' : `${percent}%`}</Text>
      <Text variant="caption" color="textMuted">
        {percent === null ? t('operator.reports.noRate') : t('operator.reports.rateDetail', counts)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
