import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentLocation } from '../../../hooks/useCurrentLocation';
import type { ConfigResponse } from '../../../services/api/generated';
import { locateDeviceIfPermitted } from '../../../services/location';
import { useJobAreaStore } from '../../../store/jobArea';
import { containsPoint } from '../../../utils/point';

const DEVICE_LOCATION_KEY = ['deviceLocation'];

export type Region = ConfigResponse['region'];
export type SearchOrigin = ReturnType<typeof useSearchOrigin>;

/** Selects the typed area, else the device's position if it lies in `region`, else the center of `region`. */
export function useSearchOrigin(region: Region) {
  const queryClient = useQueryClient();
  const { area, setArea } = useJobAreaStore();
  const prompt = useCurrentLocation();
  // The persisted position selects the cached jobs at start, because a new position can take 10 s.
  const device = useQuery({
    queryKey: DEVICE_LOCATION_KEY,
    queryFn: locateDeviceIfPermitted,
    enabled: area === null,
    networkMode: 'always',
  });

  const isAwaitingPosition = device.isFetching && !device.isFetchedAfterMount;
  const location = area ? null : device.data;
  const devicePoint = location?.point && containsPoint(region.bounds, location.point) ? location.point : null;

  async function followDevice(): Promise<void> {
    const point = await prompt.requestLocation();
    // An area chosen while the position was pending takes precedence over it.
    if (!point || useJobAreaStore.getState().area !== area) return;
    queryClient.setQueryData(DEVICE_LOCATION_KEY, { point });
    setArea(null);
  }

  return {
    point: area ?? devicePoint ?? region.center,
    areaName: area?.name,
    isDevice: devicePoint !== null,
    isOutsideRegion: Boolean(location?.point) && devicePoint === null,
    isLocating: isAwaitingPosition || prompt.isLocating,
    failure: location?.point || isAwaitingPosition ? null : (prompt.failure ?? location?.failure),
    followDevice,
    refreshPosition: () => void queryClient.invalidateQueries({ queryKey: DEVICE_LOCATION_KEY }),
  };
}
