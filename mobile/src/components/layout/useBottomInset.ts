import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { FooterHeightContext } from './FooterHeightContext';

/** Returns the height covered at the bottom of the screen: the tab bar on a tab screen, otherwise the safe area. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

/** Returns the bottom padding of scrolling content. A `Footer`, when present, applies the inset itself. */
export function useContentBottomPadding(): number {
  const { footerHeight } = useContext(FooterHeightContext);
  const bottomInset = useBottomInset();
  return spacing.lg + (footerHeight > 0 ? 0 : bottomInset);
}
