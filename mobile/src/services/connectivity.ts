import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';

const PROBE_TIMEOUT_MS = 15_000;
const PROBE_DELAYS_MS = { online: 60_000, offline: 5_000 };

/** Stops NetInfo's requests to Google. NetInfo.configure drops listeners, so call this before Bugsnag starts. */
export function disableNetInfoProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function checkReachability(): void {
  void NetInfo.refresh();
}

/**
 * Reports whether the API answers, after each NetInfo event. NetInfo's `isInternetReachable` cannot tell:
 * on Android each event carries the system's value, whatever `reachabilityUrl` is.
 */
function subscribeToReachability(apiUrl: string, setOnline: (isOnline: boolean) => void): () => void {
  let hasNetwork = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function probeApi(): Promise<void> {
    clearTimeout(probeTimer);
    isProbing = true;
    const isReachable = await axios.get(`${apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS }).then(
      () => hasNetwork,
      () => false,
    );
    isProbing = false;
    setOnline(isReachable);
    probeTimer = setTimeout(checkReachability, PROBE_DELAYS_MS[isReachable ? 'online' : 'offline']);
  }

  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) setOnline(false);
    else if (!isProbing) void probeApi();
  });
  return () => {
    clearTimeout(probeTimer);
    unsubscribe();
  };
}

/** Connects TanStack Query's online and focus managers to the API's reachability and to AppState. */
export function observeConnectivity(apiUrl: string): void {
  onlineManager.setEventListener((setOnline) => subscribeToReachability(apiUrl, setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // The system blocks requests in the background, so the last probe may have failed for that reason alone.
      if (state === 'active') checkReachability();
    });
    return () => subscription.remove();
  });
}
