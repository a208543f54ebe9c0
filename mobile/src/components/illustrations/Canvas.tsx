import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { G } from 'react-native-svg';

type CanvasProps = {
  width: DimensionValue;
  height: DimensionValue;
  viewBox: string;
  preserveAspectRatio?: string;
  children: ReactNode;
};

/** The root of an illustration: hidden from screen readers, with no default fill and with rounded strokes. */
export function Canvas({ width, height, children, ...svgProps }: CanvasProps) {
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width="100%" height="100%" {...svgProps}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
