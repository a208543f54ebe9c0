import { useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { durations, type ColorName, type TextVariant } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../primitives/Text';

const SLIDE_DISTANCE = 8;

type AnimatedAmountProps = { amount: number; variant?: TextVariant; color?: ColorName };

/** Slides up when `amount` increases and down when it decreases. */
export function AnimatedAmount({ amount, variant = 'title', color }: AnimatedAmountProps) {
  const { formatRupiah } = useFormat();
  const previousAmount = useRef(amount);
  const offset = useSharedValue(0);

  useEffect(() => {
    const direction = Math.sign(amount - previousAmount.current);
    previousAmount.current = amount;
    if (direction === 0) return;
    offset.set(withSequence(withTiming(direction, { duration: 0 }), withTiming(0, { duration: durations.normal })));
  }, [amount, offset]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.7 * Math.abs(offset.get()),
    transform: [{ translateY: offset.get() * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View aria-live="polite" style={animatedStyle}>
      <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatRupiah(amount)}
      </Text>
    </Animated.View>
  );
}
