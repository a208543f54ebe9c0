import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, type ColorName } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTheme } from '../../hooks/useTheme';
import { useIsLargeText } from '../primitives/FontScaleLimit';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsNarrowWindow } from '../primitives/useIsNarrowWindow';

const BORDER_WIDTH = 1.5;

type ButtonColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS = {
  accent: { foreground: 'onAccent', background: 'accent' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'link', background: 'surface', border: 'buttonBorder' },
  danger: { foreground: 'danger', background: 'surface', border: 'buttonBorder' },
  destructive: { foreground: 'onDanger', background: 'danger' },
  link: { foreground: 'link' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export type ButtonAction = { label: string; onPress: () => void; icon?: IconName };

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  trailingIcon?: IconName;
  isPending?: boolean;
  /** Disables the button and is displayed below it. */
  disabledReason?: string | null;
  /** Disables the button when the screen already shows the reason. */
  isDisabled?: boolean;
  requiresConnection?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return { foreground: 'textMuted', background: variant === 'link' ? undefined : 'skeleton' };
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'regular',
  icon,
  trailingIcon,
  isPending = false,
  disabledReason,
  isDisabled = false,
  requiresConnection = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const offlineReason = useOfflineReason();
  const isNarrowWindow = useIsNarrowWindow();
  // A large label needs the width of the icons to stay on one line.
  const hasIcons = !useIsLargeText();

  const reason = requiresConnection && offlineReason ? offlineReason : disabledReason;
  const isUnavailable = isDisabled || Boolean(reason);
  const isSmall = size === 'small' || variant === 'link';
  const iconSize = isSmall ? 18 : 20;
  const { foreground, background, border } = getButtonColors(variant, isUnavailable);

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isPending}
        accessibilityHint={reason ?? undefined}
        disabled={isUnavailable || isPending}
        onPress={() => onPress()}
        style={[
          styles.button,
          isSmall && styles.small,
          isSmall && isNarrowWindow && styles.narrow,
          variant === 'link' && styles.link,
          background && { backgroundColor: colors[background] },
          border && [styles.bordered, { borderColor: colors[border] }],
        ]}
      >
        <View style={[styles.content, isPending && styles.hidden]}>
          {hasIcons && icon && <Icon name={icon} size={iconSize} color={foreground} />}
          <Text variant={isSmall ? 'bodyStrong' : 'strong'} color={foreground} align="center">
            {label}
          </Text>
          {hasIcons && trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
        </View>
        {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {reason ? (
        <Text variant="caption" color="textMuted" align="center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, maxWidth: '100%' },
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    // Unlike `radii.full`, this does not cut into the corners of a label that wraps.
    borderRadius: sizes.button / 2,
    justifyContent: 'center',
  },
  // The border replaces part of the padding, so that every variant has the same height with large text.
  bordered: { borderWidth: BORDER_WIDTH, paddingVertical: spacing.xs - BORDER_WIDTH },
  small: { minHeight: sizes.touchTarget },
  narrow: { paddingHorizontal: spacing.md },
  link: { paddingHorizontal: 0 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
});
