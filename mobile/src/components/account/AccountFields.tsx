import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '../../constants/limits.generated.json';
import { FormTextField } from '../inputs/FormFields';
import type { TextFieldProps } from '../inputs/TextField';

type AccountFieldProps<Values extends FieldValues> = Partial<
  Pick<TextFieldProps, 'label' | 'labelAction' | 'hint' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>
> & { control: Control<Values>; name: FieldPath<Values> };

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.name')}
      icon="person-circle-outline"
      rules={{ required: t('auth.nameRequired') }}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function IdentifierField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.identifier')}
      icon="person-outline"
      rules={{ required: t('auth.identifierRequired') }}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.currentPassword')}
      icon="lock-closed-outline"
      rules={{ required: t('auth.passwordRequired') }}
      autoComplete="current-password"
      returnKeyType="go"
      submitBehavior="submit"
      isPassword
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>({
  isOptional = false,
  ...props
}: AccountFieldProps<Values> & { isOptional?: boolean }) {
  const { t } = useTranslation();
  const lengthRule = t('auth.passwordRule', { length: limits.minPasswordLength });
  // Repeats the server's rule, so that a short password is refused before a code is mailed.
  const validateLength = (password: string) =>
    password.length >= limits.minPasswordLength || (isOptional && password === '') || lengthRule;
  return (
    <FormTextField
      label={t('auth.newPassword')}
      icon="lock-closed-outline"
      hint={isOptional ? t('auth.passwordOptional') : lengthRule}
      rules={{ validate: validateLength }}
      autoComplete="new-password"
      returnKeyType="go"
      isPassword
      {...props}
    />
  );
}
