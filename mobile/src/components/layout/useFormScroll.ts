import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';

/**
 * Scrolls a `ScrollBody` to the error of a field that cannot take focus.
 * The anchor is the direct child that has `saveAnchorOffset` as its `onLayout`.
 */
export function useFormScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const anchorOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function saveAnchorOffset(event: LayoutChangeEvent): void {
    anchorOffsetRef.current = event.nativeEvent.layout.y - spacing.sm;
  }

  function scrollToOffset(offset: number): void {
    scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return {
    scrollRef,
    saveAnchorOffset,
    scrollToTop: () => scrollToOffset(0),
    scrollToAnchor: () => scrollToOffset(anchorOffsetRef.current),
  };
}
