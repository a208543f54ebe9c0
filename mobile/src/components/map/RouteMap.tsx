import { useTranslation } from 'react-i18next';

import { useRoadRoute } from '../../queries/places';
import { MapView } from './MapView';
import type { MapInsets, MapMarker } from './messages';

type RouteEndpoint = Omit<MapMarker, 'id'>;

type RouteMapProps = { origin: RouteEndpoint; destination: RouteEndpoint; insets: MapInsets };

/** Shows both endpoints at once, and the road route between them when the server returns it. */
export function RouteMap({ origin, destination, insets }: RouteMapProps) {
  const { t } = useTranslation();
  const { data: route } = useRoadRoute(origin, destination);
  return (
    <MapView
      accessibilityLabel={t('address.map.route')}
      markers={[
        { ...origin, id: 'origin' },
        { ...destination, id: 'destination' },
      ]}
      route={route?.polyline}
      insets={insets}
      isInteractive={false}
    />
  );
}
