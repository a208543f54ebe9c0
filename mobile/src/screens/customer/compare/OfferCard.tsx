import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Divider, Row, Text } from '../../../components';
import { useServiceText } from '../../../components/partners/useServiceText';
import { useFontScale } from '../../../components/primitives/FontScaleLimit';
import { opacities } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { OfferResponse } from '../../../services/api/generated';
import { PartnerThumbnail } from '../partners/PartnerThumbnail';
import { RatingLine } from '../partners/RatingLine';

/** The total wraps below the name when that would be narrower than this at a font scale of 1. */
const MIN_NAME_WIDTH = 80;

type OfferCardProps = {
  offer: OfferResponse;
  /** Dims an offer that was priced for a previous load. */
  isStale: boolean;
  onPress: () => void;
};

function OfferTime({ label, timestamp }: { label: string; timestamp: string }) {
  const { formatDayTime } = useFormat();
  return (
    <Column flex={1}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="captionStrong">{formatDayTime(timestamp)}</Text>
    </Column>
  );
}

export function OfferCard({ offer, isStale, onPress }: OfferCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatRupiah } = useFormat();
  const { formatUnitPrice } = useServiceText();
  const fontScale = useFontScale();
  const { partner } = offer;
  return (
    <Card padding="md" gap="sm" onPress={onPress} style={isStale && styles.stale}>
      <Row gap="md">
        <PartnerThumbnail photoUrl={partner.photoUrl} size={52} />
        <Column flex={1}>
          <Row gap="xs" align="flex-end" justify="flex-end" isWrapping>
            <Text variant="strong" numberOfLines={2} style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale }}>
              {partner.name}
            </Text>
            <Text variant="heading">{formatRupiah(offer.total)}</Text>
          </Row>
          <Row justify="space-between">
            <RatingLine partner={partner} details={[formatDistance(offer.distanceKm)]} />
            <Text variant="caption" color="textMuted">
              {t('booking.compare.allIn')}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {t('booking.compare.calculation', {
            unitPrice: formatUnitPrice(offer),
            deliveryFee: formatRupiah(offer.deliveryFee),
          })}
        </Text>
        {offer.isExpress && <Badge tone="warning" icon="flash" label={t('booking.compare.express')} />}
      </Row>
      <Divider />
      <Row align="flex-start">
        <OfferTime label={t('booking.compare.pickup')} timestamp={offer.earliestSlotStart} />
        <OfferTime label={t('booking.compare.ready')} timestamp={offer.earliestReadyAt} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ stale: { opacity: opacities.disabled } });
