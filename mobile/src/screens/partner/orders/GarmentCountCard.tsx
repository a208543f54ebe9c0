import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '../../../components';
import { GarmentCounts } from '../../../components/orders/GarmentCounts';
import type { OrderSummary } from '../../../services/api/generated';
import { GarmentCountSheet } from './GarmentCountSheet';

export function GarmentCountCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const [isCounting, setIsCounting] = useState(false);
  const isCounted = order.partnerGarmentCount !== null;
  const canCount = order.allowedActions.includes('count_garments');
  if (!canCount && !isCounted) return null;

  return (
    <Card gap="sm">
      <GarmentCounts order={order} mismatchMessage={t('partner.garments.mismatch')} />
      {canCount && (
        <Button
          variant="outline"
          size="small"
          icon="shirt-outline"
          label={t(isCounted ? 'partner.garments.recount' : 'partner.garments.count')}
          onPress={() => setIsCounting(true)}
          requiresConnection
        />
      )}
      {isCounting && <GarmentCountSheet order={order} onClose={() => setIsCounting(false)} />}
    </Card>
  );
}
