import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { useTheme } from '../hooks/useTheme';
import { createLinkingOptions } from './linking';
import type { ScreenGroup } from './types';

const Stack = createNativeStackNavigator();
// iOS 26 starts the back gesture anywhere on the screen by default, where it competes with map and photo drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

type StackNavigatorProps = {
  screens: ScreenGroup;
  getInitialUrl: () => Promise<string | null> | null;
  /** Rendered inside the navigation container, beside the screens. */
  children?: ReactNode;
};

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function StackNavigator({ screens, getInitialUrl, children }: StackNavigatorProps) {
  const theme = useNavigationTheme();
  const linking = useMemo(
    () => ({ ...createLinkingOptions(screens), getInitialURL: getInitialUrl }),
    [screens, getInitialUrl],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
