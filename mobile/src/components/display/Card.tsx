import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing, type SpacingName } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Divider } from '../primitives/Divider';
import { Touchable } from '../primitives/Touchable';

type CardProps = {
  variant?: 'plain' | 'elevated' | 'highlighted' | 'primary' | 'muted';
  /** Draws a divider between direct children. */
  isDivided?: boolean;
  gap?: SpacingName;
  padding?: SpacingName;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function Card({
  variant = 'plain',
  isDivided = false,
  gap = 'md',
  padding,
  onPress,
  accessibilityLabel,
  testID,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const paddingStyle = padding ? { padding: spacing[padding] } : styles.defaultPadding;
  const cardStyle = [styles.card, styles[variant], paddingStyle, { gap: spacing[gap] }, style];
  const content = isDivided ? insertDividers(children) : children;

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} testID={testID} onPress={() => onPress()} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      testID={testID}
      style={cardStyle}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  defaultPadding: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  plain: { backgroundColor: colors.surface },
  elevated: { backgroundColor: colors.surface, boxShadow: shadows.card },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
}));
