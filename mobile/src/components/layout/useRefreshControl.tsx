import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';

type IndicatorOptions = {
  topOffset?: number;
  /** The content starts with a `HeaderOverscroll`, over which iOS draws the indicator. */
  isOnHeader?: boolean;
};

/** Tracks its own state, so that the indicator appears for a pull gesture and not for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => unknown,
  { topOffset = 0, isOnHeader = false }: IndicatorOptions = {},
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={isOnHeader ? colors.onPrimary : colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={topOffset}
      // iOS draws the indicator behind the content, which covers it at a `topOffset` above 0 or with `isOnHeader`.
      style={(topOffset > 0 || isOnHeader) && { zIndex: 1 }}
    />
  );
}
