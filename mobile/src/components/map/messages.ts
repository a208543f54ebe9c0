/** The messages between `MapView` and the page in its WebView (`mobile/map`). */

import type { Point } from '../../utils/point';

export type MapMarker = Point & {
  id: string;
  kind: 'home' | 'shop' | 'courier';
  label?: string;
  isSelected?: boolean;
};

/** Heights, in density-independent pixels, of the map edges that other views cover. */
export type MapInsets = {
  top: number;
  bottom: number;
};

/** The complete state of a map. Each change is sent whole, so a reloaded page needs no history. */
export type MapScene = {
  colorScheme: 'light' | 'dark';
  /** Theme colors, which the page exposes as CSS custom properties of the same names. */
  colors: Record<string, string>;
  markers: MapMarker[];
  route: Point[];
  pin?: Point;
  insets: MapInsets;
};

export type AppMessage = { type: 'scene'; scene: MapScene } | { type: 'bytes'; readId: number; base64: string };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'rendered' }
  | { type: 'failed' }
  | { type: 'read'; readId: number; offset: number; length: number }
  | { type: 'pinMoved'; point: Point }
  | { type: 'markerPressed'; markerId: string };
