import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Footer,
  FooterSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  SectionLabel,
  StackHeader,
} from '../../../components';
import { ReportProblemLink } from '../../../components/complaints/ReportProblemLink';
import { CloseNotice } from '../../../components/orders/CloseNotice';
import { OrderPriceCard } from '../../../components/orders/OrderPriceCard';
import { OrderTimeline } from '../../../components/orders/OrderTimeline';
import { useOrderText } from '../../../components/orders/useOrderText';
import type { ScreenProps } from '../../../navigation/types';
import { useOrder, type Order } from '../../../queries/orders';
import { AnswerButtons } from './AnswerButtons';
import { GarmentCountCard } from './GarmentCountCard';
import { OrderContacts } from './OrderContacts';
import { ShopOrderSkeleton } from './orderSkeletons';
import { RefusalSheet, type RefusalAction } from './RefusalSheet';
import { useNextStep } from './useNextStep';
import { WorkSummaryCard } from './WorkSummaryCard';

function OrderContent({ order, onRefresh }: { order: Order; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const nextStep = useNextStep(order);
  const [refusalAction, setRefusalAction] = useState<RefusalAction | null>(null);

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <CloseNotice order={order} />
        <WorkSummaryCard order={order} />
        <GarmentCountCard order={order} />
        <SectionLabel title={t('partner.order.people')} />
        <OrderContacts order={order} />
        <SectionLabel title={t('partner.order.timeline')} />
        <OrderTimeline order={order} />
        {!order.closeReason && (
          <>
            <SectionLabel title={t('partner.order.price')} />
            <OrderPriceCard order={order} />
          </>
        )}
        <ReportProblemLink order={order} />
        {order.allowedActions.includes('cancel') && (
          <Button
            variant="danger"
            label={t('partner.cancel.open')}
            onPress={() => setRefusalAction('cancel')}
            requiresConnection
          />
        )}
      </ScrollBody>
      {order.allowedActions.includes('accept') && (
        <Footer>
          <AnswerButtons order={order} onDecline={() => setRefusalAction('decline')} />
        </Footer>
      )}
      {nextStep.label && (
        <Footer>
          <Button
            label={nextStep.label}
            trailingIcon="arrow-forward"
            onPress={nextStep.advanceOrder}
            isPending={nextStep.isPending}
            requiresConnection
          />
        </Footer>
      )}
      {refusalAction && <RefusalSheet action={refusalAction} order={order} onClose={() => setRefusalAction(null)} />}
    </>
  );
}

export function ShopOrderScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { formatStatus } = useOrderText();
  const query = useOrder(route.params.orderId);
  return (
    <Screen
      header={
        <StackHeader
          title={query.data?.code ?? t('partner.order.title')}
          subtitle={query.data && formatStatus(query.data)}
        />
      }
    >
      <QueryView query={query} skeleton={<ShopOrderSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {/* A notification can change `orderId` on the mounted route; the key discards the previous order's sheet state. */}
        {(order) => <OrderContent key={order.id} order={order} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
