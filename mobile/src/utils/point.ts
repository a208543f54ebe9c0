export type Point = { lat: number; lng: number };

/** A point with the name and district of the place that it lies at. Both are empty when no place is known. */
export type SelectedPlace = Point & { name: string; district: string };
