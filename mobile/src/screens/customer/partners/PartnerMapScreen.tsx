import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Button,
  Card,
  Column,
  IconRowsSkeleton,
  ListRow,
  QueryView,
  Screen,
  ScrollBody,
  Skeleton,
  StackHeader,
  useBottomInset,
} from '../../../components';
import { MapView } from '../../../components/map/MapView';
import type { MapMarker } from '../../../components/map/messages';
import { FontScaleLimit } from '../../../components/primitives/FontScaleLimit';
import { spacing } from '../../../constants/theme';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import { getPageItems } from '../../../queries/cursorQuery';
import { useNearbyPartners } from '../../../queries/partners';
import type { AddressResponse } from '../../../services/api/generated';
import { ActiveAddressView, NoPartnersState } from './AddressStates';
import { PartnerCard } from './PartnerCard';

/** Extends over the padding of its `ScrollBody`, because the map reaches the screen's edges. */
function MapSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <Column style={styles.skeleton}>
      <Skeleton height={height} radius={0} />
    </Column>
  );
}

function OverlaySkeleton() {
  const bottomInset = useBottomInset();
  return (
    <Column style={[styles.overlay, { bottom: bottomInset + spacing.lg }]}>
      <IconRowsSkeleton count={1} />
    </Column>
  );
}

const SKELETON_PROPS = { skeleton: <MapSkeleton />, footerSkeleton: <OverlaySkeleton /> };

function PartnerMap({ address }: { address: AddressResponse }) {
  const { t } = useTranslation();
  const overlayBottom = useBottomInset() + spacing.lg;
  const query = useNearbyPartners(address);
  const [selectedId, setSelectedId] = useState<string>();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const partners = getPageItems(query.data);
  const selectedPartner = partners.find(({ id }) => id === selectedId);

  if (partners.length === 0) {
    return (
      <QueryView query={query} {...SKELETON_PROPS}>
        {() => (
          <ScrollBody>
            <NoPartnersState />
          </ScrollBody>
        )}
      </QueryView>
    );
  }

  const homeMarker: MapMarker = { id: address.id, kind: 'home', lat: address.lat, lng: address.lng };
  const shopMarkers = partners.map(({ id, lat, lng, name }): MapMarker => ({
    id,
    kind: 'shop',
    lat,
    lng,
    label: name,
    isSelected: id === selectedId,
  }));
  return (
    <Column flex={1}>
      <MapView
        accessibilityLabel={t('booking.map.label')}
        markers={[homeMarker, ...shopMarkers]}
        onMarkerPress={setSelectedId}
        insets={{ top: 0, bottom: overlayBottom + overlayHeight }}
      />
      <Column
        gap="sm"
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, { bottom: overlayBottom }]}
      >
        {query.hasNextPage && (
          <Button
            variant="outline"
            size="small"
            label={t('booking.map.showMore')}
            onPress={query.fetchNextPage}
            isPending={query.isFetchingNextPage}
            style={styles.nextPageButton}
          />
        )}
        <FontScaleLimit>
          {selectedPartner ? (
            <PartnerCard variant="elevated" partner={selectedPartner} />
          ) : (
            <Card variant="elevated" padding="md">
              <ListRow icon="storefront" title={t('booking.map.hintTitle')} subtitle={t('booking.map.hintMessage')} />
            </Card>
          )}
        </FontScaleLimit>
      </Column>
    </Column>
  );
}

export function PartnerMapScreen() {
  const { t } = useTranslation();
  const subtitle = useActiveAddress().address?.text;
  return (
    <Screen header={<StackHeader title={t('booking.home.nearby')} subtitle={subtitle} />}>
      <ActiveAddressView {...SKELETON_PROPS}>{(address) => <PartnerMap address={address} />}</ActiveAddressView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: -spacing.lg, marginHorizontal: -spacing.gutter },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  nextPageButton: { alignSelf: 'center' },
});
