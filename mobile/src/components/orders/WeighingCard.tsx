import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { OrderSummary } from '../../services/api/generated';
import { Badge } from '../display/Badge';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { hasEndedUnpaid } from './displayStatus';
import { PaymentBadge } from './PaymentBadge';
import { useOrderText } from './useOrderText';

/** Fits the weight and the piece count on one line. */
const MIN_TITLE_WIDTH = 128;

/** Renders nothing until `order` is weighed. */
export function WeighingCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const { formatLoad } = useOrderText();
  if (!order.scalePhotoUrl) return null;

  return (
    <Card>
      <ListRow
        leading={<PhotoThumbnail url={order.scalePhotoUrl} label={t('orders.weighing.photo')} width={76} height={56} />}
        title={formatLoad(order)}
        minTitleWidth={MIN_TITLE_WIDTH}
        subtitle={t(order.insured ? 'orders.weighing.insured' : 'orders.weighing.notInsured', {
          total: formatRupiah(order.total),
        })}
        trailing={
          hasEndedUnpaid(order) ? (
            <Badge tone="muted" label={t('orders.price.notCharged')} />
          ) : (
            <PaymentBadge state={order.payment.state} />
          )
        }
      />
    </Card>
  );
}
