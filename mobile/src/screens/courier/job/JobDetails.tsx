import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, SectionLabel } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { useFormat } from '../../../hooks/useFormat';
import { useCurrentUser } from '../../../queries/session';
import type { OrderSummary } from '../../../services/api/generated';

export function JobDetails({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatRupiah, formatDistance } = useFormat();
  const { formatService, formatLoad } = useOrderText();
  const isSuspended = useCurrentUser().status === 'suspended';

  return (
    <>
      <SectionLabel title={t('courier.job.details')} />
      <Card gap="sm">
        <KeyValueRow label={formatService(order)} value={formatLoad(order)} />
        <KeyValueRow label={t('courier.job.distance')} value={formatDistance(order.distanceKm)} />
        {order.leg && !isSuspended && <KeyValueRow label={t('courier.job.pay')} value={formatRupiah(order.legPay)} />}
      </Card>
    </>
  );
}
