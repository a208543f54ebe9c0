import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonCard,
  SkeletonList,
  StackHeader,
  useAnnouncement,
} from '../../../components';
import { QueryFallback, type QueryState } from '../../../components/data/QueryFallback';
import { getAddressPoint } from '../../../components/orders/getAddressPoint';
import { RefreshFailureNotice } from '../../../components/orders/RefreshFailureNotice';
import { radii } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/types';
import { useOrder, type Order } from '../../../queries/orders';
import { CancelOrderSheet } from './CancelOrderSheet';
import { IllustratedLayout } from './IllustratedLayout';
import { MapLayout } from './MapLayout';
import { OrderFooter } from './OrderFooter';
import { OrderSections } from './OrderSections';
import { OverflowActions } from './OverflowActions';
import { useCustomerActions } from './useCustomerActions';
import { useOrderPhase } from './useOrderPhase';

function DetailSkeleton() {
  return (
    <>
      <Skeleton height={140} radius={radii.card} />
      <SkeletonCard lineCount={0} />
      <SkeletonList variant="rows" />
      <SkeletonCard lineCount={2} />
    </>
  );
}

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
  return (
    <Screen header={<StackHeader title={t('orders.detail.title')} />}>
      <ScrollBody>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
