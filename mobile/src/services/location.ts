import * as Location from 'expo-location';

import type { Point } from '../utils/point';

const POSITION_TIMEOUT_MS = 10_000;
const LAST_KNOWN_MAX_AGE_MS = 30 * 60_000;

/** `blocked` is a denial after which the system no longer shows its permission prompt. */
export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'timeout';

type LocationResult = { point: Point; failure?: never } | { point?: never; failure: LocationFailure };

function convertPosition(position: Location.LocationObject | null): Point | null {
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

/** Resolves to null when the request fails or exceeds POSITION_TIMEOUT_MS. */
function getCurrentPoint(): Promise<Point | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    // Android's accuracy dialog pauses the app. Declining it would refetch on focus and show the dialog again.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then((position) => resolve(convertPosition(position)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the device's cached position, or null. It never shows a permission prompt. */
export async function getLastKnownPoint(): Promise<Point | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  return Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then(convertPosition, () => null);
}

async function readLocation(): Promise<LocationResult> {
  const point = (await getCurrentPoint()) ?? (await getLastKnownPoint());
  return point ? { point } : { failure: 'timeout' };
}

export async function locateDevice(): Promise<LocationResult> {
  // iOS reports the permission as denied while services are off, so services are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'servicesOff' };
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { failure: canAskAgain ? 'denied' : 'blocked' };
  return readLocation();
}

/** Resolves to null without the permission. It never shows a permission prompt. */
export async function locateDeviceIfPermitted(): Promise<LocationResult | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  return (await Location.hasServicesEnabledAsync()) ? readLocation() : { failure: 'servicesOff' };
}
