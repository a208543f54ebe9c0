import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from './palette';

type Placement = { x: number; y: number; scale?: number };

const STATUS_MARKS = {
  check: { color: palette.green, path: 'M-7 0l5 5 9-10' },
  cross: { color: palette.red, path: 'M-5.5-5.5l11 11M5.5-5.5l-11 11' },
  alert: { color: palette.red, path: 'M0-8v9M0 8v.1' },
};

function getTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Sparkle(placement: Placement) {
  return (
    <Path
      transform={getTransform(placement)}
      d="M0-9l2.5 6.5L9 0 2.5 2.5 0 9l-2.5-6.5L-9 0l6.5-2.5z"
      fill={palette.amber}
    />
  );
}

export function Bubble({ x, y, radius }: { x: number; y: number; radius: number }) {
  return <Circle cx={x} cy={y} r={radius} stroke={palette.slateLight} strokeWidth="2" />;
}

export function Star({ color, ...placement }: Placement & { color: string }) {
  return (
    <Path
      transform={getTransform(placement)}
      d="M0-10l3 6.4 7 .9-5.1 4.8 1.3 7L0 5.7l-6.2 3.4 1.3-7L-10-2.7l7-.9z"
      fill={color}
      stroke={color}
      strokeWidth="2"
    />
  );
}

export function StatusMark({ kind, ...placement }: Placement & { kind: keyof typeof STATUS_MARKS }) {
  const { color, path } = STATUS_MARKS[kind];
  return (
    <G transform={getTransform(placement)}>
      <Circle r="17" fill={color} />
      <Path d={path} stroke={palette.white} strokeWidth="4" />
    </G>
  );
}

/** Anchored at its bottom center. */
export function MapPin(placement: Placement) {
  return (
    <G transform={getTransform(placement)}>
      <Path d="M0 0c-8-9-14-17-14-25a14 14 0 0 1 28 0C14-17 8-9 0 0z" fill={palette.amber} />
      <Path d="M0 0c8-9 14-17 14-25A14 14 0 0 0 4-38.4C13-29 9-14 0 0z" fill={palette.amberDark} />
      <Circle cy="-25" r="5.5" fill={palette.white} />
    </G>
  );
}

/** Anchored at its bottom center. */
export function LaundryBag(placement: Placement) {
  return (
    <G transform={getTransform(placement)}>
      <Path d="M-8-46l-7-13q5-4 10 0 5-5 10 0 5-4 10 0L8-46z" fill={palette.amberDark} />
      <Path d="M-9-47H9c13 9 19 22 19 33C28-4 21 0 12 0h-24c-9 0-16-4-16-14 0-11 6-24 19-33z" fill={palette.amber} />
      <Path d="M-10-47h20q7 2 9 10" stroke={palette.slateMedium} strokeWidth="3.5" />
      <Path d="M-4-29q4 4 8 0l9 4-3 6-3-1v11H-7v-11l-3 1-3-6z" fill={palette.white} />
    </G>
  );
}

/** Anchored at its bottom center. */
export function FoldedStack(placement: Placement) {
  return (
    <G transform={getTransform(placement)} strokeWidth="1.6">
      <Rect x="-24" y="-12" width="48" height="12" rx="6" fill={palette.slateMedium} />
      <Path d="M-10-6h33" stroke={palette.slate} />
      <Rect x="-22" y="-24" width="44" height="12" rx="6" fill={palette.amber} />
      <Path d="M-21-18H9" stroke={palette.amberDark} />
      <Rect x="-19" y="-36" width="38" height="12" rx="6" fill={palette.slateLight} />
      <Path d="M-6-30h24" stroke={palette.slateMedium} />
    </G>
  );
}
