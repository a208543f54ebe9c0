import { usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useSendCode, useSignUp } from '../../queries/auth';
import { getApiError, showFormErrors } from '../../services/api/errors';
import type { SignUpRequest } from '../../services/api/generated';
import { isEmail } from '../../utils/isEmail';

type SignUpValues = Pick<SignUpRequest, 'role' | 'name' | 'identifier'> & { password: string; oneTimeCode: string };

const DEFAULT_VALUES: SignUpValues = { role: 'customer', name: '', identifier: '', password: '', oneTimeCode: '' };

/** Sign-up by phone takes one step. An e-mail address adds a code step, which is shown while `sentCode` is set. */
export function useSignUpForm() {
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const signUp = useSignUp();
  const sendCode = useSendCode();
  const sentCode = sendCode.data;

  function leaveCodeStep(): void {
    form.resetField('oneTimeCode');
    sendCode.reset();
  }

  function onError(error: unknown): void {
    const refusedFields = Object.keys(getApiError(error)?.fields ?? {});
    if (refusedFields.some((name) => name !== 'oneTimeCode')) leaveCodeStep();
    showFormErrors(error, form);
  }

  const submitForm = form.handleSubmit(({ password, oneTimeCode, ...details }) => {
    if (isEmail(details.identifier) && !sentCode) return sendCode.mutate(details.identifier, { onError });
    const body = { ...details, password: password || undefined, oneTimeCode: oneTimeCode || undefined };
    signUp.mutate({ body }, { onError });
  });

  usePreventRemove(sentCode !== undefined, leaveCodeStep);

  return { form, sentCode, submitForm, isPending: signUp.isPending || sendCode.isPending };
}
