import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas } from './Canvas';
import { palette } from './palette';

/** Fills its parent, cropping like `contentFit="cover"`. */
export function Storefront() {
  return (
    <Canvas width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="xMidYMax slice">
      <Rect width="390" height="200" fill={palette.sky} />
      <Circle cx="330" cy="44" r="24" fill={palette.amberTint} />
      <Path d="M0 130q60-60 130-14t130-16 130 20v80H0z" fill={palette.slatePale} />
      <Rect x="95" y="44" width="200" height="140" rx="6" fill={palette.offWhite} />
      <Rect x="109" y="100" width="116" height="72" rx="5" fill={palette.slateDark} />
      <Rect x="237" y="100" width="44" height="84" rx="5" fill={palette.slate} />
      <Rect x="244" y="108" width="30" height="40" rx="3" fill={palette.slateLight} />
      <G fill={palette.white}>
        <Rect x="117" y="120" width="46" height="52" rx="6" />
        <Rect x="171" y="120" width="46" height="52" rx="6" />
      </G>
      <G fill={palette.slateLight} stroke={palette.slate} strokeWidth="4">
        <Circle cx="140" cy="150" r="13" />
        <Circle cx="194" cy="150" r="13" />
      </G>
      <G fill={palette.amber}>
        <Circle cx="155" cy="128" r="3" />
        <Circle cx="209" cy="128" r="3" />
      </G>
      <Path d="M95 58h200l10 26H85z" fill={palette.amber} />
      <Path
        d="M85 84a15.7 11 0 0 0 31.4 0zM147.8 84a15.7 11 0 0 0 31.4 0zM210.6 84a15.7 11 0 0 0 31.4 0zM273.5 84a15.7 11 0 0 0 31.4 0z"
        fill={palette.amberDark}
      />
      <Path
        d="M123.5 58H152l-4.2 26a15.7 11 0 0 1-31.4 0zM180.7 58h28.6l1.3 26a15.7 11 0 0 1-31.4 0zM238 58h28.5l7 26a15.7 11 0 0 1-31.4 0z"
        fill={palette.white}
      />
      <Rect x="88" y="38" width="214" height="10" rx="5" fill={palette.slate} />
      <Path d="M56 184v-44M336 184v-30" stroke={palette.slate} strokeWidth="5" />
      <Circle cx="56" cy="126" r="24" fill={palette.green} />
      <Circle cx="336" cy="146" r="18" fill={palette.green} />
      <Rect y="182" width="390" height="18" fill={palette.slateMedium} />
    </Canvas>
  );
}
