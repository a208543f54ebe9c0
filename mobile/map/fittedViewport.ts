import { type FitBoundsOptions, latLngBounds, type Map as LeafletMap } from 'leaflet';

import type { MapInsets, MapScene } from '../src/components/map/messages';
import { getPanOptions } from './motion';

const MAX_FIT_ZOOM = 16;

/** Leaves room for a marker and its label inside `insets`, above the attribution. */
function getPadding(insets: MapInsets, hasLabels: boolean): FitBoundsOptions {
  return { paddingTopLeft: [56, insets.top + 24], paddingBottomRight: [56, insets.bottom + (hasLabels ? 64 : 32)] };
}

/** Keeps a scene's markers and route in view. Returns the function that applies a scene. */
export function createFittedViewport(map: LeafletMap): (scene: MapScene) => void {
  let bounds = map.getBounds();
  let padding: FitBoundsOptions = {};
  let fittedInsets: MapInsets = { top: 0, bottom: 0 };
  let selectedId: string | undefined;

  const fitContent = () => map.fitBounds(bounds, { ...padding, maxZoom: MAX_FIT_ZOOM, animate: false });
  map.on('resize', fitContent);

  return ({ markers, route, insets }) => {
    if (markers.length + route.length === 0) return;
    const sceneBounds = latLngBounds([...markers, ...route]);
    const hasLabels = markers.some(({ label }) => label !== undefined);
    padding = getPadding(insets, hasLabels);
    // Half zoom levels spread the shops further apart in a small window, at the cost of smaller street names.
    map.options.zoomSnap = hasLabels ? 0.5 : 1;
    const selectedMarker = markers.find((marker) => marker.isSelected);
    // A selected marker's card changes the bottom inset, which must not undo the user's own zoom.
    const hasNewInsets = insets.top !== fittedInsets.top || (!selectedMarker && insets.bottom !== fittedInsets.bottom);
    if (!sceneBounds.equals(bounds) || hasNewInsets) {
      bounds = sceneBounds;
      fittedInsets = insets;
      fitContent();
    }
    if (selectedMarker && selectedMarker.id !== selectedId) {
      map.panInside(selectedMarker, { ...padding, ...getPanOptions() });
    }
    selectedId = selectedMarker?.id;
  };
}
