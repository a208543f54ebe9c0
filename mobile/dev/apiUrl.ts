import Constants from 'expo-constants';

const API_PORT_KEY = 'lipat.apiPort';
const defaultApiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** Uses the host that serves the bundle, so that a phone on the same network reaches the API. */
export function getDeviceApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${defaultApiPort}`;
}

/** `?apiPort=` overrides the port for this tab, across navigation and reloads. */
export function getBrowserApiUrl(): string {
  const pageUrl = new URL(window.location.href);
  const requestedPort = Number(pageUrl.searchParams.get('apiPort'));
  if (requestedPort) {
    sessionStorage.setItem(API_PORT_KEY, String(requestedPort));
    // React Navigation would otherwise read it as a route parameter.
    pageUrl.searchParams.delete('apiPort');
    window.history.replaceState(null, '', pageUrl);
  }
  return `http://${pageUrl.hostname}:${sessionStorage.getItem(API_PORT_KEY) ?? defaultApiPort}`;
}
