import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FormTextField, showSuccessToast } from '../../../components';
import { useCountGarments } from '../../../queries/shopOrders';
import type { OrderSummary } from '../../../services/api/generated';
import { createIntegerRules } from '../createIntegerRules';

export function GarmentCountSheet({ order, onClose }: { order: OrderSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCountGarments(order.id);
  const form = useForm({ defaultValues: { garmentCount: String(order.partnerGarmentCount ?? '') } });
  const pieces = order.garmentCount && t('common.pieces', { count: order.garmentCount });

  function handleSuccess(): void {
    onClose();
    showSuccessToast(t('partner.garments.saved'));
  }

  const submitForm = form.handleSubmit(({ garmentCount }) =>
    mutate(Number(garmentCount), { onSuccess: handleSuccess }),
  );

  return (
    <ConfirmSheet
      isVisible
      title={t('partner.garments.count')}
      message={t('partner.garments.message')}
      confirmLabel={t('common.save')}
      hasCancelButton={false}
      hasUnsavedInput={form.formState.isDirty}
      onConfirm={submitForm}
      onClose={onClose}
      isPending={isPending}
      error={error}
    >
      <FormTextField
        control={form.control}
        name="garmentCount"
        rules={createIntegerRules(t('partner.garments.invalid'))}
        label={t('partner.garments.label')}
        hint={pieces ? t('partner.garments.pickupHint', { pieces }) : undefined}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        autoFocus
      />
    </ConfirmSheet>
  );
}
