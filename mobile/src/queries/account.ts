import { useMutation, useQuery } from '@tanstack/react-query';

import { updateMe, type UpdateMeRequest } from '../services/api/generated';
import {
  changeEmailMutation,
  changePasswordMutation,
  deleteMeMutation,
  getApplicationOptions,
  listDeletionBlockersOptions,
  resubmitApplicationMutation,
} from '../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from './queryClient';
import { clearSession, setCurrentUser } from './session';

export function useUpdateMe(meta?: { skipErrorToast: boolean }) {
  return useMutation({
    mutationFn: async (body: UpdateMeRequest) => (await updateMe({ body })).data,
    // Sends updates one at a time, so that the last choice wins.
    scope: { id: 'updateMe' },
    onSuccess: setCurrentUser,
    meta,
  });
}

export function useChangePassword() {
  return useMutation({ ...changePasswordMutation(), onSuccess: setCurrentUser, meta: { skipErrorToast: true } });
}

export function useChangeEmail() {
  return useMutation({ ...changeEmailMutation(), onSuccess: setCurrentUser, meta: { skipErrorToast: true } });
}

export function useApplication() {
  return useQuery(getApplicationOptions());
}

export function useResubmitApplication() {
  return useMutation({ ...resubmitApplicationMutation(), onSuccess: () => invalidateTags('account') });
}

export function useDeletionBlockers() {
  return useQuery({ ...listDeletionBlockersOptions(), select: (page) => page.items, gcTime: 0 });
}

/** `onDeleted` runs after the session is cleared, which unmounts the caller. */
export function useDeleteMe(onDeleted: () => void) {
  return useMutation({
    ...deleteMeMutation(),
    onSuccess() {
      clearSession();
      onDeleted();
    },
    onError: () => invalidateTags('account'),
    meta: { skipErrorToast: true },
  });
}
