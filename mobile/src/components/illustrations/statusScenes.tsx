import { Circle, Path, Rect } from 'react-native-svg';

import { palette } from './palette';
import { Bubble, FoldedStack, MapPin, Sparkle, StatusMark } from './shapes';

export function ErrorScene() {
  return (
    <>
      <Rect x="68" y="28" width="80" height="106" rx="13" fill={palette.white} stroke={palette.sky} strokeWidth="2" />
      <Path d="M67 41a14 14 0 0 1 14-14h54a14 14 0 0 1 14 14v11H67z" fill={palette.sky} />
      <Path d="M81 40h16" stroke={palette.slateMedium} strokeWidth="7" />
      <Circle cx="108" cy="90" r="26" fill={palette.slateDark} stroke={palette.sky} strokeWidth="7" />
      <Path d="M99 85v.1M117 85v.1" stroke={palette.white} strokeWidth="5" />
      <Path d="M100 101q8-7 16 0" stroke={palette.white} strokeWidth="3" />
      <Path
        d="M46 135a9 9 0 0 1 5-16 13 13 0 0 1 25-1 10 10 0 0 1 12 17zM136 135a8 8 0 0 1 8-12 10 10 0 0 1 19 2 6 6 0 0 1 5 10z"
        fill={palette.slateLight}
      />
      <StatusMark kind="alert" x={148} y={34} />
      <Bubble x={48} y={94} radius={6} />
      <Bubble x={168} y={100} radius={5} />
      <Bubble x={54} y={70} radius={3} />
    </>
  );
}

export function OfflineScene() {
  return (
    <>
      <Circle cx="152" cy="46" r="17" fill={palette.amber} />
      <Path d="M72 112a25 25 0 0 1-2-50 37 37 0 0 1 71-4 27 27 0 0 1 7 54z" fill={palette.slateLight} />
      <Path d="M84 74q24-20 48 0M94 86q14-12 28 0M108 98v.1" stroke={palette.white} strokeWidth="6" />
      <StatusMark kind="cross" x={154} y={108} />
      <Bubble x={46} y={44} radius={5} />
    </>
  );
}

export function PermissionScene() {
  return (
    <>
      <Rect x="76" y="20" width="68" height="115" rx="13" fill={palette.slateMedium} />
      <Rect x="82" y="27" width="56" height="101" rx="8" fill={palette.white} />
      <Path d="M103 33h14" stroke={palette.sky} strokeWidth="4" />
      <Path d="M101 68v-7a9 9 0 0 1 18 0v7" stroke={palette.slateLight} strokeWidth="4.5" />
      <Rect x="94" y="66" width="32" height="26" rx="6" fill={palette.amber} />
      <Path d="M110 76v6" stroke={palette.slateDark} strokeWidth="4" />
      <Rect x="95" y="102" width="30" height="16" rx="8" fill={palette.green} />
      <Circle cx="117" cy="110" r="5.5" fill={palette.white} />
      <MapPin x={50} y={78} scale={0.95} />
      <Path d="M158 80h5l3-5h12l3 5h5q5 0 5 5v16q0 5-5 5h-28q-5 0-5-5V85q0-5 5-5z" fill={palette.slateLight} />
      <Circle cx="172" cy="92" r="6.5" stroke={palette.white} strokeWidth="3" />
      <Sparkle x={168} y={42} />
    </>
  );
}

export function WaitingScene() {
  return (
    <>
      <Path
        d="M82 32h56c0 28-8 36-21 47 13 11 21 19 21 48H82c0-29 8-37 21-48-13-11-21-19-21-47z"
        fill={palette.white}
        stroke={palette.slateLight}
        strokeWidth="3"
      />
      <Path d="M91 52h38q-4 12-19 23-15-11-19-23zM87 126q2-14 23-23 21 9 23 23z" fill={palette.amber} />
      <Path d="M110 80v20" stroke={palette.amberDark} strokeWidth="2.5" strokeDasharray="1 6" />
      <Path d="M76 29h68M76 130h68" stroke={palette.slateMedium} strokeWidth="10" />
      <FoldedStack x={176} y={135} scale={0.85} />
      <Sparkle x={54} y={54} />
      <Bubble x={164} y={60} radius={6} />
      <Bubble x={56} y={92} radius={4} />
    </>
  );
}

export function SuspendedScene() {
  return (
    <>
      <Path d="M86 70V52a24 24 0 0 1 48 0v18" stroke={palette.slateLight} strokeWidth="11" />
      <Rect x="66" y="66" width="88" height="69" rx="14" fill={palette.slateMedium} />
      <Circle cx="110" cy="100" r="21" fill={palette.amber} />
      <Path d="M104 92v16M116 92v16" stroke={palette.slateDark} strokeWidth="5" />
      <Bubble x={48} y={60} radius={6} />
      <Bubble x={170} y={48} radius={4} />
    </>
  );
}

export function MailScene() {
  return (
    <>
      <Path d="M56 74l54-40 54 40v50H56z" fill={palette.amberDark} />
      <Rect x="70" y="26" width="80" height="84" rx="9" fill={palette.white} stroke={palette.sky} strokeWidth="2" />
      <Path d="M84 43h30" stroke={palette.sky} strokeWidth="5" />
      <Path d="M85 63v.1M95 63v.1M105 63v.1M115 63v.1M125 63v.1M135 63v.1" stroke={palette.slate} strokeWidth="7" />
      <Path d="M56 74l54 32 54-32v51q0 10-10 10H66q-10 0-10-10z" fill={palette.amber} />
      <Path d="M66 127l27-21M154 127l-27-21" stroke={palette.amberDark} strokeWidth="2.5" />
      <Sparkle x={172} y={40} />
      <Bubble x={46} y={52} radius={6} />
      <Bubble x={182} y={84} radius={4} />
    </>
  );
}

export function PasswordScene() {
  return (
    <>
      <Path d="M90 58V42a20 20 0 0 1 40 0v16" stroke={palette.slateLight} strokeWidth="10" />
      <Rect x="74" y="54" width="72" height="62" rx="13" fill={palette.amber} />
      <Circle cx="110" cy="75" r="7" fill={palette.slateDark} />
      <Path d="M110 78v11" stroke={palette.slateDark} strokeWidth="6" />
      <Rect x="54" y="104" width="112" height="31" rx="15.5" fill={palette.slateMedium} />
      <Path
        d="M76 119.5v.1M93 119.5v.1M110 119.5v.1M127 119.5v.1M144 119.5v.1"
        stroke={palette.white}
        strokeWidth="9"
      />
      <Sparkle x={164} y={44} />
      <Bubble x={54} y={60} radius={6} />
      <Bubble x={170} y={80} radius={4} />
    </>
  );
}
