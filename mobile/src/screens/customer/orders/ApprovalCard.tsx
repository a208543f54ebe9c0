import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import type { OrderSummary } from '../../../services/api/generated';

export function ApprovalCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatEstimate, formatOrderQuantity } = useOrderText();
  const { scalePhotoUrl, garmentCount } = order;
  return (
    <Card variant="highlighted">
      <Row gap="md">
        {scalePhotoUrl ? (
          <PhotoThumbnail url={scalePhotoUrl} label={t('orders.weighing.photo')} width={92} height={72} />
        ) : null}
        <Row flex={1} gap="xs" justify="space-between" isWrapping>
          <Column style={{ flexShrink: 1 }}>
            <Text variant="caption" color="textMuted">
              {t('orders.weighing.estimate', { quantity: formatEstimate(order) })}
            </Text>
            <Text variant="display">{formatOrderQuantity(order)}</Text>
          </Column>
          {garmentCount !== null && <Badge isOnTint label={t('common.pieces', { count: garmentCount })} />}
        </Row>
      </Row>
    </Card>
  );
}
