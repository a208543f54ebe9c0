import { useEffect, useMemo } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useFormScroll } from '../../../components/layout/useFormScroll';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePricePreview, useWeighOrder } from '../../../queries/jobs';
import { getApiError, showFormErrors } from '../../../services/api/errors';
import type { MeasurementRequest, OrderSummary, ServiceUnit } from '../../../services/api/generated';
import { getJobDraft, saveJobDraft, type WeighingValues } from '../../../store/jobDrafts';
import { parseWeight } from '../../../utils/parseWeight';
import type { JobFormProps } from '../shared/JobFormScreen';

export type PricePreview = ReturnType<typeof useMeasurementPreview>;

function getDefaultValues(order: OrderSummary): WeighingValues {
  return {
    weight: '',
    itemCount: order.itemCount ?? order.estimatedItemCount ?? 1,
    garmentCount: String(order.garmentCount ?? ''),
    // The photo still applies to a mistyped weight, but a reweigh that the customer requested needs a new one.
    scalePhotoUrl: order.priceApproval === 'reweigh_requested' ? '' : (order.scalePhotoUrl ?? ''),
  };
}

/** Returns null while the quantity that `unit` is priced by is missing or malformed. */
function parseMeasurement(unit: ServiceUnit, weight: string, itemCount: number): MeasurementRequest | null {
  const weightKg = parseWeight(weight);
  if (unit === 'item') return { itemCount, weightKg };
  return weightKg === null ? null : { weightKg };
}

function useMeasurementPreview({ id, unit }: OrderSummary, weight: string, itemCount: number) {
  const measurement = useMemo(() => parseMeasurement(unit, weight, itemCount), [unit, weight, itemCount]);
  const debouncedMeasurement = useDebouncedValue(measurement);
  const query = usePricePreview(id, debouncedMeasurement);
  return {
    query,
    measurement: measurement && debouncedMeasurement,
    isOutdated: measurement !== debouncedMeasurement || query.isPlaceholderData,
    fieldErrors: getApiError(query.error)?.fields ?? {},
  };
}

export function useWeighingForm({ order, onSuccess }: JobFormProps) {
  const form = useForm({ mode: 'onChange', defaultValues: getJobDraft(order.id).weighing ?? getDefaultValues(order) });
  const { control, subscribe, handleSubmit } = form;
  const [weight, itemCount] = useWatch({ control, name: ['weight', 'itemCount'] });
  const preview = useMeasurementPreview(order, weight, itemCount);
  const { mutate, isPending } = useWeighOrder(order.id);
  const { scrollRef, saveAnchorOffset, scrollToAnchor } = useFormScroll();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveJobDraft(order.id, { weighing: { ...values } }),
      }),
    [subscribe, order.id],
  );

  /** The photo field cannot take focus, so the keyboard or the footer can cover its error. */
  function revealPhotoError(errors: FieldErrors<WeighingValues>): void {
    if (errors.weight) return;
    Keyboard.dismiss();
    scrollToAnchor();
  }

  function sendValues(values: WeighingValues): void {
    mutate(
      {
        ...parseMeasurement(order.unit, values.weight, values.itemCount),
        garmentCount: Number(values.garmentCount) || null,
        scalePhotoUrl: values.scalePhotoUrl,
      },
      { onSuccess, onError: (error) => showFormErrors(error, form, { weightKg: 'weight' }) },
    );
  }

  return {
    control,
    preview,
    isPending,
    scrollRef,
    saveFieldsOffset: saveAnchorOffset,
    submitForm: () => handleSubmit(sendValues, revealPhotoError)(),
  };
}
