import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, FormMoneyField, FormTextField, Notice, SectionLabel } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { createIntegerRules } from '../createIntegerRules';
import type { useServiceForm } from './useServiceForm';

type ServiceFormState = ReturnType<typeof useServiceForm>['form'];

export function SpeedFields({ form: { control, setFocus } }: { form: ServiceFormState }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'isExpress' });
  const options = [
    { value: false, label: t('partner.services.regular') },
    { value: true, label: t('partner.services.express') },
  ];
  return (
    <>
      <SectionLabel title={t('partner.services.speed')} />
      <Card>
        <ChipGroup
          label={t('partner.services.speed')}
          options={options}
          value={field.value}
          onChange={field.onChange}
          isWrapping
        />
        {fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
        <FormTextField
          control={control}
          name="turnaroundHours"
          rules={createIntegerRules(t('partner.services.turnaroundInvalid'))}
          label={t('partner.services.turnaround')}
          placeholder={t('partner.services.turnaroundPlaceholder')}
          hint={t('partner.services.turnaroundHint')}
          icon="time-outline"
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('unitPrice')}
        />
      </Card>
    </>
  );
}

export function PriceFields({ form: { control }, onSubmit }: { form: ServiceFormState; onSubmit: () => void }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const kind = useWatch({ control, name: 'kind' });
  const { field } = useController({ control, name: 'unit' });
  const options = (['kg', 'item'] as const).map((unit) => ({
    value: unit,
    label: t('partner.services.perUnit', { unit: formatUnit({ kind, unit }) }),
  }));
  return (
    <>
      <SectionLabel title={t('partner.services.pricing')} />
      <Card>
        <ChipGroup
          label={t('partner.services.pricing')}
          options={options}
          value={field.value}
          onChange={field.onChange}
          isWrapping
        />
        <FormMoneyField
          control={control}
          name="unitPrice"
          label={t('partner.services.price', { unit: formatUnit({ kind, unit: field.value }) })}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
}
