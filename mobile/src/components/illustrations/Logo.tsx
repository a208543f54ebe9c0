import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas } from './Canvas';
import { palette } from './palette';

export function Logo({ size = 40 }: { size?: number }) {
  return (
    <Canvas width={size} height={size} viewBox="0 0 64 64">
      <Rect width="64" height="64" rx="16" fill={palette.amber} />
      <Path d="M24 14h16l10 5v20L39 50H18a4 4 0 0 1-4-4V19z" fill={palette.slateDark} />
      <Path d="M24 14l8 8-6 6-6-12zM40 14l-8 8 6 6 6-12z" fill={palette.white} />
      <Circle cx="32" cy="32" r="1.8" fill={palette.amber} />
      <Circle cx="32" cy="40" r="1.8" fill={palette.amber} />
      <Path d="M50 39L39 50v-8a3 3 0 0 1 3-3z" fill={palette.slateLight} />
    </Canvas>
  );
}
