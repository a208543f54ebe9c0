import { CenteredTextSymbolizer, type LabelRule, LineLabelPlacement, LineLabelSymbolizer } from 'protomaps-leaflet';

import { matchKinds } from './filters';
import type { Palette } from './palette';

const FONT_FAMILY = '-apple-system, Roboto, Arial, sans-serif';
const LANDMARK_KINDS = [
  'airport',
  'attraction',
  'campus',
  'hospital',
  'mall',
  'park',
  'sports',
  'station',
  'terminal',
  'worship',
];
const BUSINESS_KINDS = ['estate', 'food', 'hotel', 'market', 'office', 'other', 'school', 'shop'];

/** Returns the rules by priority: a label is dropped when it collides with one of an earlier rule. */
export function createLabelRules({ labels }: Palette): LabelRule[] {
  const halo = { stroke: labels.halo, width: 1.25 };

  const createPointRule = (dataLayer: string, kinds: string[], font: string, fill: string): LabelRule => ({
    dataLayer,
    filter: matchKinds(kinds),
    symbolizer: new CenteredTextSymbolizer({ ...halo, fill, font: `${font} ${FONT_FAMILY}`, lineHeight: 1.3 }),
  });

  const createRoadRule = (kinds: string[], minzoom: number): LabelRule => ({
    dataLayer: 'roads',
    minzoom,
    filter: matchKinds(kinds),
    symbolizer: new LineLabelSymbolizer({
      fill: labels.road,
      stroke: labels.halo,
      width: 2,
      font: `11px ${FONT_FAMILY}`,
      position: LineLabelPlacement.Center,
    }),
  });

  return [
    { ...createPointRule('places', ['city'], '700 17px', labels.city), maxzoom: 12 },
    createPointRule('places', ['town', 'district'], '700 12px', labels.district),
    createRoadRule(['motorway', 'trunk', 'primary', 'secondary'], 14),
    createPointRule('places', ['neighborhood'], '700 11px', labels.district),
    createPointRule('landmarks', LANDMARK_KINDS, '11px', labels.landmark),
    createRoadRule(['tertiary'], 15),
    createRoadRule(['minor', 'service'], 16),
    { ...createPointRule('landmarks', BUSINESS_KINDS, '11px', labels.business), minzoom: 15 },
  ];
}
