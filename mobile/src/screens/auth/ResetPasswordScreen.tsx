import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '../../components/account/CodeEntry';
import { NewPasswordField } from '../../components/account/AccountFields';
import { FormScreen } from '../../components/account/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useResetPassword } from '../../queries/auth';
import { showFormErrors } from '../../services/api/errors';

export function ResetPasswordScreen({ route: { params: sentCode } }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { oneTimeCode: '', newPassword: '' } });
  const resetPassword = useResetPassword();
  const submitForm = form.handleSubmit((values) =>
    resetPassword.mutate(
      { body: { identifier: sentCode.identifier, ...values } },
      { onError: (error) => showFormErrors(error, form) },
    ),
  );
  return (
    <FormScreen
      title={t('auth.forgotPassword.title')}
      submitLabel={t('auth.forgotPassword.submit')}
      onSubmit={submitForm}
      isPending={resetPassword.isPending}
    >
      <CodeEntry
        control={form.control}
        name="oneTimeCode"
        sentCode={sentCode}
        onComplete={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
