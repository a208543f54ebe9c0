import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/AppProviders';
import { OfflineAnnouncer } from './src/components/feedback/OfflineAnnouncer';
import { Toaster } from './src/components/feedback/Toaster';
import { resetPendingUrl } from './src/navigation/linking';
import { RootNavigator } from './src/navigation/RootNavigator';
import { removeQueriesExceptTags } from './src/queries/queryClient';
import { ErrorBoundary } from './src/screens/app/ErrorBoundary';
import type { Adapters } from './src/services/adapters/types';
import { startServices } from './src/startup';
import { usePreferencesStore } from './src/store/preferences';

void SplashScreen.preventAutoHideAsync();

function useIsStarted(adapters: Adapters): boolean {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const startup = startServices(adapters);
    void startup.then(() => setIsStarted(true));
    return () => void startup.then((stopServices) => stopServices());
  }, [adapters]);
  return isStarted;
}

// A cached response may have caused the render error, and would cause it again.
const removeScreenQueries = () => removeQueriesExceptTags('account', 'system');

export function App({ adapters }: { adapters: Adapters }) {
  const isStarted = useIsStarted(adapters);
  const [areFontsLoaded, fontError] = useFonts({
    PlusJakartaSans_500Medium,
    PlusJakartaSans_700Bold,
    PlusJakartaSans_800ExtraBold,
    ...Ionicons.font,
  });
  const theme = usePreferencesStore((state) => state.theme);
  const isReady = isStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => adapters.setColorScheme(theme), [adapters, theme]);

  // Android can destroy the activity and keep the process. The next activity mounts App with its own launch URL.
  useEffect(() => () => resetPendingUrl(), []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders adapters={adapters}>
      <ErrorBoundary onError={adapters.crashReporter?.reportError} onRestart={removeScreenQueries}>
        <RootNavigator />
      </ErrorBoundary>
      <Toaster />
      <OfflineAnnouncer />
    </AppProviders>
  );
}
