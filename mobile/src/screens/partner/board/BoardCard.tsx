import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, ListRow, Row, ServiceTile } from '../../../components';
import { UnreadMessagesBadge } from '../../../components/chat/UnreadMessagesBadge';
import { useOrderText } from '../../../components/orders/useOrderText';
import { spacing } from '../../../constants/theme';
import type { OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import { joinDetails } from '../../../utils/joinDetails';
import { CustomerNote } from '../orders/CustomerNote';
import { DueBadge } from '../orders/DueBadge';
import { ReturnCourierBadge } from './ReturnCourierBadge';

type BoardCardProps = { order: OrderSummary; hasHandle: boolean; children?: ReactNode };

export function BoardCard({ order, hasHandle, children }: BoardCardProps) {
  const { t } = useTranslation();
  const { formatService, formatLoad } = useOrderText();
  const navigation = useNavigation();
  return (
    <Card padding="md" gap="sm" accessibilityLabel={order.code}>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <ListRow
            leading={<ServiceTile kind={order.serviceKind} />}
            title={joinDetails(order.code, getFirstName(order.customer.name))}
            titleVariant="strong"
            subtitle={joinDetails(formatService(order), formatLoad(order), order.insured && t('partner.order.insured'))}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            hasChevron={false}
          />
        </Column>
        {hasHandle && (
          <Column style={styles.handle}>
            <Icon name="reorder-three-outline" size={24} color="textMuted" />
          </Column>
        )}
      </Row>
      {order.notes && <CustomerNote text={order.notes} numberOfLines={2} />}
      <UnreadMessagesBadge orderId={order.id} />
      <Row isWrapping>
        <Row style={styles.status}>
          {order.status === 'ready' ? (
            <ReturnCourierBadge courier={order.courier} />
          ) : (
            order.readyBy && <DueBadge readyBy={order.readyBy} />
          )}
        </Row>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A fixed offset keeps the icon inside `HANDLE_AREA` of `useCardGesture` when the text wraps.
  handle: { paddingTop: spacing.md },
  // Takes the free width of a shared line, so that the button stretches only on a line of its own.
  status: { flexGrow: 1000, maxWidth: '100%' },
});
