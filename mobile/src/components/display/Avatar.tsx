import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { formatInitials } from '../../utils/formatInitials';
import { Storefront } from '../illustrations/Storefront';
import { RemoteImage } from '../photos/RemoteImage';
import { Text } from '../primitives/Text';

type AvatarProps = { name: string; photoUrl?: string | null; size?: number; isShop?: boolean };

/** The initials or the storefront stay behind the photo, so that they are visible while it loads or if it fails. */
export function Avatar({ name, photoUrl, size = sizes.touchTarget, isShop = false }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {isShop ? (
        <View style={StyleSheet.absoluteFill}>
          <Storefront />
        </View>
      ) : (
        <Text
          variant="bodyStrong"
          color="warning"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {formatInitials(name)}
        </Text>
      )}
      {photoUrl ? <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
}));
