import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Canvas } from './Canvas';
import { palette } from './palette';

const VIEW_BOX = { width: 160, height: 140 };
const DRUM = { left: 57, top: 58, size: 50 };
const ROTATION_DURATION_MS = 2800;

export function WashingMachineBody() {
  return (
    <>
      <Ellipse cx="80" cy="130" rx="66" ry="6" fill={palette.shadow} opacity=".1" />
      <Rect
        x="40"
        y="16"
        width="84"
        height="112"
        rx="14"
        fill={palette.white}
        stroke={palette.slateTint}
        strokeWidth="2"
      />
      <Path d="M40 30a14 14 0 0 1 14-14h56a14 14 0 0 1 14 14v11H40z" fill={palette.slateTint} />
      <Rect x="50" y="25" width="24" height="8" rx="4" fill={palette.slateLight} />
      <Circle cx="109" cy="29" r="6" fill={palette.amber} />
      <Circle cx="94" cy="29" r="2.5" fill={palette.slateMedium} />
      <Circle cx="82" cy="83" r="32" fill={palette.slateTint} />
      <Circle cx="82" cy="83" r="25" fill={palette.slateDark} />
      <Rect x="8" y="116" width="44" height="12" rx="6" fill={palette.slateLight} />
      <Rect x="11" y="104" width="38" height="12" rx="6" fill={palette.amber} />
      <Rect x="14" y="92" width="32" height="12" rx="6" fill={palette.sky} />
      <G stroke={palette.slateLight} strokeWidth="2">
        <Circle cx="141" cy="46" r="9" />
        <Circle cx="137" cy="20" r="5" />
        <Circle cx="22" cy="52" r="6" />
        <Circle cx="146" cy="74" r="4" />
      </G>
      <Path d="M22 16l2.5 6.5L31 25l-6.5 2.5L22 34l-2.5-6.5L13 25l6.5-2.5z" fill={palette.amber} />
    </>
  );
}

export function WashingMachineDrum() {
  return (
    <>
      <Path d="M0 26c9-9 16 5 26 0s15-7 24-1a25 25 0 0 1-50 1z" fill={palette.slateLight} />
      <Path d="M3 37c9-7 15 3 24-1s13-4 21-1a25 25 0 0 1-45 2z" fill={palette.amber} />
      <Circle cx="17" cy="14" r="3" fill={palette.white} opacity=".7" />
      <Circle cx="31" cy="11" r="2" fill={palette.white} opacity=".7" />
    </>
  );
}

export function WashingMachine({
  width = VIEW_BOX.width,
  isSpinning = false,
}: {
  width?: number;
  isSpinning?: boolean;
}) {
  const scale = width / VIEW_BOX.width;
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear };
    rotation.set(isSpinning ? withRepeat(withTiming(360, timing), -1) : 0);
  }, [isSpinning, rotation]);

  return (
    <View style={{ width }}>
      <Canvas width={width} height={VIEW_BOX.height * scale} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <WashingMachineBody />
      </Canvas>
      <Animated.View style={[{ position: 'absolute', left: DRUM.left * scale, top: DRUM.top * scale }, rotationStyle]}>
        <Canvas width={DRUM.size * scale} height={DRUM.size * scale} viewBox={`0 0 ${DRUM.size} ${DRUM.size}`}>
          <WashingMachineDrum />
        </Canvas>
      </Animated.View>
    </View>
  );
}
