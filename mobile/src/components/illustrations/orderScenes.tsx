import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from './palette';
import { Scooter } from './Scooter';
import { Bubble, FoldedStack, LaundryBag, MapPin, Sparkle, StatusMark } from './shapes';
import { WashingMachineBody, WashingMachineDrum } from './WashingMachine';

export function BookedScene() {
  return (
    <>
      <Rect x="56" y="30" width="92" height="96" rx="12" fill={palette.white} stroke={palette.sky} strokeWidth="2" />
      <Path d="M55 42a13 13 0 0 1 13-13h68a13 13 0 0 1 13 13v13H55z" fill={palette.slateMedium} />
      <Path d="M78 22v15M126 22v15" stroke={palette.amber} strokeWidth="6" />
      <Path d="M72 70h6M99 70h6M126 70h6M72 89h6M126 89h6M72 108h6M99 108h6" stroke={palette.sky} strokeWidth="8" />
      <Circle cx="102" cy="89" r="12" fill={palette.amber} />
      <Path d="M97 89l4 4 7-8" stroke={palette.slateDark} strokeWidth="3" />
      <LaundryBag x={154} y={135} scale={0.95} />
      <Sparkle x={38} y={44} />
      <Bubble x={172} y={48} radius={7} />
      <Bubble x={166} y={26} radius={4} />
      <Bubble x={38} y={74} radius={4} />
    </>
  );
}

export function PickupScene() {
  return (
    <>
      <Path d="M22 92h20M12 104h28M26 116h16" stroke={palette.slateLight} strokeWidth="3" />
      <Scooter hasRider />
      <LaundryBag x={68} y={83} scale={0.68} />
      <MapPin x={184} y={58} scale={0.9} />
    </>
  );
}

export function WeighingScene() {
  return (
    <>
      <LaundryBag x={110} y={92} scale={1.2} />
      <Rect x="100" y="96" width="20" height="10" fill={palette.slateLight} />
      <Rect x="66" y="91" width="88" height="8" rx="4" fill={palette.slateLight} />
      <Path d="M78 104h64q7 0 8 7l3 17q1 7-7 7H74q-8 0-7-7l3-17q1-7 8-7z" fill={palette.slateMedium} />
      <Rect x="88" y="110" width="44" height="19" rx="5" fill={palette.white} />
      <Path d="M98 114v6h7m0-6v11M110 125v.1M115 114h7v5.5h-7v5.5h7" stroke={palette.slateDark} strokeWidth="2.2" />
      <StatusMark kind="check" x={162} y={46} scale={0.9} />
      <Sparkle x={54} y={44} />
      <Bubble x={46} y={76} radius={5} />
    </>
  );
}

export function CleaningScene() {
  return (
    <>
      <G transform="translate(30 7)">
        <WashingMachineBody />
        <G transform="translate(57 58)">
          <WashingMachineDrum />
        </G>
      </G>
    </>
  );
}

export function ReturnScene() {
  return (
    <>
      <Path d="M8 78h50v57H8z" fill={palette.sky} />
      <Path d="M3 80l30-28 30 28z" fill={palette.slateMedium} stroke={palette.slateMedium} strokeWidth="4" />
      <Path d="M23 135v-26a10 10 0 0 1 20 0v26z" fill={palette.amber} />
      <Circle cx="33" cy="71" r="4.5" fill={palette.white} />
      <G transform="translate(246 0) scale(-1 1)">
        <Scooter hasRider />
        <FoldedStack x={68} y={83} scale={0.82} />
      </G>
      <Path d="M201 98h14M203 110h9" stroke={palette.slateLight} strokeWidth="3" />
      <Sparkle x={192} y={38} />
      <Sparkle x={172} y={28} scale={0.55} />
    </>
  );
}

export function DoneScene() {
  return (
    <>
      <FoldedStack x={108} y={135} scale={2.3} />
      <StatusMark kind="check" x={152} y={48} scale={1.15} />
      <Sparkle x={58} y={40} scale={1.2} />
      <Sparkle x={184} y={88} scale={0.7} />
      <Bubble x={92} y={30} radius={6} />
      <Bubble x={112} y={20} radius={3.5} />
      <Bubble x={38} y={78} radius={4} />
    </>
  );
}

export function CancelledScene() {
  return (
    <>
      <LaundryBag x={106} y={135} scale={1.65} />
      <StatusMark kind="cross" x={152} y={108} scale={1.1} />
      <Bubble x={52} y={56} radius={6} />
      <Bubble x={164} y={48} radius={4} />
    </>
  );
}
