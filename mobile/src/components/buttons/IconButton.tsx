import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { opacities, radii, shadows, sizes, type ColorName } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { CountBadge } from '../display/CountBadge';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const ICON_COLORS = {
  tint: 'link',
  header: 'onPrimary',
  floating: 'text',
  accent: 'onAccent',
  plain: 'textMuted',
} satisfies Record<string, ColorName>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tint',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithNewCount', { label, newCount: badgeCount }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tint: { backgroundColor: colors.primaryTint },
  header: { backgroundColor: colors.onPrimaryFill },
  floating: {
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  accent: { backgroundColor: colors.accent },
  plain: {},
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -4, right: 6, transform: [{ translateX: '50%' }] },
}));
