import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footer, Screen, SectionLabel, StackHeader, useAnnouncement } from '../../../components';
import { ReportProblemLink } from '../../../components/complaints/ReportProblemLink';
import type { QueryState } from '../../../components/data/QueryFallback';
import { ScreenFallback } from '../../../components/data/ScreenFallback';
import { CloseNotice } from '../../../components/orders/CloseNotice';
import { HeroBody } from '../../../components/orders/HeroBody';
import { OrderPriceCard } from '../../../components/orders/OrderPriceCard';
import { OrderTimeline } from '../../../components/orders/OrderTimeline';
import { PhaseHero } from '../../../components/orders/PhaseHero';
import { RefreshFailureNotice } from '../../../components/orders/RefreshFailureNotice';
import type { ScreenProps } from '../../../navigation/types';
import { useOrder, type Order } from '../../../queries/orders';
import { AnswerButtons } from './AnswerButtons';
import { GarmentCountCard } from './GarmentCountCard';
import { OrderContacts } from './OrderContacts';
import { ShopOrderSkeleton } from './orderSkeletons';
import { RefusalSheet, type RefusalAction } from './RefusalSheet';
import { useNextStep } from './useNextStep';
import { useShopOrderPhase } from './useShopOrderPhase';
import { WorkSummaryCard } from './WorkSummaryCard';

function ShopOrder({ order, query }: { order: Order; query: QueryState }) {
  const { t } = useTranslation();
  const nextStep = useNextStep(order);
  const [refusalAction, setRefusalAction] = useState<RefusalAction | null>(null);
  const phaseDescription = useShopOrderPhase(order);
  useAnnouncement(`${phaseDescription.title}. ${phaseDescription.message}`);

  return (
    <Screen header={<StackHeader title={order.code} />}>
      <HeroBody hero={<PhaseHero {...phaseDescription} />} onRefresh={query.refetch}>
        <RefreshFailureNotice query={query} />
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
      </HeroBody>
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
    </Screen>
  );
}

export function ShopOrderScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  // A notification can change `orderId` on the mounted route; the key discards the previous order's sheet state.
  if (query.data) return <ShopOrder key={query.data.id} order={query.data} query={query} />;
  return <ScreenFallback title={t('partner.order.title')} query={query} skeleton={<ShopOrderSkeleton />} />;
}
