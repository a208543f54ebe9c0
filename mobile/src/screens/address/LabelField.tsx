import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, Text, TextField } from '../../components';
import { findLabelPreset, LABEL_PRESETS, type LabelPreset } from './labelPresets';
import type { AddressValues } from './useAddressForm';

export function LabelField({ control }: { control: Control<AddressValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'label',
    rules: { required: t('common.field.required') },
  });
  // Kept as state, so that the text field stays while a custom label passes through a preset's text ("Rumah Ibu").
  const [preset, setPreset] = useState(findLabelPreset(field.value));

  function selectPreset(selectedPreset: LabelPreset): void {
    if (selectedPreset === preset) return;
    setPreset(selectedPreset);
    field.onChange(selectedPreset === 'other' ? '' : t(`address.form.labels.${selectedPreset}`));
  }

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{t('address.form.label')}</Text>
      <ChipGroup
        label={t('address.form.label')}
        options={LABEL_PRESETS.map((value) => ({ value, label: t(`address.form.labels.${value}`) }))}
        value={preset}
        onChange={selectPreset}
        isWrapping
      />
      {preset === 'other' && (
        <TextField
          label={t('address.form.customLabel')}
          placeholder={t('address.form.customLabelPlaceholder')}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
    </Column>
  );
}
