import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from './palette';

function Wheel({ x }: { x: number }) {
  return (
    <>
      <Circle cx={x} cy="119" r="13" fill={palette.slateTint} stroke={palette.slateMedium} strokeWidth="7" />
      <Circle cx={x} cy="119" r="3.5" fill={palette.slate} />
    </>
  );
}

function Rider() {
  return (
    <>
      <Path d="M101 82l22 4-3 22" stroke={palette.slateLight} strokeWidth="11" />
      <Path d="M118 110h11" stroke={palette.white} strokeWidth="6" />
      <Path d="M100 76l6-22" stroke={palette.slateMedium} strokeWidth="20" />
      <Path d="M108 55l14 12 14-1" stroke={palette.slateMedium} strokeWidth="8" />
      <Circle cx="139" cy="65" r="4.5" fill={palette.skin} />
      <Circle cx="112" cy="33" r="11" fill={palette.skin} />
      <Path d="M98 33a14 14 0 0 1 27.5-4H114l-4 13h-6q-6-3-6-9z" fill={palette.amber} />
      <Path d="M114 29h14" stroke={palette.amberDark} strokeWidth="3" />
      <Circle cx="118" cy="34.5" r="1.4" fill={palette.slateDark} />
    </>
  );
}

/** Drawn facing right, in the coordinates of a 220 x 150 scene. */
export function Scooter({ hasRider = false }: { hasRider?: boolean }) {
  return (
    <>
      <Wheel x={76} />
      <Wheel x={158} />
      <Path d="M143 66l15 51" stroke={palette.slateLight} strokeWidth="5" />
      <Path
        d="M52 116c0-17 10-27 26-27h26q5 0 4 6-2 17 8 17h14c10-4 11-22 8-36l11-2 7 27q-14 7-17 19H56q-4 0-4-4z"
        fill={palette.amber}
      />
      <Path d="M139 116a20 20 0 0 1 38-6z" fill={palette.amberDark} />
      <Path d="M68 103h20M66 110h22" stroke={palette.amberDark} strokeWidth="2.5" />
      <Rect x="52" y="83" width="58" height="8" rx="4" fill={palette.slateMedium} />
      <Path d="M134 65h12" stroke={palette.slateLight} strokeWidth="5" />
      <Path d="M153 60v13c-13 0-13-13 0-13z" fill={palette.amber} />
      <Path d="M154 62v9" stroke={palette.slateLight} strokeWidth="3" />
      {hasRider && <Rider />}
    </>
  );
}
