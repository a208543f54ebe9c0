import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes "online" mean that the API answers. NetInfo.configure drops listeners, so call this before Bugsnag starts. */
export function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
}

export function checkReachability(): void {
  void NetInfo.refresh();
}

/** Connects TanStack Query's online and focus managers to NetInfo and AppState. */
export function observeConnectivity(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // null means that a check is in progress, so the previous value remains valid.
      if (isInternetReachable !== null) setOnline(isInternetReachable);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
