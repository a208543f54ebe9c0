import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useCurrentUser } from '../../queries/session';
import type { OrderSummary } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { getDisplayStatus, isIronOnly, type StatusFields } from './displayStatus';

type Measurement = Pick<OrderSummary, 'weightKg' | 'itemCount' | 'garmentCount'>;
type SubtotalFields = Pick<OrderSummary, 'billableQuantity' | 'serviceKind' | 'unit' | 'unitPrice'>;

export function useOrderText() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { formatQuantity, formatRupiah, formatWeight } = useFormat();

  function formatService({ serviceKind, isExpress }: Pick<OrderSummary, 'serviceKind' | 'isExpress'>): string {
    const service = t(`common.services.${serviceKind}`);
    return isExpress ? t('orders.expressService', { service }) : service;
  }

  function formatEstimate({ estimatedKg, estimatedItemCount, serviceKind, unit }: OrderSummary): string {
    return formatQuantity(estimatedKg ?? estimatedItemCount ?? 0, { kind: serviceKind, unit });
  }

  /** `4.2 kg` or `2 pairs`; `about 4 kg` before weighing. */
  function formatOrderQuantity(order: OrderSummary, { weightKg, itemCount }: Measurement = order): string {
    const { serviceKind: kind, unit } = order;
    if (unit === 'item') return itemCount ? formatQuantity(itemCount, { kind, unit }) : formatEstimate(order);
    return weightKg ? formatWeight(weightKg) : t('orders.aboutQuantity', { quantity: formatEstimate(order) });
  }

  /** `4.2 kg · 18 pieces`; `About 4 kg` before weighing. */
  function formatLoad(order: OrderSummary, measurement: Measurement = order): string {
    const count = measurement.garmentCount;
    const text = joinDetails(formatOrderQuantity(order, measurement), count !== null && t('common.pieces', { count }));
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** `5.0 kg × Rp6,000` when `measuredKg` is billed; `3 kg × Rp6,000` for an estimate or the minimum. */
  function formatSubtotalCalculation(price: SubtotalFields, measuredKg?: number | null): string {
    const { billableQuantity, serviceKind: kind, unit, unitPrice } = price;
    const quantity =
      billableQuantity === measuredKg ? formatWeight(measuredKg) : formatQuantity(billableQuantity, { kind, unit });
    return `${quantity} × ${formatRupiah(unitPrice)}`;
  }

  function formatStatus(order: StatusFields): string {
    if (order.status === 'at_partner' && role === 'partner') return t('partner.board.columns.at_partner');
    if (order.status === 'washing' && isIronOnly(order)) return t('orders.statuses.ironing');
    return t(`orders.statuses.${getDisplayStatus(order)}`);
  }

  return { formatService, formatEstimate, formatOrderQuantity, formatLoad, formatSubtotalCalculation, formatStatus };
}
