import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: colors.border }} />;
}
