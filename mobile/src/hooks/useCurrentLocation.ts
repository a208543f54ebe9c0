import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { locateDevice, type LocationFailure } from '../services/location';
import type { Point } from '../utils/point';

type CurrentLocation = {
  /** Asks for permission if necessary. Resolves to null after setting `failure`. */
  requestLocation: () => Promise<Point | null>;
  isLocating: boolean;
  failure: LocationFailure | null;
};

export function useCurrentLocation(): CurrentLocation {
  const { mutateAsync, isPending, data } = useMutation({ mutationFn: locateDevice });
  const requestLocation = useCallback(async () => (await mutateAsync()).point ?? null, [mutateAsync]);
  return { requestLocation, isLocating: isPending, failure: data?.failure ?? null };
}
