import { Platform } from 'react-native';

import { openLink } from '../../../components/account/openLink';
import type { OrderAddress } from '../../../services/api/generated';
import type { Point } from '../../../utils/point';

/** Returns null outside the courier's own leg, when the server withholds the position. */
export function getAddressPoint({ lat, lng }: OrderAddress): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export function openDirections({ lat, lng }: Point): void {
  openLink(Platform.select({ ios: `maps://?daddr=${lat},${lng}`, default: `geo:0,0?q=${lat},${lng}` }));
}
