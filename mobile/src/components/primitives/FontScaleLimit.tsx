import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '../../constants/theme';
import { useIsShortWindow } from './useIsShortWindow';

export const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.5;
const MAX_ICON_SCALE = 1.5;
const REDUCED_MAX_FONT_SCALE = 1.4;
const MAX_REGULAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Reduces the maximum font scale inside a bar or over a map, as the iOS and Android navigation bars do. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Reduces the maximum font scale of content that does not scroll, only in a window that it would otherwise fill. */
export function ShortWindowFontScaleLimit({ children }: { children: ReactNode }) {
  const maxFontScale = useIsShortWindow() ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE;
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(variant: TextVariant): number {
  const maxFontScale = useContext(MaxFontScaleContext);
  // Large variants scale less than body text, as the iOS and Android system text styles do.
  return variant === 'display' || variant === 'title' ? Math.min(maxFontScale, MAX_TITLE_FONT_SCALE) : maxFontScale;
}

/** Returns the scale at which body text is rendered in the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

/** Returns the scale of an icon that is part of a line of text. */
export function useIconScale(): number {
  return Math.min(useFontScale(), MAX_ICON_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
