import type { LayoutChangeEvent } from 'react-native';

import { opacities, radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Row } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export type ChipContent = {
  label: string;
  /** A second line, displayed above `label`. */
  caption?: string;
  icon?: IconName;
  isDisabled?: boolean;
};

type ChipProps = ChipContent & {
  /** The chip has the role `radio` when this is defined, and `button` otherwise. */
  isSelected?: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({ label, caption, icon, isSelected, isDisabled = false, onPress, onLayout }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[
        styles.chip,
        Boolean(caption) && styles.captioned,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {caption ? (
        <Text variant="captionStrong" color={isSelected ? 'onPrimaryMuted' : 'textMuted'}>
          {caption}
        </Text>
      ) : null}
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    backgroundColor: colors.surface,
  },
  captioned: { minWidth: 76, borderRadius: radii.field },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
}));
