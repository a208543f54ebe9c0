import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const MAX_AXIS_LABEL_COUNT = 7;

type BarChartProps = {
  label: string;
  bars: readonly { label: string; value: number; accessibilityLabel: string }[];
  highlightedIndex?: number;
};

function Bar({ heightRatio, color }: { heightRatio: number; color: ColorName }) {
  const { colors } = useTheme();
  const height = Math.max(MIN_BAR_HEIGHT, heightRatio * PLOT_HEIGHT);
  const animatedStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: durations.normal }) }));
  return (
    <View style={styles.plot}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
}

export function BarChart({ label, bars, highlightedIndex = bars.length - 1 }: BarChartProps) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const labelInterval = Math.max(1, Math.ceil(bars.length / MAX_AXIS_LABEL_COUNT));
  const labelOffset = Math.floor(labelInterval / 2);

  return (
    <Row role="group" aria-label={label} align="flex-start" style={{ gap: spacing.md / labelInterval }}>
      {bars.map((bar, index) => (
        <Column key={index} accessible role="img" aria-label={bar.accessibilityLabel} flex={1} gap="sm" align="center">
          <Bar heightRatio={bar.value / maxValue} color={index === highlightedIndex ? 'accent' : 'primarySoft'} />
          {index % labelInterval === labelOffset && (
            <View style={styles.axisLabel}>
              <Text variant="caption" color="textMuted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {bar.label}
              </Text>
            </View>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, alignSelf: 'stretch', justifyContent: 'flex-end' },
  bar: { borderRadius: radii.small },
  axisLabel: { width: 52 },
});
