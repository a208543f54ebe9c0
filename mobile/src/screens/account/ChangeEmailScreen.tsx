import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { FormScreen } from '../../components/account/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useSendCode } from '../../queries/auth';
import { useCurrentUser } from '../../queries/session';
import { showFormErrors } from '../../services/api/errors';
import { isEmail } from '../../utils/isEmail';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useForm({ defaultValues: { email: '' } });
  const sendCode = useSendCode();
  const submitForm = form.handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSuccess: (sentCode) => navigation.navigate('ConfirmEmail', sentCode),
      onError: (error) => showFormErrors(error, form, { identifier: 'email' }),
    }),
  );
  return (
    <FormScreen
      title={t(user.email ? 'account.security.changeEmail' : 'account.security.addEmail')}
      submitLabel={t('auth.code.send')}
      onSubmit={submitForm}
      isPending={sendCode.isPending}
    >
      <FormIntroduction
        illustration="mail"
        title={t('account.security.emailHeading')}
        message={t('account.security.emailMessage')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('account.security.newEmail')}
        icon="mail-outline"
        rules={{ validate: (text) => isEmail(text) || t('account.security.emailRequired') }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
        autoFocus
      />
    </FormScreen>
  );
}
