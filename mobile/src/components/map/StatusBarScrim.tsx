import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Fades the map behind the status bar, whose text would otherwise overlap the map's labels. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + spacing.lg;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.5" stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' } });
