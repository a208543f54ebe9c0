import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '../../constants/theme';

const MAX_FONT_SCALE = 2;
const REDUCED_MAX_FONT_SCALE = 1.4;
const MAX_REGULAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Reduces the maximum font scale inside a fixed header or footer, which would otherwise displace the content. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(variant: TextVariant): number {
  const maxFontScale = useContext(MaxFontScaleContext);
  // Large variants scale less than body text, as the iOS and Android system text styles do.
  return variant === 'display' || variant === 'title' ? REDUCED_MAX_FONT_SCALE : maxFontScale;
}

/** Returns the scale at which body text is rendered in the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
