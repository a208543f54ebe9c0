import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette } from './palette';

export function WashFoldScene() {
  return (
    <>
      <Ellipse cx="32" cy="56" rx="24" ry="3" fill={palette.slateDark} opacity=".12" />
      <Rect x="8" y="43" width="48" height="12" rx="6" fill={palette.slate} />
      <Path d="M22 49h34" stroke={palette.slateDark} strokeWidth="2" />
      <Rect x="10" y="31" width="44" height="12" rx="6" fill={palette.amber} />
      <Path d="M11 37h30" stroke={palette.amberDark} strokeWidth="2" />
      <Rect x="13" y="19" width="38" height="12" rx="6" fill={palette.slateLight} />
      <Path d="M26 25h24" stroke={palette.slateMedium} strokeWidth="2" />
      <Path d="M53 5l1.7 4.3L59 11l-4.3 1.7L53 17l-1.7-4.3L47 11l4.3-1.7z" fill={palette.amber} />
      <Circle cx="11" cy="14" r="3" stroke={palette.slateLight} strokeWidth="1.6" />
      <Circle cx="19" cy="9" r="1.8" fill={palette.slateLight} />
    </>
  );
}

export function WashIronScene() {
  return (
    <>
      <Ellipse cx="32" cy="57" rx="20" ry="3" fill={palette.slateDark} opacity=".12" />
      <Path d="M24 10h16l12 6v35a5 5 0 0 1-5 5H17a5 5 0 0 1-5-5V16z" fill={palette.slateMedium} />
      <Path d="M29 20h6v36h-6z" fill={palette.slate} />
      <Path d="M24 10h16l-8 10z" fill={palette.slateDark} />
      <Path d="M24 9l8 11-7 6-6-13zM40 9l-8 11 7 6 6-13z" fill={palette.white} />
      <G fill={palette.amber}>
        <Circle cx="32" cy="30" r="1.7" />
        <Circle cx="32" cy="39" r="1.7" />
        <Circle cx="32" cy="48" r="1.7" />
        <Path d="M39 33h9v6a4.5 4.5 0 0 1-9 0z" />
        <Path d="M56 3l1.4 3.6L61 8l-3.6 1.4L56 13l-1.4-3.6L51 8l3.6-1.4z" />
      </G>
    </>
  );
}

export function IronOnlyScene() {
  return (
    <>
      <Ellipse cx="32" cy="56" rx="25" ry="3" fill={palette.slateDark} opacity=".12" />
      <Path d="M29 19h17a7 7 0 0 1 7 6l1 9" stroke={palette.slate} strokeWidth="6" />
      <Path d="M6 49c2-12 12-19 25-19h25l2 19z" fill={palette.amber} />
      <Rect x="5" y="48" width="54" height="6" rx="3" fill={palette.slate} />
      <Circle cx="39" cy="39" r="4.5" fill={palette.white} />
      <Path d="M39 39l2-2" stroke={palette.slate} strokeWidth="1.8" />
      <Path d="M15 43c2-4 6-6 11-7" stroke={palette.amberTint} strokeWidth="2.4" />
      <Path d="M9 27c-4-5 4-7 0-12M17 22c-4-5 4-7 0-12" stroke={palette.slateLight} strokeWidth="2.4" />
    </>
  );
}

export function DryCleanScene() {
  return (
    <>
      <Ellipse cx="32" cy="59" rx="19" ry="2.5" fill={palette.slateDark} opacity=".12" />
      <Path d="M32 16v-4a4 4 0 1 0-4-4" stroke={palette.amberDark} strokeWidth="2.4" />
      <Path d="M25 15h14l12 5a5 5 0 0 1 3 4l3 26h-9v7H16v-7H7l3-26a5 5 0 0 1 3-4z" fill={palette.slate} />
      <Path d="M16 31v19M48 31v19M32 40v17" stroke={palette.slateDark} strokeWidth="1.6" />
      <Path d="M25 15h14l-7 25z" fill={palette.white} />
      <Path d="M30 18h4l-1 4 2 9-3 8-3-8 2-9z" fill={palette.amber} />
      <Path d="M25 15l7 25-11-12 3-3-4-3zM39 15l-7 25 11-12-3-3 4-3z" fill={palette.slateMedium} />
      <Circle cx="35" cy="45" r="1.4" fill={palette.amber} />
      <Circle cx="35" cy="51" r="1.4" fill={palette.amber} />
    </>
  );
}

export function BeddingScene() {
  return (
    <>
      <Ellipse cx="32" cy="56" rx="26" ry="3" fill={palette.slateDark} opacity=".12" />
      <Rect x="9" y="13" width="46" height="28" rx="7" fill={palette.slate} />
      <Rect x="14" y="22" width="16" height="11" rx="4" fill={palette.white} />
      <Rect x="34" y="22" width="16" height="11" rx="4" fill={palette.white} />
      <Path d="M10 50v5M54 50v5" stroke={palette.slateDark} strokeWidth="4" />
      <Path d="M13 31h38a8 8 0 0 1 8 8v9a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-9a8 8 0 0 1 8-8z" fill={palette.amber} />
      <Path d="M13 31h38a8 8 0 0 1 8 7H5a8 8 0 0 1 8-7z" fill={palette.slateLight} />
      <Path d="M13 45h38" stroke={palette.amberTint} strokeWidth="2" strokeDasharray="1 5" />
    </>
  );
}

export function ShoesScene() {
  return (
    <>
      <Ellipse cx="32" cy="55" rx="26" ry="3" fill={palette.slateDark} opacity=".12" />
      <Path d="M7 23c5 5 11 5 16-3l4-1c4 8 12 14 24 17 6 1 8 5 8 10H5z" fill={palette.slateMedium} />
      <Path d="M48 35l3 1c6 1 8 5 8 10H44c0-5 1-8 4-11zM6 33c6 1 9 6 9 13H5z" fill={palette.slate} />
      <Path d="M4 45h56v3a5 5 0 0 1-5 5H8a4 4 0 0 1-4-4z" fill={palette.amber} />
      <Path d="M30 26l-5 4M35 31l-5 4M41 34l-4 4" stroke={palette.white} strokeWidth="2.4" />
      <Circle cx="48" cy="19" r="5" stroke={palette.slateLight} strokeWidth="1.8" />
      <Circle cx="39" cy="11" r="2.6" stroke={palette.slateLight} strokeWidth="1.6" />
      <Circle cx="57" cy="27" r="2" fill={palette.amber} />
    </>
  );
}
