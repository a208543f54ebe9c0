import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseRupiah } from '../../utils/parseRupiah';
import { MoneyField } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
};

function useControlledProps<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  error,
  ...fieldProps
}: FormFieldProps<Values, Name>): TextFieldProps {
  const { field, fieldState } = useController({ control, name, rules });
  return {
    ...fieldProps,
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message ?? error,
  };
}

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FormFieldProps<Values, Name>,
) {
  return <TextField {...useControlledProps(props)} />;
}

/** Validates the rupiah notation before the validators in `rules`. */
export function FormMoneyField<Values extends FieldValues, Name extends FieldPath<Values>>({
  rules,
  ...props
}: FormFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const validate = {
    notation: (text: string) => parseRupiah(text) !== null || t('common.field.invalidAmount'),
    ...(typeof rules?.validate === 'function' ? { custom: rules.validate } : rules?.validate),
  };
  return <MoneyField {...useControlledProps<Values, Name>({ ...props, rules: { ...rules, validate } })} />;
}
