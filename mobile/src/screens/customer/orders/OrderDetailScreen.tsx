import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../../components';
import { type QueryState } from '../../../components/data/QueryFallback';
import { ScreenFallback } from '../../../components/data/ScreenFallback';
import { getAddressPoint } from '../../../components/orders/getAddressPoint';
import { RefreshFailureNotice } from '../../../components/orders/RefreshFailureNotice';
import type { ScreenProps } from '../../../navigation/types';
import { useOrder, type Order } from '../../../queries/orders';
import { CancelOrderSheet } from './CancelOrderSheet';
import { IllustratedLayout } from './IllustratedLayout';
import { MapLayout } from './MapLayout';
import { OrderDetailSkeleton } from './OrderDetailSkeleton';
import { OrderFooter } from './OrderFooter';
import { OrderSections } from './OrderSections';
import { OverflowActions } from './OverflowActions';
import { useCustomerActions } from './useCustomerActions';
import { useOrderPhase } from './useOrderPhase';

function OrderDetail({ order, query }: { order: Order; query: QueryState }) {
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  const actions = useCustomerActions(order, () => setIsCancelSheetVisible(true));
  const { title, message } = useOrderPhase(order);
  useAnnouncement(`${title}. ${message}`);

  const homePoint = order.leg && getAddressPoint(order.address);
  const layoutProps = {
    order,
    onRefresh: query.refetch,
    footer: <OrderFooter order={order} actions={actions} />,
    children: (
      <>
        <RefreshFailureNotice query={query} />
        <OrderSections order={order} />
        <OverflowActions order={order} actions={actions} />
      </>
    ),
  };

  return (
    <>
      {homePoint ? <MapLayout {...layoutProps} homePoint={homePoint} /> : <IllustratedLayout {...layoutProps} />}
      <CancelOrderSheet order={order} isVisible={isCancelSheetVisible} onClose={() => setIsCancelSheetVisible(false)} />
    </>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  // A notification can change `orderId` on the mounted route; the key discards the previous order's sheet state.
  if (query.data) return <OrderDetail key={query.data.id} order={query.data} query={query} />;
  return <ScreenFallback title={t('orders.detail.title')} query={query} skeleton={<OrderDetailSkeleton />} />;
}
