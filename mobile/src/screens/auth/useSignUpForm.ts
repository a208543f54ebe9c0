import { usePreventRemove } from '@react-navigation/native';
import { useRef, type ComponentRef } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent } from 'react-native';

import type { ScrollBody } from '../../components';
import { useSendCode, useSignUp } from '../../queries/auth';
import { getApiError, showFormErrors } from '../../services/api/errors';
import type { SignUpRequest } from '../../services/api/generated';
import { isEmail } from '../../utils/isEmail';

type SignUpValues = Pick<SignUpRequest, 'role' | 'name' | 'identifier'> & { password: string; oneTimeCode: string };

const DEFAULT_VALUES: SignUpValues = { role: 'customer', name: '', identifier: '', password: '', oneTimeCode: '' };
const TEXT_FIELD_NAMES = ['name', 'identifier', 'password'] as const;

/** Sign-up by phone takes one step. An e-mail address adds a code step, which is shown while `sentCode` is set. */
export function useSignUpForm() {
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const scrollRef = useRef<ComponentRef<typeof ScrollBody>>(null);
  const fieldOffsetsRef = useRef({ name: 0, identifier: 0, password: 0 });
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

  function saveFieldOffset(name: (typeof TEXT_FIELD_NAMES)[number], event: LayoutChangeEvent): void {
    fieldOffsetsRef.current[name] = event.nativeEvent.layout.y;
  }

  function revealInvalidField(errors: FieldErrors<SignUpValues>): void {
    const invalidName = TEXT_FIELD_NAMES.find((name) => errors[name]);
    // The form focuses the field next, which would interrupt an animated scroll.
    if (invalidName) scrollRef.current?.scrollTo({ y: fieldOffsetsRef.current[invalidName], animated: false });
  }

  function sendValues({ password, oneTimeCode, ...details }: SignUpValues): void {
    if (isEmail(details.identifier) && !sentCode) return sendCode.mutate(details.identifier, { onError });
    const body = { ...details, password: password || undefined, oneTimeCode: oneTimeCode || undefined };
    signUp.mutate({ body }, { onError });
  }

  const submitForm = () => form.handleSubmit(sendValues, revealInvalidField)();

  usePreventRemove(sentCode !== undefined, leaveCodeStep);

  return { form, sentCode, scrollRef, saveFieldOffset, submitForm, isPending: signUp.isPending || sendCode.isPending };
}
