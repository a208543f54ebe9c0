import type { OrderSummary } from '../../../services/api/generated';

/** The customer's estimate in both units; a service reads the one that it is priced by. */
export type Load = { estimatedKg: number; estimatedItemCount: number };

export const MIN_QUANTITY = 1;
export const BASKET_WEIGHT_KG = 4;

/** Prefers the measured quantity of `sourceOrder` to its estimate. The weight is rounded to whole kilograms. */
export function getInitialLoad(sourceOrder: OrderSummary | undefined): Load {
  const weightKg = sourceOrder?.weightKg ?? sourceOrder?.estimatedKg ?? BASKET_WEIGHT_KG;
  return {
    estimatedKg: Math.max(MIN_QUANTITY, Math.round(weightKg)),
    estimatedItemCount: sourceOrder?.itemCount ?? sourceOrder?.estimatedItemCount ?? MIN_QUANTITY,
  };
}
