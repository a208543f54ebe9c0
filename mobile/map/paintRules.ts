import { exp, LineSymbolizer, type PaintRule, PolygonSymbolizer } from 'protomaps-leaflet';

import { matchKinds } from './filters';
import type { Palette } from './palette';

interface RoadStyle {
  kinds: string[];
  color: keyof Palette['roads'];
  widths: Widths;
}

/** Line widths in pixels at zoom 10, 14 and 18. */
type Widths = [number, number, number];

// In drawing order.
const ROAD_STYLES: RoadStyle[] = [
  { kinds: ['path'], color: 'local', widths: [0, 0.3, 2.5] },
  { kinds: ['service'], color: 'local', widths: [0, 0.6, 6] },
  { kinds: ['minor'], color: 'local', widths: [0, 1.2, 12] },
  { kinds: ['tertiary'], color: 'local', widths: [0.4, 2.6, 18] },
  { kinds: ['secondary'], color: 'collector', widths: [0.6, 3.2, 22] },
  { kinds: ['primary', 'trunk'], color: 'arterial', widths: [1, 4, 26] },
  { kinds: ['motorway'], color: 'motorway', widths: [1.4, 4.4, 26] },
];

function createLineRule(dataLayer: string, kinds: string[], color: string, [low, middle, high]: Widths): PaintRule {
  const width = exp(1.4, [
    [10, low],
    [14, middle],
    [18, high],
  ]);
  return {
    dataLayer,
    filter: matchKinds(kinds),
    symbolizer: new LineSymbolizer({ color, width, lineCap: 'round', lineJoin: 'round' }),
  };
}

function addCasing([low, middle, high]: Widths): Widths {
  return [low + 0.5, middle + 1.2, high + 2.5];
}

export function createPaintRules(palette: Palette): PaintRule[] {
  return [
    ...Object.entries(palette.areas).map(([kind, fill]) => ({
      dataLayer: 'areas',
      filter: matchKinds([kind]),
      symbolizer: new PolygonSymbolizer({ fill }),
    })),
    createLineRule('waterways', ['stream'], palette.areas.water, [0.2, 0.9, 4]),
    createLineRule('waterways', ['river'], palette.areas.water, [0.9, 2.6, 14]),
    // Every casing precedes every fill, so that no outline crosses an intersection.
    ...ROAD_STYLES.map(({ kinds, color, widths }) =>
      createLineRule('roads', kinds, palette.roads[color].casing, addCasing(widths)),
    ),
    ...ROAD_STYLES.map(({ kinds, color, widths }) => createLineRule('roads', kinds, palette.roads[color].fill, widths)),
    createLineRule('railways', ['rail'], palette.railway, [0.7, 1.2, 2.5]),
  ];
}
