import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, KeyValueRow, Notice } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { GarmentCountSheet } from './GarmentCountSheet';

export function GarmentCountCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const [isCounting, setIsCounting] = useState(false);
  const { garmentCount: pickupCount, partnerGarmentCount: shopCount } = order;
  const canCount = order.allowedActions.includes('count_garments');
  if (!canCount && shopCount === null) return null;

  const formatCount = (count: number | null) =>
    count === null ? t('partner.garments.notCounted') : t('common.pieces', { count });

  return (
    <Card gap="sm">
      <KeyValueRow label={t('partner.garments.atPickup')} value={formatCount(pickupCount)} />
      <KeyValueRow label={t('partner.garments.atShop')} value={formatCount(shopCount)} />
      {pickupCount !== null && shopCount !== null && pickupCount !== shopCount && (
        <Notice tone="warning" message={t('partner.garments.mismatch')} />
      )}
      {canCount && (
        <Button
          variant="outline"
          size="small"
          icon="shirt-outline"
          label={t(shopCount === null ? 'partner.garments.count' : 'partner.garments.recount')}
          onPress={() => setIsCounting(true)}
        />
      )}
      {isCounting && <GarmentCountSheet order={order} onClose={() => setIsCounting(false)} />}
    </Card>
  );
}
