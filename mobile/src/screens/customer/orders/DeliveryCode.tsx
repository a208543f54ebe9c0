import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Row, Text } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

export function DeliveryCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const digits = [...code];
  return (
    <ListRow
      title={t('orders.detail.deliveryCode')}
      subtitle={t('orders.detail.deliveryCodeHint')}
      trailing={
        <Row
          accessible
          role="img"
          aria-label={t('orders.detail.deliveryCodeLabel', { digits: digits.join(' ') })}
          gap="xs"
        >
          {digits.map((digit, index) => (
            <View key={index} style={styles.digit}>
              <Text variant="title" align="center">
                {digit}
              </Text>
            </View>
          ))}
        </Row>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  digit: {
    minWidth: 36,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
