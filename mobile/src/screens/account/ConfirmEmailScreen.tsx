import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components';
import { CurrentPasswordField } from '../../components/account/AccountFields';
import { CodeEntry } from '../../components/account/CodeEntry';
import { FormScreen } from '../../components/account/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useChangeEmail } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import { showFormErrors } from '../../services/api/errors';

export function ConfirmEmailScreen({ navigation, route: { params: sentCode } }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();
  const form = useForm({ defaultValues: { oneTimeCode: '', currentPassword: '' } });
  const changeEmail = useChangeEmail();

  function handleSaved(): void {
    showSuccessToast(t('account.security.emailSaved'));
    navigation.popToTop();
  }

  const submitForm = form.handleSubmit((values) =>
    changeEmail.mutate(
      { body: { email: sentCode.identifier, ...values } },
      { onSuccess: handleSaved, onError: (error) => showFormErrors(error, form) },
    ),
  );

  return (
    <FormScreen
      title={t('account.security.confirmEmail')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      isPending={changeEmail.isPending}
    >
      <CodeEntry
        control={form.control}
        name="oneTimeCode"
        sentCode={sentCode}
        onComplete={hasPassword ? () => form.setFocus('currentPassword') : submitForm}
      />
      {hasPassword && (
        <CurrentPasswordField control={form.control} name="currentPassword" onSubmitEditing={submitForm} />
      )}
    </FormScreen>
  );
}
