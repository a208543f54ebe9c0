import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '../../components/account/CodeEntry';
import { FormScreen } from '../../components/account/FormScreen';
import type { ScreenProps } from '../../navigation/types';
import { useSignIn } from '../../queries/auth';
import { showFormErrors } from '../../services/api/errors';

export function CodeSignInScreen({ route: { params: sentCode } }: ScreenProps<'CodeSignIn'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { oneTimeCode: '' } });
  const signIn = useSignIn();
  const submitForm = form.handleSubmit((values) =>
    signIn.mutate(
      { body: { identifier: sentCode.identifier, ...values } },
      { onError: (error) => showFormErrors(error, form) },
    ),
  );
  return (
    <FormScreen
      title={t('auth.signIn.codeTitle')}
      submitLabel={t('auth.signIn.submit')}
      onSubmit={submitForm}
      isPending={signIn.isPending}
    >
      <CodeEntry control={form.control} name="oneTimeCode" sentCode={sentCode} onComplete={submitForm} />
    </FormScreen>
  );
}
