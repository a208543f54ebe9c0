import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../queries/session';
import type { OrderEventResponse, OrderSummary } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { isIronOnly } from './displayStatus';
import { useOrderText } from './useOrderText';

/** Returns formatters for the events of `order`, worded for a reader of any role. */
export function useEventText(order: OrderSummary) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { formatLoad, formatService } = useOrderText();

  function formatEventTitle({ kind, status }: OrderEventResponse): string {
    if (kind === 'declined' && order.closeReason === 'partner_timeout') return t('orders.timeline.autoDeclined');
    if (kind === 'washing_started' && isIronOnly(order)) return t('orders.timeline.ironingStarted');
    if (kind === 'courier_arrived' && role !== 'customer') return t('orders.timeline.arrivedAtCustomer');
    if (kind !== 'weighed') return t(`orders.events.${kind}`);
    const isPickedUp = status === 'picked_up';
    if (order.unit === 'item') return t(isPickedUp ? 'orders.timeline.countedAndPickedUp' : 'orders.timeline.counted');
    return t(isPickedUp ? 'orders.timeline.pickedUp' : 'orders.events.weighed');
  }

  function describeAssignment({ courierName: name, status }: OrderEventResponse): string | null {
    const isReturn = status === 'ready' || status === 'out_for_delivery';
    return name && t(isReturn ? 'orders.timeline.returnCourier' : 'orders.timeline.pickupCourier', { name });
  }

  function describeGarmentCount(shopCount: number): string {
    const pickupCount = order.garmentCount;
    if (pickupCount === null) return t('common.pieces', { count: shopCount });
    const counts = { shopCount, pickupCount };
    return t(shopCount === pickupCount ? 'orders.timeline.piecesCounted' : 'orders.timeline.piecesDiffer', counts);
  }

  function describeDelivery({ recipientName, courierName }: OrderEventResponse): string | null {
    // The API withholds the recipient from these roles, so its absence does not imply a delivery by code.
    if (role === 'partner' || role === 'courier') return courierName;
    return recipientName
      ? t('orders.timeline.receivedBy', { name: recipientName })
      : t('orders.timeline.confirmedByCode');
  }

  function formatEventDetail(event: OrderEventResponse): string | null {
    switch (event.kind) {
      case 'requested':
      case 'washing_started':
        return formatService(order);
      case 'accepted':
      case 'delivered_to_partner':
        return order.partner.name;
      case 'courier_assigned':
        return describeAssignment(event);
      case 'courier_arrived':
      case 'collected':
        return event.courierName;
      case 'weighed':
        return joinDetails(formatLoad(order, event), event.courierName);
      case 'garments_counted':
        return describeGarmentCount(event.garmentCount ?? 0);
      case 'delivered':
        return describeDelivery(event);
      default:
        return event.reason;
    }
  }

  return { formatEventTitle, formatEventDetail };
}
