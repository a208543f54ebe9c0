import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Row } from '../primitives/Flex';
import { useIconScale } from '../primitives/FontScaleLimit';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Uses the surface color as the background, for a badge inside a tinted card. */
  isOnTint?: boolean;
  /** Adds a border, because the dark theme's tints are close to the header color. */
  isOnHeader?: boolean;
  /** Keeps the width constant while the digits of `label` change. */
  hasTabularDigits?: boolean;
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isOnTint = false,
  isOnHeader = false,
  hasTabularDigits = false,
}: BadgeProps) {
  const { colors } = useTheme();
  const iconScale = useIconScale();
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xs"
      justify="center"
      style={[
        styles.badge,
        { backgroundColor: colors[isOnTint ? 'surface' : background] },
        isOnHeader && { borderWidth: 1, borderColor: colors.buttonBorder },
      ]}
    >
      {icon && <Icon name={icon} size={14 * iconScale} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={hasTabularDigits && styles.tabularDigits}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
  tabularDigits: { fontVariant: ['tabular-nums'] },
});
