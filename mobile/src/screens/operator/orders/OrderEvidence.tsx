import { useTranslation } from 'react-i18next';

import { Card, SectionLabel } from '../../../components';
import { GarmentCounts } from '../../../components/orders/GarmentCounts';
import { OrderPriceCard } from '../../../components/orders/OrderPriceCard';
import { OrderTimeline } from '../../../components/orders/OrderTimeline';
import { WeighingCard } from '../../../components/orders/WeighingCard';
import type { Order } from '../../../queries/orders';

export function OrderEvidence({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <>
      {order.weighedAt !== null && (
        <>
          <SectionLabel title={t('operator.evidence.weighing')} />
          <WeighingCard order={order} />
          <Card gap="sm">
            <GarmentCounts order={order} mismatchMessage={t('operator.evidence.countMismatch')} />
          </Card>
        </>
      )}
      <SectionLabel title={t('operator.evidence.payment')} />
      <OrderPriceCard order={order} />
      <SectionLabel title={t('operator.evidence.timeline')} />
      <OrderTimeline order={order} />
    </>
  );
}
