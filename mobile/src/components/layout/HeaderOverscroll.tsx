import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Fills the gap that an iOS scroll view's bounce opens between the header and the parent view. */
export function HeaderOverscroll() {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={{ position: 'absolute', top: -height, left: 0, right: 0, height, backgroundColor: colors.header }} />
  );
}
