import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentUser } from '../../queries/session';
import type { OrderSummary } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { UnreadMessagesBadge } from '../chat/UnreadMessagesBadge';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { ServiceTile } from '../illustrations/ServiceIllustration';
import { Column, Row } from '../primitives/Flex';
import { useIsLargeText } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { hasEndedUnpaid } from './displayStatus';
import { OrderStatusBadge } from './OrderStatusBadge';
import { useOrderText } from './useOrderText';

type OrderCardProps = {
  order: OrderSummary;
  title: string;
  onPress: () => void;
  /** Pass `false` where `createdAt` could be read as the pickup date. */
  hasCreationDate?: boolean;
  /** Rendered outside the pressable area, so it may contain buttons. */
  footer?: ReactNode;
  children?: ReactNode;
};

function OrderTotal({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const isLargeText = useIsLargeText();
  // A partner's other screens show its earning, which excludes the delivery and insurance fees.
  const amount = useCurrentUser().role === 'partner' ? order.subtotal : order.total;
  if (hasEndedUnpaid(order)) {
    return (
      <Text variant="caption" color="textMuted">
        {t('orders.price.notCharged')}
      </Text>
    );
  }
  return (
    <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
      <Text variant="bodyStrong">{formatRupiah(amount)}</Text>
      {!order.weighedAt && (
        <Text variant="caption" color="textMuted">
          {t('orders.price.estimate')}
        </Text>
      )}
    </Column>
  );
}

export function OrderCard({ order, title, onPress, hasCreationDate = true, footer, children }: OrderCardProps) {
  const { formatDay } = useFormat();
  const { formatService, formatOrderQuantity } = useOrderText();

  return (
    <Card padding="none" gap="none">
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Row justify="space-between" isWrapping>
          <Text variant="captionStrong" color="textMuted">
            {joinDetails(order.code, hasCreationDate && formatDay(order.createdAt))}
          </Text>
          <OrderStatusBadge order={order} />
        </Row>
        <ListRow
          leading={<ServiceTile kind={order.serviceKind} />}
          title={title}
          titleVariant="strong"
          titleLines={2}
          subtitle={joinDetails(formatService(order), formatOrderQuantity(order))}
          trailing={<OrderTotal order={order} />}
        />
        {children}
        <UnreadMessagesBadge orderId={order.id} />
      </Touchable>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
