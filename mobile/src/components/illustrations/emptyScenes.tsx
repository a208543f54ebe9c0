import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from './palette';
import { Scooter } from './Scooter';
import { Bubble, MapPin, Sparkle, Star, StatusMark } from './shapes';

export function NotificationsScene() {
  return (
    <>
      <Circle cx="158" cy="28" r="15" fill={palette.amber} />
      <Path d="M22 44v90M198 44v90" stroke={palette.slateMedium} strokeWidth="5" />
      <Path d="M22 50q88 26 176 0" stroke={palette.slateMedium} strokeWidth="2" />
      <Path d="M100 62h20v36c0 5-2 8-6 11l-14 10c-10 6-19-7-10-14l10-8z" fill={palette.slateMedium} />
      <Path d="M100 70h20v7h-20z" fill={palette.white} />
      <Path d="M92 103l10 15-2 1c-10 6-19-7-10-14z" fill={palette.amber} />
      <Path d="M110 56v11M60 53v11M160 53v11" stroke={palette.amberDark} strokeWidth="4.5" />
    </>
  );
}

export function OrdersScene() {
  return (
    <>
      <Path d="M80 74c0-38 60-38 60 0" stroke={palette.amberDark} strokeWidth="5" />
      <Path d="M62 78h96l-9 49q-2 8-10 8H81q-8 0-10-8z" fill={palette.amber} />
      <Path d="M82 95l3 26M101 95l1 26M119 95l-1 26M138 95l-3 26" stroke={palette.amberDark} strokeWidth="5" />
      <Rect x="55" y="71" width="110" height="13" rx="6.5" fill={palette.slateMedium} />
      <Path d="M128 68h15v29q0 5-4 8l-9 6c-8 4-14-6-7-11l3-3z" fill={palette.slateLight} />
      <Path d="M128 75h15v5h-15z" fill={palette.white} />
      <Sparkle x={52} y={42} />
      <Bubble x={164} y={44} radius={8} />
      <Bubble x={150} y={22} radius={4} />
    </>
  );
}

export function AddressScene() {
  return (
    <>
      <Path d="M58 84l34-8 36 8 34-8 16 50-46 8-44-8-46 8z" fill={palette.slatePale} />
      <Path d="M92 76l36 8 4 50-44-8z" fill={palette.slateLight} />
      <Path d="M60 120q14-18 30-10t22-4q18 14 46 2" stroke={palette.white} strokeWidth="3" strokeDasharray="1 7" />
      <Ellipse cx="110" cy="102" rx="12" ry="4" fill={palette.slateMedium} />
      <MapPin x={110} y={102} scale={2} />
      <Path d="M158 96V80" stroke={palette.slateMedium} strokeWidth="3" />
      <Circle cx="158" cy="72" r="11" fill={palette.green} />
      <Sparkle x={56} y={46} scale={0.9} />
      <Bubble x={162} y={36} radius={5} />
    </>
  );
}

export function JobsScene() {
  return (
    <>
      <Path d="M40 134V74" stroke={palette.slateMedium} strokeWidth="4" />
      <Circle cx="40" cy="58" r="20" fill={palette.green} />
      <Circle cx="160" cy="28" r="13" fill={palette.amber} />
      <Path d="M92 50a8 8 0 0 1 3-15 12 12 0 0 1 23-1 8 8 0 0 1 4 16z" fill={palette.slatePale} />
      <Scooter />
    </>
  );
}

export function WalletScene() {
  return (
    <>
      <Rect x="72" y="42" width="66" height="40" rx="5" fill={palette.green} transform="rotate(-12 105 62)" />
      <Rect x="86" y="50" width="62" height="36" rx="5" fill={palette.slateLight} transform="rotate(6 117 68)" />
      <Rect x="56" y="64" width="104" height="71" rx="13" fill={palette.slateMedium} />
      <Path d="M68 75h80M68 124h80" stroke={palette.slateLight} strokeWidth="2" strokeDasharray="3 6" />
      <Path d="M136 87h25q5 0 5 5v16q0 5-5 5h-25a13 13 0 0 1 0-26z" fill={palette.amber} />
      <Circle cx="137" cy="100" r="4.5" fill={palette.white} />
      <Circle cx="166" cy="38" r="13" fill={palette.amber} />
      <Circle cx="166" cy="38" r="7.5" stroke={palette.amberDark} strokeWidth="2.5" />
      <Sparkle x={48} y={42} />
    </>
  );
}

