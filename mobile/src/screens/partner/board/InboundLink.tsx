import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '../../../components';
import { radii, sizes, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

/** Also renders while `count` is unknown or zero, so that the board below it never shifts. */
export function InboundLink({ count }: { count: number | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function formatLabel(): string {
    if (count === undefined) return t('partner.inbound.title');
    return count === 0 ? t('partner.inbound.emptyTitle') : t('partner.inbound.summary', { count });
  }

  return (
    <Touchable onPress={() => navigation.navigate('InboundOrders')} style={styles.link}>
      <Icon name="bicycle" color="link" />
      <Text variant="bodyStrong" color="link" style={styles.label}>
        {formatLabel()}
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
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  label: { flex: 1 },
}));
