import type { ConfigResponse } from '../services/api/generated';

export type Point = { lat: number; lng: number };

/** A point with the name and district of the place that it lies at. Both are empty when no place is known. */
export type SelectedPlace = Point & { name: string; district: string };

export function containsPoint(
  { south, west, north, east }: ConfigResponse['region']['bounds'],
  { lat, lng }: Point,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
