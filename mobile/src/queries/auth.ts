import { useMutation } from '@tanstack/react-query';

import { getApiError } from '../services/api/errors';
import { sendCode } from '../services/api/generated';
import {
  resetPasswordMutation,
  signInMutation,
  signUpMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { getServerTime } from '../services/serverClock';
import { startSession } from './session';

/** `resendAt` is in epoch milliseconds on the server's clock. */
export type SentCode = { identifier: string; resendAt: number };

const SESSION_OPTIONS = { onSuccess: startSession, meta: { skipErrorToast: true } };

export function useSignIn() {
  return useMutation({ ...signInMutation(), ...SESSION_OPTIONS });
}

export function useSignUp() {
  return useMutation({ ...signUpMutation(), ...SESSION_OPTIONS });
}

export function useResetPassword() {
  return useMutation({ ...resetPasswordMutation(), ...SESSION_OPTIONS });
}

async function requestNewCode(identifier: string): Promise<SentCode> {
  const { data } = await sendCode({ body: { identifier } });
  return { identifier, resendAt: getServerTime() + data.resendAfterSeconds * 1000 };
}

/** Also succeeds within the resend interval, because the code that was sent before is still valid. */
export function useSendCode() {
  return useMutation({
    async mutationFn(identifier: string): Promise<SentCode> {
      try {
        return await requestNewCode(identifier);
      } catch (error) {
        if (getApiError(error)?.code !== 'code_already_sent') throw error;
        return { identifier, resendAt: 0 };
      }
    },
    meta: { skipErrorToast: true },
  });
}

export function useResendCode() {
  return useMutation({ mutationFn: requestNewCode });
}
