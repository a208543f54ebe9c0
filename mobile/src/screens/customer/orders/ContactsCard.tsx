import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, ListRow, Row } from '../../../components';
import { CallButton } from '../../../components/chat/CallButton';
import { ChatButton } from '../../../components/chat/ChatButton';
import { hasChat } from '../../../components/orders/displayStatus';
import { useIsNarrowWindow } from '../../../components/primitives/useIsNarrowWindow';
import type { OrderCourier, OrderSummary } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import { NO_BREAK_SPACE } from '../../../utils/insertNoBreakSpaces';
import { joinDetails } from '../../../utils/joinDetails';

function CourierRow({ order, courier }: { order: OrderSummary; courier: OrderCourier }) {
  const { t } = useTranslation();
  const { id, name, phone, photoUrl, vehiclePlate } = courier;
  const hasLeftWithBag = order.leg === 'pickup' && Boolean(order.payment.paidAt);
  const isAtDoor = order.arrivedAt !== null && !hasLeftWithBag;
  const isRoleVisible = !useIsNarrowWindow() || !vehiclePlate;
  return (
    <Row>
      <Column flex={1}>
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          title={isAtDoor ? t('orders.detail.courierAtDoor', { name: getFirstName(name) }) : name}
          titleLines={2}
          subtitle={joinDetails(
            isRoleVisible && t('common.roles.courier'),
            vehiclePlate?.replaceAll(' ', NO_BREAK_SPACE),
          )}
        />
      </Column>
      {phone ? <CallButton name={name} phone={phone} /> : null}
      <ChatButton orderId={order.id} recipientId={id} recipientName={name} />
    </Row>
  );
}

function PartnerRow({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, photoUrl, addressText, ownerUserId } = order.partner;
  return (
    <Row>
      <Column flex={1}>
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} isShop />}
          title={name}
          titleLines={2}
          subtitle={addressText}
          subtitleLines={2}
          accessibilityLabel={t('orders.detail.viewShop', { shop: name })}
          onPress={() => navigation.navigate('PartnerProfile', { partnerId: id })}
          hasChevron={!hasChat(order)}
        />
      </Column>
      {hasChat(order) && <ChatButton orderId={order.id} recipientId={ownerUserId} recipientName={name} />}
    </Row>
  );
}

export function ContactsCard({ order }: { order: OrderSummary }) {
  return (
    <Card isDivided>
      {order.leg && order.courier && <CourierRow order={order} courier={order.courier} />}
      <PartnerRow order={order} />
    </Card>
  );
}
