import type { OrderAddress } from '../../services/api/generated';
import type { Point } from '../../utils/point';

/** Returns null when the server withholds the position from the reader. */
export function getAddressPoint({ lat, lng }: OrderAddress): Point | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}
