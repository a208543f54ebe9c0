import { Map as LeafletMap } from 'leaflet';

import type { MapMarker, MapScene } from '../src/components/map/messages';
import { createFittedViewport } from './fittedViewport';
import { createPinViewport } from './pinViewport';

const POINT = { lat: -6.8915, lng: 107.617 };
const NEARBY_POINT = { lat: -6.8915, lng: 107.622 };
const SHOP_MARKER: MapMarker = { id: 'shop', kind: 'shop', ...POINT };
const EMPTY_SCENE: MapScene = {
  colorScheme: 'light',
  colors: {},
  markers: [],
  route: [],
  insets: { top: 0, bottom: 0 },
};

function createMap(): LeafletMap {
  const container = document.createElement('div');
  Object.defineProperties(container, { clientWidth: { value: 390 }, clientHeight: { value: 600 } });
  return new LeafletMap(container, { center: POINT, zoom: 16 });
}

function isPanAnimating(map: LeafletMap): boolean {
  return map.getContainer().querySelector('.leaflet-pan-anim') !== null;
}

describe.each([
  { isMotionReduced: false, isAnimationExpected: true },
  { isMotionReduced: true, isAnimationExpected: false },
])('with %j', ({ isMotionReduced, isAnimationExpected }) => {
  let map: LeafletMap;

  beforeEach(() => {
    window.matchMedia = () => ({ matches: isMotionReduced }) as MediaQueryList;
    window.ReactNativeWebView = { postMessage: jest.fn() };
    map = createMap();
  });

  afterEach(() => void map.remove());

  test("a pan to the scene's pin follows the setting", () => {
    const applyScene = createPinViewport(map, POINT);
    applyScene({ ...EMPTY_SCENE, pin: NEARBY_POINT });
    expect(isPanAnimating(map)).toBe(isAnimationExpected);
  });

  test('a pan to a tapped point follows the setting', () => {
    createPinViewport(map, POINT);
    map.fire('click', { latlng: NEARBY_POINT });
    expect(isPanAnimating(map)).toBe(isAnimationExpected);
  });

  test('a pan to a selected marker follows the setting', () => {
    const applyScene = createFittedViewport(map);
    applyScene({ ...EMPTY_SCENE, markers: [SHOP_MARKER] });
    map.panTo(NEARBY_POINT, { animate: false });

    applyScene({ ...EMPTY_SCENE, markers: [{ ...SHOP_MARKER, isSelected: true }] });

    expect(isPanAnimating(map)).toBe(isAnimationExpected);
  });
});
