import { type GridLayer, layerGroup, Map as LeafletMap } from 'leaflet';
import type { Header, PMTiles } from 'pmtiles';

import type { MapScene } from '../src/components/map/messages';
import { createBaseLayer } from './baseLayer';
import { sendMessage } from './bridge';
import { createFittedViewport } from './fittedViewport';
import { createMarkers, hideOverlappingLabels } from './markers';
import { isMotionReduced } from './motion';
import { palettes } from './palette';
import { createPinViewport } from './pinViewport';
import { createRouteLines } from './route';

function createMap(header: Header): LeafletMap {
  const isAnimated = !isMotionReduced();
  return new LeafletMap('map', {
    center: [header.centerLat, header.centerLon],
    zoom: 12,
    // protomaps-leaflet draws zoom z from the tiles of zoom z - 1.
    minZoom: header.minZoom + 1,
    maxZoom: 18,
    zoomControl: false,
    // MapView shows the attribution, in the user's language.
    attributionControl: false,
    fadeAnimation: false,
    zoomAnimation: isAnimated,
    inertia: isAnimated,
  });
}

function setColorProperties(colors: Record<string, string>): void {
  for (const [name, color] of Object.entries(colors)) document.body.style.setProperty(`--${name}`, color);
}

/** Creates the map and returns the function that draws a scene on it. */
export function createRenderer(archive: PMTiles, header: Header): (scene: MapScene) => void {
  const map = createMap(header);
  const overlays = layerGroup().addTo(map);
  let baseLayer: GridLayer | undefined;
  let colorScheme: MapScene['colorScheme'] | undefined;
  let updateViewport: ((scene: MapScene) => void) | undefined;
  let currentScene: MapScene;

  function drawOverlays(): void {
    const { route, markers } = currentScene;
    overlays.clearLayers();
    for (const layer of [...createRouteLines(route), ...createMarkers(map, markers)]) overlays.addLayer(layer);
    hideOverlappingLabels();
  }

  map.on('zoomend', drawOverlays);

  return (scene) => {
    currentScene = scene;
    const palette = palettes[scene.colorScheme];
    setColorProperties({ ...scene.colors, land: palette.land });

    updateViewport ??= scene.pin ? createPinViewport(map, scene.pin) : createFittedViewport(map);
    updateViewport(scene);

    if (scene.colorScheme !== colorScheme) {
      colorScheme = scene.colorScheme;
      baseLayer?.remove();
      baseLayer = createBaseLayer(archive, header.maxZoom, palette)
        .once('load', () => sendMessage({ type: 'rendered' }))
        .addTo(map);
    }

    drawOverlays();
  };
}
