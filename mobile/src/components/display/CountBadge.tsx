import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../primitives/Text';

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number; style?: StyleProp<ViewStyle> };

export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
