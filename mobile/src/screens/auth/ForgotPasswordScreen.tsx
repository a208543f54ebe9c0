import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IdentifierField } from '../../components/account/AccountFields';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { FormScreen } from '../../components/account/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useSendCode } from '../../queries/auth';
import { showFormErrors } from '../../services/api/errors';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { identifier: route.params?.identifier ?? '' } });
  const sendCode = useSendCode();
  const submitForm = form.handleSubmit(({ identifier }) =>
    sendCode.mutate(identifier, {
      onSuccess: (sentCode) => navigation.navigate('ResetPassword', sentCode),
      onError: (error) => showFormErrors(error, form),
    }),
  );
  return (
    <FormScreen
      title={t('auth.forgotPassword.title')}
      submitLabel={t('auth.code.send')}
      onSubmit={submitForm}
      isPending={sendCode.isPending}
    >
      <FormIntroduction
        illustration="password"
        title={t('auth.forgotPassword.heading')}
        message={t('auth.forgotPassword.message')}
      />
      <IdentifierField
        control={form.control}
        name="identifier"
        returnKeyType="send"
        onSubmitEditing={submitForm}
        autoFocus
      />
    </FormScreen>
  );
}
