import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text, type IconName } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { PartnerResponse } from '../../../services/api/generated';

function Statistic({ value, label, icon }: { value: string; label: string; icon?: IconName }) {
  return (
    <Column accessible align="center">
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} color="accentStrong" />}
        <Text variant="strong">{value}</Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

export function PartnerStatistics({ partner }: { partner: PartnerResponse }) {
  const { t } = useTranslation();
  const { formatDistance, formatRating, formatRupiah } = useFormat();
  const { ratingAvg, ratingCount, distanceKm, deliveryFee } = partner;
  return (
    <Card padding="md">
      <Row justify="space-around" isWrapping>
        <Statistic
          icon={ratingCount > 0 ? 'star' : 'star-outline'}
          value={ratingCount > 0 ? formatRating(ratingAvg) : t('booking.partner.unrated')}
          label={t('partner.reviews.count', { count: ratingCount })}
        />
        {distanceKm !== null && <Statistic value={formatDistance(distanceKm)} label={t('booking.partner.byRoad')} />}
        {deliveryFee !== null && (
          <Statistic value={formatRupiah(deliveryFee)} label={t('booking.partner.deliveryFee')} />
        )}
      </Row>
    </Card>
  );
}
