import { useLayoutEffect, type ReactNode } from 'react';

import { QueryView } from '../../../components';
import { useOrder } from '../../../queries/orders';
import type { OrderSummary } from '../../../services/api/generated';
import { useActiveAddressStore } from '../../../store/activeAddress';

type SourceOrderViewProps = {
  orderId?: string;
  skeleton: ReactNode;
  footerSkeleton?: ReactNode;
  children: (sourceOrder: OrderSummary | undefined) => ReactNode;
};

function SourceOrderLoader({ orderId, ...viewProps }: SourceOrderViewProps & { orderId: string }) {
  const query = useOrder(orderId);
  const selectAddress = useActiveAddressStore((state) => state.selectAddress);
  const addressId = query.data?.addressId;
  useLayoutEffect(() => {
    if (addressId) selectAddress(addressId);
  }, [addressId, selectAddress]);
  return <QueryView query={query} {...viewProps} />;
}

/** Loads the order that prefills a booking, if `orderId` is given, and makes its address the active one. */
export function SourceOrderView({ orderId, ...viewProps }: SourceOrderViewProps) {
  return orderId ? <SourceOrderLoader orderId={orderId} {...viewProps} /> : viewProps.children(undefined);
}
