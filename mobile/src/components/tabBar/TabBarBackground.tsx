import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const CORNER_RADIUS = 28;
const STROKE_WIDTH = 1.5;
const NOTCH_HALF_WIDTH = 50;
const NOTCH_DEPTH = 33;

type TabBarBackgroundProps = { width: number; height: number; hasNotch: boolean };

function buildTopEdgePath(width: number, hasNotch: boolean): string {
  const top = STROKE_WIDTH / 2;
  const notch = [
    `H${width / 2 - NOTCH_HALF_WIDTH}`,
    `c20 0 18 ${NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${NOTCH_DEPTH}`,
    `s30 ${-NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${-NOTCH_DEPTH}`,
  ];
  const cornerArc = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${CORNER_RADIUS}`;
  return [
    `M0 ${top + CORNER_RADIUS}`,
    `${cornerArc} ${-CORNER_RADIUS}`,
    ...(hasNotch ? notch : []),
    `H${width - CORNER_RADIUS}`,
    `${cornerArc} ${CORNER_RADIUS}`,
  ].join(' ');
}

export function TabBarBackground({ width, height, hasNotch }: TabBarBackgroundProps) {
  const { colors } = useTheme();
  const topEdgePath = buildTopEdgePath(width, hasNotch);
  return (
    <View aria-hidden style={styles.background}>
      <Svg width={width} height={height}>
        {hasNotch && (
          <Rect
            x={width / 2 - NOTCH_HALF_WIDTH}
            y={STROKE_WIDTH}
            width={2 * NOTCH_HALF_WIDTH}
            height={NOTCH_DEPTH}
            fill={colors.background}
          />
        )}
        <Path d={`${topEdgePath} V${height} H0 Z`} fill={colors.surface} />
        <Path d={topEdgePath} fill="none" stroke={colors.accent} strokeWidth={STROKE_WIDTH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ background: { position: 'absolute', bottom: 0, left: 0 } });
