import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type EmptyPhotoSlotProps = { width: number; height: number; caption?: string; hasError: boolean };

export function EmptyPhotoSlot({ width, height, caption, hasError }: EmptyPhotoSlotProps) {
  const styles = useStyles();
  const color = hasError ? 'danger' : 'link';
  return (
    <View style={[styles.slot, hasError && styles.error, { minWidth: width, minHeight: height }]}>
      <Icon name="camera-outline" size={24} color={color} />
      {caption ? (
        <Text variant="captionStrong" color={color} align="center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primarySoft,
    backgroundColor: colors.primaryTint,
  },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
