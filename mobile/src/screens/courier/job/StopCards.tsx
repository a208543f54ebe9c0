import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, ListRow, Row, SectionLabel, Text } from '../../../components';
import { CallButton } from '../../../components/chat/CallButton';
import { ChatButton } from '../../../components/chat/ChatButton';
import { getAddressPoint } from '../../../components/orders/getAddressPoint';
import { InlineIcon } from '../../../components/primitives/InlineIcon';
import { useOpeningStatus } from '../../../queries/partners';
import type { OrderSummary } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import type { Point } from '../../../utils/point';
import { openDirections } from '../shared/directions';
import type { JobPhase } from '../shared/jobPhase';
import { OrderNotes } from '../shared/OrderNotes';
import { ShopHours } from '../shared/ShopHours';

type Stop = {
  orderId: string;
  userId: string;
  name: string;
  photoUrl: string | null;
  addressText: string;
  point: Point | null;
  phone?: string | null;
  landmark?: string | null;
  isShop?: boolean;
};

function getCustomerStop({ id, customer, address }: OrderSummary): Stop {
  return {
    orderId: id,
    userId: customer.id,
    name: customer.name,
    photoUrl: customer.photoUrl,
    addressText: joinDetails(address.text, address.district),
    point: getAddressPoint(address),
    phone: customer.phone,
    landmark: address.note,
  };
}

function getShopStop({ id, partner }: OrderSummary): Stop {
  const { ownerUserId, name, photoUrl, addressText, lat, lng } = partner;
  return {
    isShop: true,
    orderId: id,
    userId: ownerUserId,
    name,
    photoUrl,
    addressText,
    point: { lat, lng },
  };
}

function ContactButtons({ stop: { orderId, userId, name, phone } }: { stop: Stop }) {
  return (
    <Row>
      {phone ? <CallButton name={name} phone={phone} /> : null}
      <ChatButton orderId={orderId} recipientId={userId} recipientName={name} />
    </Row>
  );
}

function CurrentStopCard({ stop, children }: { stop: Stop; children: ReactNode }) {
  const { t } = useTranslation();
  const { name, photoUrl, addressText, landmark, point } = stop;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} isShop={stop.isShop} />}
        title={name}
        titleVariant="strong"
        titleLines={2}
        subtitle={<Text>{addressText}</Text>}
      />
      {landmark ? (
        <Row align="flex-start">
          <InlineIcon name="flag" color="warning" textVariant="body" />
          <Text color="warning">{t('courier.job.landmark', { landmark })}</Text>
        </Row>
      ) : null}
      {children}
      <Row>
        {point && (
          <Button
            variant="primary"
            size="small"
            icon="navigate"
            label={t('courier.job.navigate')}
            accessibilityLabel={t('courier.job.navigateTo', { place: name })}
            onPress={() => openDirections(point)}
            style={{ flex: 1 }}
          />
        )}
        <ContactButtons stop={stop} />
      </Row>
    </Card>
  );
}

function CompactStopCard({ stop }: { stop: Stop }) {
  return (
    <Card>
      <ListRow
        leading={<Avatar name={stop.name} photoUrl={stop.photoUrl} isShop={stop.isShop} />}
        title={stop.name}
        titleLines={2}
        subtitle={stop.addressText}
        subtitleLines={3}
        trailing={<ContactButtons stop={stop} />}
      />
    </Card>
  );
}

function PartnerHours({ partnerId }: { partnerId: string }) {
  const openingStatus = useOpeningStatus(partnerId).data;
  return openingStatus ? <ShopHours {...openingStatus} /> : null;
}

export function StopCards({ order, phase }: { order: OrderSummary; phase: JobPhase }) {
  const { t } = useTranslation();
  const isShopCurrent = phase === 'to_drop_off' || phase === 'to_collection';
  const customer = getCustomerStop(order);
  const shop = getShopStop(order);
  const otherStop = isShopCurrent ? customer : shop;
  const isOtherStopAhead = order.leg === 'pickup' ? !isShopCurrent : isShopCurrent;
  // A courier who has weighed the bag is at the customer's door, and needs no directions to it.
  const isWithCustomer = order.leg === 'pickup' && order.weighedAt !== null && !isShopCurrent;

  return (
    <>
      {isWithCustomer ? (
        <CompactStopCard stop={customer} />
      ) : (
        <CurrentStopCard stop={isShopCurrent ? shop : customer}>
          {isShopCurrent && <PartnerHours partnerId={order.partner.id} />}
        </CurrentStopCard>
      )}
      <OrderNotes order={order} />
      <SectionLabel title={t(isOtherStopAhead ? 'courier.job.nextStop' : 'courier.job.previousStop')} />
      <CompactStopCard stop={otherStop} />
    </>
  );
}
