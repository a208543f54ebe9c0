import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '../../../components/photos/PhotoField';

type RequiredPhotoFieldProps<Values extends FieldValues> = Pick<
  ComponentProps<typeof PhotoField>,
  'label' | 'hint' | 'onPendingChange'
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export function RequiredPhotoField<Values extends FieldValues>({
  control,
  name,
  ...photoProps
}: RequiredPhotoFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { required: t('courier.photoRequired') } });
  return (
    <PhotoField
      {...photoProps}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
