import { createContext, useContext, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { OfflineBanner } from '../feedback/OfflineBanner';

/** Tells the enclosing `Screen` whether a `HeaderExtension` is mounted. */
export const HeaderExtensionContext = createContext<(isHeaderExtended: boolean) => void>(() => {});

/** Continues the header inside a screen's body. The offline banner moves below it, so as not to separate the two. */
export function HeaderExtension({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const setIsHeaderExtended = useContext(HeaderExtensionContext);

  useLayoutEffect(() => {
    setIsHeaderExtended(true);
    return () => setIsHeaderExtended(false);
  }, [setIsHeaderExtended]);

  return (
    <>
      <View style={styles.extension}>{children}</View>
      <OfflineBanner topOverlap={radii.sheet} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  extension: {
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
}));
