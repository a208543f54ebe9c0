import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useActiveAddress } from '../../../hooks/useActiveAddress';
import { useQuote } from '../../../queries/booking';
import { usePartnerSlots } from '../../../queries/partners';
import { getApiError } from '../../../services/api/errors';
import type { OrderSummary, PartnerResponse, QuoteRequest } from '../../../services/api/generated';
import { getInitialLoad, type Load } from './load';

type OrderFormValues = { serviceId: string; slotStart: string; load: Load; insured: boolean; notes: string };

/** What the previous screen has already determined. */
export type OrderPrefill = { serviceId?: string; sourceOrder?: OrderSummary } & Partial<Load>;

export type OrderDraft = ReturnType<typeof useOrderDraft>;

function getDefaultValues(partner: PartnerResponse, prefill: OrderPrefill): OrderFormValues {
  const { sourceOrder } = prefill;
  const initialLoad = getInitialLoad(sourceOrder);
  return {
    serviceId: prefill.serviceId ?? sourceOrder?.serviceId ?? partner.services[0]?.id ?? '',
    slotStart: '',
    load: {
      estimatedKg: prefill.estimatedKg ?? initialLoad.estimatedKg,
      estimatedItemCount: prefill.estimatedItemCount ?? initialLoad.estimatedItemCount,
    },
    insured: sourceOrder?.insured ?? false,
    notes: sourceOrder?.notes ?? '',
  };
}

/** Holds the values of the order form, with the slots and the quote that the server returns for them. */
export function useOrderDraft(partner: PartnerResponse, prefill: OrderPrefill) {
  const form = useForm({ defaultValues: getDefaultValues(partner, prefill) });
  const [serviceId, slotStart, load, insured] = useWatch({
    control: form.control,
    name: ['serviceId', 'slotStart', 'load', 'insured'],
  });
  const { address } = useActiveAddress();
  const service = partner.services.find(({ id }) => id === serviceId);

  const slotsQuery = usePartnerSlots(partner.id);
  const availableStarts = (slotsQuery.data ?? []).filter((slot) => slot.isAvailable).map((slot) => slot.slotStart);
  const sourceSlotTime = Date.parse(prefill.sourceOrder?.slotStart ?? '');
  const defaultSlotStart = availableStarts.find((start) => Date.parse(start) === sourceSlotTime) ?? availableStarts[0];
  // The default is applied once, so that a slot which expires is reported and never replaced silently.
  useEffect(() => {
    if (!slotStart && defaultSlotStart) form.setValue('slotStart', defaultSlotStart);
  }, [form, slotStart, defaultSlotStart]);

  const estimate =
    service?.unit === 'kg' ? { estimatedKg: load.estimatedKg } : { estimatedItemCount: load.estimatedItemCount };
  const quoteRequest: QuoteRequest | undefined = service &&
    address && { serviceId, addressId: address.id, ...estimate, insured };
  const quoteQuery = useQuote(quoteRequest);
  const { serviceId: serviceError, addressId: addressError } = getApiError(quoteQuery.error)?.fields ?? {};
  // The quote of previous values stays visible only while its replacement is being fetched.
  const isQuoteObsolete = quoteQuery.isError || (quoteQuery.isPlaceholderData && !quoteQuery.isFetching);

  return {
    form,
    service,
    serviceError,
    address,
    addressError,
    slotsQuery,
    hasAvailableSlots: availableStarts.length > 0,
    isSlotAvailable: availableStarts.includes(slotStart),
    quoteRequest,
    quoteQuery,
    quote: isQuoteObsolete ? undefined : quoteQuery.data,
  };
}
