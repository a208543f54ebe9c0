import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that content of `length`, drawn at `scale`, still covers its unscaled area. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Window-sized content with pinch, pan and double-tap zoom. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the transform at `scale` that keeps the content under (focalX, focalY) in position. */
  const getZoomedTransform = (scale: number, focalX: number, focalY: number) => {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    return {
      scale,
      x: clampOffset(current.x * ratio + (focalX - width / 2) * (1 - ratio), width, scale),
      y: clampOffset(current.y * ratio + (focalY - height / 2) * (1 - ratio), height, scale),
    };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getZoomedTransform(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({ scale, x: clampOffset(x + changeX, width, scale), y: clampOffset(y + changeY, height, scale) });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      transform.set(withTiming(getZoomedTransform(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
