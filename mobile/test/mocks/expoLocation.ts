import type { Point } from '../../src/utils/point';
import { createPermissionResponse, fakeDevice } from '../fakeDevice';

function createPosition({ lat, lng }: Point) {
  return { coords: { latitude: lat, longitude: lng } };
}

export const Accuracy = { High: 4 };

export async function hasServicesEnabledAsync() {
  return fakeDevice.hasLocationServices;
}

export async function getForegroundPermissionsAsync() {
  return createPermissionResponse(fakeDevice.locationPermission);
}

export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;

export async function getCurrentPositionAsync() {
  return createPosition(await fakeDevice.currentPoint);
}

export async function getLastKnownPositionAsync() {
  return fakeDevice.lastKnownPoint && createPosition(fakeDevice.lastKnownPoint);
}
