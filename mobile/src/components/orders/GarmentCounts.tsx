import { useTranslation } from 'react-i18next';

import type { OrderStatus, OrderSummary } from '../../services/api/generated';
import { KeyValueRow } from '../display/KeyValueRow';
import { Notice } from '../feedback/Notice';

const STATUSES_BEFORE_RETURN: OrderStatus[] = ['courier_assigned', 'picked_up', 'at_partner', 'washing', 'ready'];

type GarmentCountsProps = { order: OrderSummary; mismatchMessage: string };

export function GarmentCounts({ order, mismatchMessage }: GarmentCountsProps) {
  const { t } = useTranslation();
  const { status, garmentCount, partnerGarmentCount } = order;
  const isCountPending = partnerGarmentCount === null && STATUSES_BEFORE_RETURN.includes(status);
  const formatCount = (count: number | null) =>
    count === null ? t('orders.garments.notCounted') : t('common.pieces', { count });
  const hasMismatch = garmentCount !== null && partnerGarmentCount !== null && garmentCount !== partnerGarmentCount;

  return (
    <>
      <KeyValueRow label={t('orders.garments.atPickup')} value={formatCount(garmentCount)} />
      <KeyValueRow
        label={t('orders.garments.atShop')}
        value={isCountPending ? t('orders.garments.notCountedYet') : formatCount(partnerGarmentCount)}
      />
      {hasMismatch && <Notice tone="warning" message={mismatchMessage} />}
    </>
  );
}
