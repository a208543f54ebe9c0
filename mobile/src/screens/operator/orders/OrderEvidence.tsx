import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, Notice, SectionLabel } from '../../../components';
import { OrderPriceCard } from '../../../components/orders/OrderPriceCard';
import { OrderTimeline } from '../../../components/orders/OrderTimeline';
import { WeighingCard } from '../../../components/orders/WeighingCard';
import type { Order } from '../../../queries/orders';

function GarmentCounts({ order: { garmentCount, partnerGarmentCount } }: { order: Order }) {
  const { t } = useTranslation();
  const formatCount = (count: number | null) =>
    count === null ? t('operator.evidence.notCounted') : t('common.pieces', { count });
  const hasMismatch = garmentCount !== null && partnerGarmentCount !== null && garmentCount !== partnerGarmentCount;
  return (
    <Card gap="sm">
      <KeyValueRow label={t('operator.evidence.pickupCount')} value={formatCount(garmentCount)} />
      <KeyValueRow label={t('operator.evidence.shopCount')} value={formatCount(partnerGarmentCount)} />
      {hasMismatch && <Notice tone="warning" message={t('operator.evidence.countMismatch')} />}
    </Card>
  );
}

export function OrderEvidence({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <>
      {order.weighedAt !== null && (
        <>
          <SectionLabel title={t('operator.evidence.weighing')} />
          <WeighingCard order={order} />
          <GarmentCounts order={order} />
        </>
      )}
      <SectionLabel title={t('operator.evidence.payment')} />
      <OrderPriceCard order={order} />
      <SectionLabel title={t('operator.evidence.timeline')} />
      <OrderTimeline order={order} />
    </>
  );
}
