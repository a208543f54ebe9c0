import { DomUtil, latLng, type Map as LeafletMap } from 'leaflet';

import type { MapScene } from '../src/components/map/messages';
import type { Point } from '../src/utils/point';
import { sendMessage } from './bridge';
import { getPanOptions } from './motion';

const INITIAL_ZOOM = 16;
// Zooming and resizing round the center to whole pixels, which is not a move by the user.
const MOVE_THRESHOLD_PIXELS = 3;
const PIN_SVG = `<svg viewBox="0 0 40 52" aria-hidden="true">
  <path d="M20 50C14 40 3 31 3 19a17 17 0 0 1 34 0c0 12-11 21-17 31z"/><circle cx="20" cy="19" r="6"/>
</svg>`;

/** Fixes a pin at the center of `map` and reports the point under it. Returns the function that applies a scene. */
export function createPinViewport(map: LeafletMap, initialPoint: Point): (scene: MapScene) => void {
  let currentPoint = initialPoint;
  const element = DomUtil.create('div', 'pin', document.body);
  element.innerHTML = PIN_SVG;

  Object.assign(map.options, { touchZoom: 'center', doubleClickZoom: 'center', scrollWheelZoom: 'center' });
  map.setView(initialPoint, INITIAL_ZOOM);
  map.on('click', ({ latlng }) => map.panTo(latlng, getPanOptions()));
  map.on('dragstart', () => element.classList.add('pin-dragging'));
  map.on('moveend', () => {
    element.classList.remove('pin-dragging');
    const center = map.getCenter().wrap();
    if (map.project(center).distanceTo(map.project(currentPoint)) < MOVE_THRESHOLD_PIXELS) return;
    currentPoint = { lat: center.lat, lng: center.lng };
    sendMessage({ type: 'pinMoved', point: currentPoint });
  });

  return ({ pin }) => {
    // The app echoes each reported point, possibly during the next drag.
    if (!pin || latLng(pin).equals(currentPoint)) return;
    currentPoint = pin;
    map.panTo(pin, getPanOptions());
  };
}
