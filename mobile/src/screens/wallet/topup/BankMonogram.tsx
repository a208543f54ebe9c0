import { View } from 'react-native';

import { Text } from '../../../components';
import { radii, sizes } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

/** Shows the leading upper-case letters of `name`: "BCA", "CIMB" for "CIMB Niaga", "M" for "Mandiri". */
export function BankMonogram({ name }: { name: string }) {
  const styles = useStyles();
  const monogram = name.replace(/[^A-Z].*/, '');
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant={monogram.length > 1 ? 'captionStrong' : 'heading'} color="link" allowFontScaling={false}>
        {monogram}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
}));
