import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { findNearestPlace } from '../services/api/generated';
import {
  findNearestPlaceOptions,
  findRouteOptions,
  searchPlacesOptions,
} from '../services/api/generated/@tanstack/react-query.gen';
import { getLastKnownPoint } from '../services/location';
import type { Point, SelectedPlace } from '../utils/point';

const TRANSIENT_OPTIONS = {
  // Each keystroke and pin move has its own key, which must stay out of the persisted cache.
  gcTime: 0,
  placeholderData: keepPreviousData,
  // A query paused while offline would keep showing the previous key's data.
  networkMode: 'always',
  refetchOnReconnect: true,
} as const;

/** Searches near the device's last known position, or else near `fallbackPoint`. An empty `query` returns suggestions. */
export function usePlaceSearch(query: string, fallbackPoint?: Point) {
  const { data: devicePoint } = useQuery({ queryKey: ['lastKnownPoint'], queryFn: getLastKnownPoint, gcTime: 0 });
  const near = devicePoint ?? fallbackPoint;
  return useQuery({
    ...searchPlacesOptions({ query: { query, lat: near?.lat, lng: near?.lng } }),
    ...TRANSIENT_OPTIONS,
  });
}

export function useNearestPlace({ lat, lng }: Point) {
  return useQuery({ ...findNearestPlaceOptions({ query: { lat, lng } }), ...TRANSIENT_OPTIONS });
}

/** Names `point` after the nearest place. A failed lookup leaves it unnamed, since the point itself is still usable. */
export function describePoint(point: Point): Promise<SelectedPlace> {
  return findNearestPlace({ query: point }).then(
    ({ data }) => ({ ...point, name: data.name, district: data.district }),
    () => ({ ...point, name: '', district: '' }),
  );
}

export function useRoadRoute(origin: Point, destination: Point) {
  const query = {
    originLat: origin.lat,
    originLng: origin.lng,
    destinationLat: destination.lat,
    destinationLng: destination.lng,
  };
  return useQuery({ ...findRouteOptions({ query }), staleTime: Infinity });
}
