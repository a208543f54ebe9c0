import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii, sizes, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../display/Card';
import { Column, Row } from '../primitives/Flex';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.65;

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number; color?: ColorName };
type SkeletonRowProps = { leading?: ReactNode; trailing?: ReactNode };

/** Pulses its children with one animation and exposes them as one loading indicator. */
export function SkeletonGroup({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function Skeleton({ height, width = '100%', radius = radii.small, color = 'skeleton' }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors[color] }} />;
}

/** An avatar, an icon circle or an icon button. */
export function CircleSkeleton({ size = sizes.touchTarget, color }: { size?: number; color?: ColorName }) {
  return <Skeleton width={size} height={size} radius={radii.full} color={color} />;
}

/** `leading` defaults to a service tile and `trailing` to a badge; `null` omits them. */
export function SkeletonRow({
  leading = <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.field} />,
  trailing = <Skeleton width={56} height={20} radius={radii.full} />,
}: SkeletonRowProps) {
  return (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      {leading}
      <Column flex={1} gap="sm">
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={10} />
      </Column>
      {trailing}
    </Row>
  );
}

export function SkeletonCard({ lineCount = 2 }: { lineCount?: number }) {
  return (
    <Card gap="lg">
      <SkeletonRow />
      {Array.from({ length: lineCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width={index % 2 === 0 ? '40%' : '30%'} height={12} />
          <Skeleton width="22%" height={12} />
        </Row>
      ))}
    </Card>
  );
}

export function SkeletonList({ count = 4, variant = 'cards' }: { count?: number; variant?: 'cards' | 'rows' }) {
  const indexes = Array.from({ length: count }, (_, index) => index);
  if (variant === 'rows') {
    return (
      <Card isDivided>
        {indexes.map((index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    );
  }
  return (
    <Column gap="md">
      {indexes.map((index) => (
        <SkeletonCard key={index} lineCount={1} />
      ))}
    </Column>
  );
}
