import type { PanOptions } from 'leaflet';

export function isMotionReduced(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

/** Never returns `animate: true`, which would also animate a pan beyond the viewport. */
export function getPanOptions(): PanOptions {
  return isMotionReduced() ? { animate: false } : {};
}
