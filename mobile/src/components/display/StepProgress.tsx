import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

type StepColors = Record<'track' | 'completed' | 'label' | 'currentLabel', ColorName>;

const SURFACE_COLORS: StepColors = { track: 'border', completed: 'link', label: 'textMuted', currentLabel: 'text' };
const HEADER_COLORS: StepColors = {
  track: 'onPrimaryFill',
  completed: 'onPrimary',
  label: 'onPrimaryMuted',
  currentLabel: 'onPrimary',
};

type SegmentProps = { isFilled: boolean; fillColor: ColorName; trackColor: ColorName };

type StepProgressProps = {
  labels: readonly string[];
  /** Equals `labels.length` when every step is complete. */
  currentIndex: number;
  hasLabels?: boolean;
  isOnHeader?: boolean;
};

function Segment({ isFilled, fillColor, trackColor }: SegmentProps) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: durations.normal }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[fillColor] }, animatedStyle]} />
    </View>
  );
}

export function StepProgress({ labels, currentIndex, hasLabels = false, isOnHeader = false }: StepProgressProps) {
  const { t } = useTranslation();
  const stepColors = isOnHeader ? HEADER_COLORS : SURFACE_COLORS;
  const stepCount = labels.length;
  const stepNumber = Math.min(currentIndex + 1, stepCount);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { stepNumber, stepCount, label: labels[stepNumber - 1] })}
      gap="xs"
      align="flex-start"
    >
      {labels.map((label, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Column key={label} flex={1} gap="sm">
            <Segment
              isFilled={index <= currentIndex}
              fillColor={isCurrent ? 'accent' : stepColors.completed}
              trackColor={stepColors.track}
            />
            {hasLabels && (
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? stepColors.currentLabel : stepColors.label}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radii.full, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