export function ChatScene() {
  return (
    <>
      <Path
        d="M58 30h62a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H74L58 96V82a14 14 0 0 1-14-14V44a14 14 0 0 1 14-14z"
        fill={palette.slateMedium}
      />
      <Path d="M62 49h54M62 63h34" stroke={palette.white} strokeWidth="5" />
      <Path
        d="M116 72h48a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14v13l-15-13h-33a14 14 0 0 1-14-14V86a14 14 0 0 1 14-14z"
        fill={palette.amber}
      />
      <Path d="M124 94h.1M140 94h.1M156 94h.1" stroke={palette.slateDark} strokeWidth="8" />
      <Sparkle x={164} y={42} />
      <Bubble x={74} y={114} radius={5} />
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <Path d="M130 98l12 12" stroke={palette.slateLight} strokeWidth="8" />
      <Path d="M142 110l17 17" stroke={palette.amber} strokeWidth="14" />
      <Circle cx="102" cy="68" r="39" fill={palette.white} stroke={palette.slateMedium} strokeWidth="9" />
      <Path d="M100 45h16v27q0 5-5 9l-11 8c-8 5-15-6-8-11l8-7z" fill={palette.slateLight} />
      <Path d="M100 51h16v6h-16z" fill={palette.amber} />
      <Sparkle x={168} y={42} />
      <Bubble x={48} y={106} radius={6} />
      <Bubble x={172} y={74} radius={4} />
    </>
  );
}

export function QueueClearScene() {
  return (
    <>
      <Path d="M76 76h68l20 28H56z" fill={palette.slateLight} stroke={palette.slateLight} strokeWidth="4" />
      <Path
        d="M54 103h32q3 13 14 13h20q11 0 14-13h32v22a10 10 0 0 1-10 10H64a10 10 0 0 1-10-10z"
        fill={palette.slateMedium}
      />
      <Path d="M100 126h20" stroke={palette.amber} strokeWidth="4" />
      <StatusMark kind="check" x={110} y={58} scale={1.65} />
      <Sparkle x={58} y={48} />
      <Sparkle x={160} y={32} scale={0.7} />
      <Bubble x={168} y={64} radius={5} />
    </>
  );
}

export function ReviewsScene() {
  return (
    <>
      <Path
        d="M60 36h100a15 15 0 0 1 15 15v46a15 15 0 0 1-15 15H98l-20 18v-18H60a15 15 0 0 1-15-15V51a15 15 0 0 1 15-15z"
        fill={palette.slateMedium}
      />
      <Star x={74} y={68} scale={1.1} color={palette.amber} />
      <Star x={110} y={65} scale={1.6} color={palette.amber} />
      <Star x={146} y={68} scale={1.1} color={palette.white} />
      <Path d="M78 96h64" stroke={palette.slateLight} strokeWidth="5" />
      <Sparkle x={182} y={26} />
      <Bubble x={36} y={30} radius={5} />
    </>
  );
}

export function ComplaintsScene() {
  return (
    <>
      <Path d="M110 20q22 14 46 15v38c0 30-20 49-46 60-26-11-46-30-46-60V35q24-1 46-15z" fill={palette.slateMedium} />
      <Path d="M110 20q22 14 46 15v38c0 30-20 49-46 60z" fill={palette.slateLight} />
      <Path d="M101 53q9 9 18 0l20 9-6 14-7-3v27H94V73l-7 3-6-14z" fill={palette.white} />
      <Path d="M110 89c-13-8-7-18 0-12 7-6 13 4 0 12z" fill={palette.amber} />
      <Sparkle x={44} y={52} />
      <Sparkle x={174} y={98} scale={0.7} />
      <Bubble x={176} y={44} radius={6} />
    </>
  );
}
