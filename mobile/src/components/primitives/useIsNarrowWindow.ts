import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './FontScaleLimit';

const MIN_REGULAR_WIDTH = 360;

/** Returns `true` on a small phone, and with large text, which leaves as little width for a row. */
export function useIsNarrowWindow(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH;
}
