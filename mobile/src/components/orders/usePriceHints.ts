import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useConfig } from '../../queries/config';
import type { PricePreviewResponse, PricingConfig } from '../../services/api/generated';

/** The fields that a quote, a price preview and an order share. */
export type Price = Omit<PricePreviewResponse, 'requiresApproval'>;

export type Weights = { estimatedKg?: number | null; measuredKg?: number | null };

type PriceHints = { subtotal?: string; delivery?: string; insurance?: string };

/** Describes how the server calculated each amount of `price`. Empty until the config has loaded. */
export function usePriceHints(price: Price, { estimatedKg, measuredKg }: Weights): PriceHints {
  const { t } = useTranslation();
  const { formatRupiah, formatDistance, formatQuantity, formatWeight } = useFormat();
  const pricing = useConfig()?.pricing;
  const service = { kind: price.serviceKind, unit: price.unit };

  function describeMinimum({ minBillableKg }: PricingConfig): string | undefined {
    if (price.unit !== 'kg' || price.billableQuantity > minBillableKg) return undefined;
    const minimum = formatQuantity(minBillableKg, service);
    const weightKg = measuredKg ?? estimatedKg;
    if (!weightKg || weightKg >= minBillableKg) return t('orders.price.minimum', { minimum });
    const weight = measuredKg ? formatWeight(measuredKg) : formatQuantity(weightKg, service);
    return t('orders.price.minimumForWeight', { minimum, weight });
  }

  function describeDelivery({ includedDistanceKm, baseDeliveryFee, deliveryFeePerKm }: PricingConfig): string {
    const extraDistanceKm = price.distanceKm - includedDistanceKm;
    if (extraDistanceKm <= 0) return t('orders.price.flatDelivery', { distance: formatDistance(includedDistanceKm) });
    return `${formatRupiah(baseDeliveryFee)} + ${formatDistance(extraDistanceKm)} × ${formatRupiah(deliveryFeePerKm)}`;
  }

  function describeInsurance({ insurancePercent, minInsuranceFee }: PricingConfig): string | undefined {
    if (!price.insured) return undefined;
    const calculation = t('orders.price.insuranceCalculation', {
      percent: insurancePercent,
      subtotal: formatRupiah(price.subtotal),
      minimum: formatRupiah(minInsuranceFee),
    });
    return `${calculation}\n${t('orders.price.insuranceCover', { amount: formatRupiah(price.payoutLimit) })}`;
  }

  if (!pricing) return {};
  return {
    subtotal: describeMinimum(pricing),
    delivery: describeDelivery(pricing),
    insurance: describeInsurance(pricing),
  };
}
