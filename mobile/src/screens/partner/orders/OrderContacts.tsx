import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, Row } from '../../../components';
import { CallButton } from '../../../components/chat/CallButton';
import { ChatButton } from '../../../components/chat/ChatButton';
import { hasChat } from '../../../components/orders/displayStatus';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

export function OrderContacts({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { id, customer, courier, address } = order;
  return (
    <Card isDivided>
      <ListRow
        leading={<Avatar name={customer.name} photoUrl={customer.photoUrl} />}
        title={customer.name}
        titleLines={2}
        subtitle={joinDetails(t('common.roles.customer'), address.district)}
        trailing={hasChat(order) && <ChatButton orderId={id} recipientId={customer.id} recipientName={customer.name} />}
      />
      {courier && (
        <ListRow
          leading={<Avatar name={courier.name} photoUrl={courier.photoUrl} />}
          title={courier.name}
          titleLines={2}
          subtitle={joinDetails(t('common.roles.courier'), courier.vehiclePlate)}
          trailing={
            <Row>
              {courier.phone && <CallButton name={courier.name} phone={courier.phone} />}
              <ChatButton orderId={id} recipientId={courier.id} recipientName={courier.name} />
            </Row>
          }
        />
      )}
    </Card>
  );
}
