import { type Polyline, polyline } from 'leaflet';

import type { Point } from '../src/utils/point';

export function createRouteLines(route: Point[]): Polyline[] {
  return [
    polyline(route, { className: 'route-casing', weight: 9, interactive: false }),
    polyline(route, { className: 'route', weight: 5, interactive: false }),
  ];
}
