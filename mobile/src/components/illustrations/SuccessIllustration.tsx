import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { Canvas } from './Canvas';
import { Bubble, Sparkle, StatusMark } from './shapes';

const VIEW_BOX = '0 0 160 160';
const SPRING_CONFIG = { duration: 300, dampingRatio: 0.55 };

export function SuccessIllustration({ width = 160 }: { width?: number }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.7 + 0.3 * progress.get() }] }));
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(withSpring(1, SPRING_CONFIG));
  }, [progress]);

  return (
    <View style={{ width, height: width }}>
      <Animated.View style={backdropStyle}>
        <Canvas width={width} height={width} viewBox={VIEW_BOX}>
          <Circle cx="80" cy="80" r="60" fill={colors.successTint} />
          <Sparkle x={22} y={32} scale={1.2} />
          <Sparkle x={142} y={124} />
          <Bubble x={138} y={32} radius={8} />
          <Bubble x={118} y={12} radius={4} />
          <Bubble x={18} y={120} radius={5} />
        </Canvas>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
        <Canvas width={width} height={width} viewBox={VIEW_BOX}>
          <StatusMark kind="check" x={80} y={80} scale={2.4} />
        </Canvas>
      </Animated.View>
    </View>
  );
}
