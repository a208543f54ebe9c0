import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderSwitchSkeleton, PagedList, Screen } from '../../components';
import { useShop } from '../../queries/shop';
import { useIncomingOrders } from '../../queries/shopOrders';
import type { OrderSummary } from '../../services/api/generated';
import { OpenSwitch } from './OpenSwitch';
import { IncomingCard } from './orders/IncomingCard';
import { IncomingEmptyState } from './orders/IncomingEmptyState';
import { IncomingCardsSkeleton } from './orders/orderSkeletons';
import { RefusalSheet } from './orders/RefusalSheet';
import { PartnerHeader } from './PartnerHeader';

export function IncomingScreen() {
  const { t } = useTranslation();
  const { data: shop, isLoading: isShopLoading } = useShop();
  const [orderToDecline, setOrderToDecline] = useState<OrderSummary | null>(null);
  return (
    <Screen
      offlineMessage={t('partner.incoming.offline')}
      header={
        <PartnerHeader title={t('partner.incoming.title')}>
          {isShopLoading && <HeaderSwitchSkeleton />}
          {shop && <OpenSwitch shop={shop} />}
        </PartnerHeader>
      }
    >
      <PagedList
        query={useIncomingOrders()}
        skeleton={<IncomingCardsSkeleton />}
        empty={<IncomingEmptyState shop={shop} />}
        // The key keeps a recycled row from inheriting another order's pending request.
        renderItem={(order) => <IncomingCard key={order.id} order={order} onDecline={() => setOrderToDecline(order)} />}
      />
      {orderToDecline && (
        <RefusalSheet action="decline" order={orderToDecline} onClose={() => setOrderToDecline(null)} />
      )}
    </Screen>
  );
}
