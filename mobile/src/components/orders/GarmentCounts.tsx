import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../../services/api/generated';
import { KeyValueRow } from '../display/KeyValueRow';
import { Notice } from '../feedback/Notice';

type GarmentCountsProps = { order: OrderSummary; mismatchMessage: string };

export function GarmentCounts({ order: { garmentCount, partnerGarmentCount }, mismatchMessage }: GarmentCountsProps) {
  const { t } = useTranslation();
  const formatCount = (count: number | null) =>
    count === null ? t('orders.garments.notCounted') : t('common.pieces', { count });
  const hasMismatch = garmentCount !== null && partnerGarmentCount !== null && garmentCount !== partnerGarmentCount;

  return (
    <>
      <KeyValueRow label={t('orders.garments.atPickup')} value={formatCount(garmentCount)} />
      <KeyValueRow label={t('orders.garments.atShop')} value={formatCount(partnerGarmentCount)} />
      {hasMismatch && <Notice tone="warning" message={mismatchMessage} />}
    </>
  );
}
