import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../../components';
import { useFontScale } from '../../../components/primitives/FontScaleLimit';
import { radii, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../hooks/useTheme';
import type { Rate } from '../../../services/api/generated';

const MIN_CARD_WIDTH = 130;

export function RateCard({ title, rate: { percent, successCount, totalCount } }: { title: string; rate: Rate }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const styles = useStyles();
  const fontScale = useFontScale();
  const counts = {
    count: totalCount,
    successCount: formatInteger(successCount),
    totalCount: formatInteger(totalCount),
  };
  return (
    <Card gap="none" accessibilityLabel={title} style={{ flexGrow: 1, flexBasis: MIN_CARD_WIDTH * fontScale }}>
      <Text color="textMuted">{title}</Text>
      <Text variant="title">{percent === null ? '–' : `${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent ?? 0}%` }]} />
      </View>
      <Text variant="caption" color="textMuted">
        {percent === null ? t('operator.reports.noRate') : t('operator.reports.rateDetail', counts)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { marginTop: spacing.xs, marginBottom: spacing.sm, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.link },
}));
