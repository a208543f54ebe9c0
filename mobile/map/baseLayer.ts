import type { GridLayer } from 'leaflet';
import type { PMTiles } from 'pmtiles';
import { leafletLayer } from 'protomaps-leaflet';

import { createLabelRules } from './labelRules';
import { createPaintRules } from './paintRules';
import type { Palette } from './palette';

export function createBaseLayer(archive: PMTiles, maxDataZoom: number, palette: Palette): GridLayer {
  return leafletLayer({
    url: archive,
    maxDataZoom,
    backgroundColor: palette.land,
    paintRules: createPaintRules(palette),
    labelRules: createLabelRules(palette),
    // The layer extends GridLayer at run time, which its declared type omits.
  }) as unknown as GridLayer;
}
