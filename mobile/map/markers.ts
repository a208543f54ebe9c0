import { divIcon, DomUtil, type Map as LeafletMap, type Marker, marker as createLeafletMarker } from 'leaflet';

import type { MapMarker } from '../src/components/map/messages';
import { sendMessage } from './bridge';

const MARKER_SIZE = 44;
const DOT_SIZE = 24;
/** The diameter of `.marker` in page.css. */
const MIN_MARKER_DISTANCE = 38;
const ICON_PATHS: Record<MapMarker['kind'], string> = {
  home: 'M12 2.8 1.8 12l1.3 1.4L4.5 12.2V20a1 1 0 0 0 1 1h4v-6h5v6h4a1 1 0 0 0 1-1v-7.8l1.4 1.2 1.3-1.4z',
  shop: 'M5 3h14l3 6a2.5 2.5 0 0 1-5 0 2.5 2.5 0 0 1-5 0 2.5 2.5 0 0 1-5 0 2.5 2.5 0 0 1-5 0zM4 13h16v8h-3v-6h-3v6H4zm3 2v3h4v-3z',
  courier: 'M12 3l7.5 17.5L12 17l-7.5 3.5z',
};

function createMarkerElement({ kind, label, isSelected }: MapMarker, isDot: boolean): HTMLElement {
  const element = DomUtil.create('div', `marker marker-${kind}`);
  element.classList.toggle('marker-selected', isSelected === true);
  element.classList.toggle('marker-dot', isDot);
  element.innerHTML = `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[kind]}"/></svg>`;
  // `label` is user input, so it must never be parsed as HTML.
  if (label) DomUtil.create('span', 'marker-label', element).textContent = label;
  return element;
}

function getZIndexOffset({ kind, isSelected }: MapMarker): number {
  if (isSelected) return 3000;
  return kind === 'shop' ? 1000 : 2000;
}

function createMarker(marker: MapMarker, isDot: boolean): Marker {
  const size = isDot ? DOT_SIZE : MARKER_SIZE;
  return createLeafletMarker(marker, {
    icon: divIcon({ html: createMarkerElement(marker, isDot), className: '', iconSize: [size, size] }),
    zIndexOffset: isDot ? 0 : getZIndexOffset(marker),
    // A marker without a label has no accessible name to offer as a button.
    keyboard: Boolean(marker.label),
  }).on('click', () => sendMessage({ type: 'markerPressed', markerId: marker.id }));
}

/** Reduces a labeled, unselected marker to a dot where it would overlap another marker at the zoom of `map`. */
export function createMarkers(map: LeafletMap, markers: MapMarker[]): Marker[] {
  const fullMarkers = new Set(markers.filter(({ label, isSelected }) => !label || isSelected));
  for (const marker of markers) {
    const distances = [...fullMarkers].map((other) => map.project(other).distanceTo(map.project(marker)));
    if (distances.every((distance) => distance >= MIN_MARKER_DISTANCE)) fullMarkers.add(marker);
  }
  return markers.map((marker) => createMarker(marker, !fullMarkers.has(marker)));
}

function isOverlapping(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Hides each label that would cover a marker or another label. The selected marker keeps its label. */
export function hideOverlappingLabels(): void {
  const occupiedBoxes = [...document.querySelectorAll('.marker, .marker-selected .marker-label')].map((element) =>
    element.getBoundingClientRect(),
  );
  const labels = [...document.querySelectorAll<HTMLElement>('.marker:not(.marker-selected) .marker-label')].map(
    (element) => ({ element, box: element.getBoundingClientRect() }),
  );
  for (const { element, box } of labels) {
    const isHidden = occupiedBoxes.some((occupiedBox) => isOverlapping(box, occupiedBox));
    // Unlike `visibility`, `opacity` keeps the label as the marker's accessible name.
    element.style.opacity = isHidden ? '0' : '1';
    if (!isHidden) occupiedBoxes.push(box);
  }
}
