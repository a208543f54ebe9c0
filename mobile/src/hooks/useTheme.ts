import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../constants/theme';
import { usePreferencesStore } from '../store/preferences';

export function useTheme(): Theme {
  const themePreference = usePreferencesStore((state) => state.theme);
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme at module load and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
