import { useWindowDimensions } from 'react-native';

/** At a font scale of 1. */
const MIN_REGULAR_WIDTH = 360;

/** Returns `true` on a small phone, and on a larger one whose font scale leaves as little width for text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * fontScale;
}
