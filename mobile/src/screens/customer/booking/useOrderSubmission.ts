import { useState } from 'react';
import { Keyboard } from 'react-native';

import { triggerHaptic } from '../../../components';
import { useCreateOrder } from '../../../queries/booking';
import { getApiError, showFormErrors } from '../../../services/api/errors';
import type { OrderDraft } from './useOrderDraft';

type SubmissionCallbacks = { onCreated: (orderId: string) => void; onSlotError: () => void };

/** Returns whether a refetched quote has another unit price than the first quote for the selected service. */
function useHasUnitPriceChanged({ service, quote, quoteQuery }: OrderDraft): boolean {
  const [firstPrice, setFirstPrice] = useState<{ serviceId: string; unitPrice: number }>();
  if (!service || !quote || quoteQuery.isPlaceholderData) return false;
  if (firstPrice?.serviceId === service.id) return firstPrice.unitPrice !== quote.unitPrice;
  setFirstPrice({ serviceId: service.id, unitPrice: quote.unitPrice });
  return false;
}

export function useOrderSubmission(draft: OrderDraft, { onCreated, onSlotError }: SubmissionCallbacks) {
  const { form, quote, quoteRequest } = draft;
  const createOrder = useCreateOrder();
  const hasUnitPriceChanged = useHasUnitPriceChanged(draft);
  const [changedTotal, setChangedTotal] = useState<number | null>(null);

  function showError(error: unknown): void {
    const apiError = getApiError(error);
    triggerHaptic('error');
    setChangedTotal(apiError?.currentTotal ?? null);
    if (apiError?.code !== 'price_changed') showFormErrors(error, form);
    if (apiError?.fields?.slotStart) onSlotError();
  }

  function sendOrder(expectedTotal: number): void {
    if (!quoteRequest) return;
    const { slotStart, notes } = form.getValues();
    createOrder.mutate(
      { ...quoteRequest, slotStart, notes: notes.trim() || null, expectedTotal },
      { onSuccess: ({ id }) => onCreated(id), onError: showError },
    );
  }

  const submitOrder = form.handleSubmit(() => {
    if (!quote) return;
    Keyboard.dismiss();
    if (hasUnitPriceChanged) setChangedTotal(quote.total);
    else sendOrder(quote.total);
  });

  return {
    submitOrder,
    isPending: createOrder.isPending,
    /** A total that the customer must confirm with `sendOrder`, or null. */
    changedTotal,
    sendOrder,
    dismissChangedTotal: () => setChangedTotal(null),
  };
}
