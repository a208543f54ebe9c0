import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footnote, showSuccessToast } from '../../components';
import { CurrentPasswordField, NewPasswordField } from '../../components/account/AccountFields';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { FormScreen } from '../../components/account/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useChangePassword } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import { showFormErrors } from '../../services/api/errors';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { hasPassword, email } = useCurrentUser();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const changePassword = useChangePassword();

  function handleSaved(): void {
    showSuccessToast(t('account.security.passwordSaved'));
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((body) =>
    changePassword.mutate({ body }, { onSuccess: handleSaved, onError: (error) => showFormErrors(error, form) }),
  );

  return (
    <FormScreen
      title={t(hasPassword ? 'account.security.changePassword' : 'account.security.setPassword')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      isPending={changePassword.isPending}
    >
      <FormIntroduction
        illustration="password"
        title={t('account.security.passwordHeading')}
        message={t('account.security.passwordMessage')}
      />
      {hasPassword && (
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
      {hasPassword && email !== null && (
        <Footnote icon="help-circle-outline" message={t('account.security.forgotPassword')} />
      )}
    </FormScreen>
  );
}
