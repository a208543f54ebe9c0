import type { Filter } from 'protomaps-leaflet';

/** Matches features whose `kind` is in `kinds`, from their `min_zoom` if they have one. */
export function matchKinds(kinds: string[]): Filter {
  return (zoom, { props }) => kinds.includes(String(props.kind)) && zoom >= Number(props.min_zoom ?? 0);
}
