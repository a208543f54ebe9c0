import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Skeleton, Text } from '../../../components';
import { UnitPrice } from '../../../components/partners/UnitPrice';
import { useServiceText } from '../../../components/partners/useServiceText';
import { radii } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { PartnerSummary } from '../../../services/api/generated';
import { OpeningBadge } from './OpeningBadge';
import { PartnerThumbnail } from './PartnerThumbnail';
import { RatingLine } from './RatingLine';

const THUMBNAIL_SIZE = 72;

export function PartnerCardSkeleton() {
  return (
    <Card padding="md">
      <Row gap="md">
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.field} />
        <Column flex={1} gap="sm">
          <Skeleton width="55%" height={16} />
          <Skeleton width="70%" height={10} />
          <Skeleton width="45%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}

export function PartnerCard({ partner, variant }: { partner: PartnerSummary; variant?: 'elevated' }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { formatTurnaround } = useServiceText();
  const navigation = useNavigation();
  const { id: partnerId, distanceKm, lowestPrice } = partner;
  return (
    <Card variant={variant} padding="md" onPress={() => navigation.navigate('PartnerProfile', { partnerId })}>
      <Row gap="md">
        <PartnerThumbnail photoUrl={partner.photoUrl} size={THUMBNAIL_SIZE} />
        <Column flex={1}>
          <Row justify="space-between" align="flex-start">
            <Text variant="strong" numberOfLines={2}>
              {partner.name}
            </Text>
            <OpeningBadge partner={partner} />
          </Row>
          <RatingLine partner={partner} details={[formatDistance(distanceKm), formatTurnaround(lowestPrice)]} />
          <Text variant="caption" color="textMuted">
            {t('booking.partner.priceFrom')} <UnitPrice service={lowestPrice} />
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
