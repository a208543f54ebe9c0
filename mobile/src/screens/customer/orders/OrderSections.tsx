import { useTranslation } from 'react-i18next';

import { Card, KeyValueRow, Notice, SectionLabel, Stars } from '../../../components';
import { CloseNotice } from '../../../components/orders/CloseNotice';
import { OrderPriceCard } from '../../../components/orders/OrderPriceCard';
import { OrderTimeline } from '../../../components/orders/OrderTimeline';
import { WeighingCard } from '../../../components/orders/WeighingCard';
import type { Order } from '../../../queries/orders';
import { ApprovalCard } from './ApprovalCard';
import { BookingCard } from './BookingCard';
import { ContactsCard } from './ContactsCard';
import { DeadlineCard } from './DeadlineCard';

export function OrderSections({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { status, payment, reviewStars } = order;
  const isPriceUnconfirmed = status === 'courier_assigned' && order.weighedAt !== null;
  const isPriceFirst = isPriceUnconfirmed || (status === 'picked_up' && !payment.paidAt);
  const hasPaymentFailed = status === 'picked_up' && payment.state === 'failed';

  return (
    <>
      <CloseNotice order={order} />
      <DeadlineCard order={order} />
      {hasPaymentFailed && <Notice tone="danger" message={t('orders.detail.paymentFailed')} />}
      {reviewStars !== null && (
        <Card>
          <KeyValueRow label={t('orders.detail.yourRating')} value={<Stars rating={reviewStars} size={20} />} />
        </Card>
      )}
      {isPriceFirst && (
        <>
          {isPriceUnconfirmed ? <ApprovalCard order={order} /> : <WeighingCard order={order} />}
          <OrderPriceCard order={order} />
        </>
      )}
      <ContactsCard order={order} />
      {!isPriceFirst && <WeighingCard order={order} />}
      <OrderTimeline order={order} />
      {!isPriceFirst && <OrderPriceCard order={order} />}
      <SectionLabel title={t('orders.detail.booking')} />
      <BookingCard order={order} />
    </>
  );
}
