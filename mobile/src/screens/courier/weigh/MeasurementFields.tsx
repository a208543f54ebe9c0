import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, SectionLabel } from '../../../components';
import { useOrderText } from '../../../components/orders/useOrderText';
import type { OrderSummary } from '../../../services/api/generated';
import type { WeighingValues } from '../../../store/jobDrafts';
import { RequiredPhotoField } from '../shared/RequiredPhotoField';
import { GarmentCountField, ItemCountField } from './CountFields';
import { WeightField } from './WeightField';
import { createWeightRules } from './weightRules';

type MeasurementFieldsProps = {
  order: OrderSummary;
  control: Control<WeighingValues>;
  previewErrors: Record<string, string>;
  onUploadingChange: (isUploading: boolean) => void;
};

export function PerKgFields({ order, control, previewErrors, onUploadingChange }: MeasurementFieldsProps) {
  const { t } = useTranslation();
  const { formatEstimate } = useOrderText();
  return (
    <>
      <SectionLabel title={t('courier.weigh.weightSection', { estimate: formatEstimate(order) })} />
      <WeightField control={control} estimatedKg={order.estimatedKg ?? 0} previewError={previewErrors.weightKg} />
      <Card isDivided>
        <RequiredPhotoField
          control={control}
          name="scalePhotoUrl"
          label={t('courier.weigh.scalePhoto')}
          hint={t('courier.weigh.scalePhotoHint')}
          onPendingChange={onUploadingChange}
        />
        <GarmentCountField control={control} />
      </Card>
    </>
  );
}

export function PerItemFields({ order, control, previewErrors, onUploadingChange }: MeasurementFieldsProps) {
  const { t } = useTranslation();
  const { formatEstimate } = useOrderText();
  return (
    <>
      <SectionLabel title={t('courier.weigh.itemSection', { estimate: formatEstimate(order) })} />
      <Card isDivided>
        <ItemCountField control={control} order={order} previewError={previewErrors.itemCount} />
        <RequiredPhotoField
          control={control}
          name="scalePhotoUrl"
          label={t('courier.weigh.itemPhoto')}
          hint={t('courier.weigh.itemPhotoHint')}
          onPendingChange={onUploadingChange}
        />
        <FormTextField
          control={control}
          name="weight"
          rules={createWeightRules(t, { isRequired: false })}
          label={t('courier.weigh.optionalWeight')}
          error={previewErrors.weightKg}
          inputMode="decimal"
          returnKeyType="done"
        />
      </Card>
    </>
  );
}
