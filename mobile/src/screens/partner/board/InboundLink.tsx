import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '../../../components';
import { radii, sizes, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

export function InboundLink({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('InboundOrders')} style={styles.link}>
      <Icon name="bicycle" color="link" />
      <Text variant="bodyStrong" color="link" style={styles.label}>
        {t('partner.inbound.summary', { count })}
      </Text>
      <Icon name="chevron-forward" color="link" size={18} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  label: { flex: 1 },
}));
