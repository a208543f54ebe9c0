import type { ImagePickerResult, PermissionResponse, PermissionStatus } from 'expo-image-picker';

import type { Point } from '../src/utils/point';

type Permission = 'granted' | 'undetermined' | 'denied' | 'blocked';

function createDeviceState() {
  return {
    /** `blocked` is denied with "don't ask again". */
    cameraPermission: 'granted' as Permission,
    /** The permission that results from the system prompt. */
    cameraPromptResult: 'granted' as Permission,
    galleryUris: ['file:///gallery/photo.jpg'],
    /** What the gallery returned after Android killed the app. */
    pendingGalleryUris: [] as string[],
    locationPermission: 'granted' as Permission,
    hasLocationServices: true,
    currentPoint: { lat: -6.8915, lng: 107.617 } as Point | Promise<Point>,
    lastKnownPoint: null as Point | null,
    isMotionReduced: false,
    hapticEffects: [] as string[],
    toastMessages: [] as string[],
  };
}

/** The state behind the mocks in mocks/. */
export const fakeDevice = createDeviceState();

export function resetFakeDevice(): void {
  Object.assign(fakeDevice, createDeviceState());
}

export function createPermissionResponse(permission: Permission): PermissionResponse {
  return {
    status: (permission === 'blocked' ? 'denied' : permission) as PermissionStatus,
    granted: permission === 'granted',
    canAskAgain: permission !== 'blocked',
    expires: 'never',
  };
}

export function createPickerResult(uris: string[]): ImagePickerResult {
  if (uris.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4_000, height: 3_000 })) };
}
