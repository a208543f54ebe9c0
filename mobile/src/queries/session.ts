import { Image } from 'expo-image';
import { createContext, useContext } from 'react';
import { toast } from 'sonner-native';

import { createAuthorizationHeaders } from '../services/api/client';
import { signOut as revokeSession, type UserResponse } from '../services/api/generated';
import { getMeQueryKey } from '../services/api/generated/@tanstack/react-query.gen';
import { resetUserStores } from '../store/createPersistedStore';
import { useSessionStore } from '../store/session';
import { queryClient, removeQueriesExceptTags } from './queryClient';

export const CurrentUserContext = createContext<UserResponse | null>(null);

export function useCurrentUser(): UserResponse {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a signed-in navigator');
  return user;
}

export function setCurrentUser(user: UserResponse): void {
  queryClient.setQueryData(getMeQueryKey(), user);
}

export function startSession({ accessToken, user }: { accessToken: string; user: UserResponse }): void {
  setCurrentUser(user);
  useSessionStore.setState({ token: accessToken });
}

/** Deletes the token and all of the user's data from this device, without a request. */
export function clearSession(): void {
  resetUserStores();
  removeQueriesExceptTags('system');
  queryClient.getMutationCache().clear();
  toast.dismiss();
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}

export function signOut(): void {
  const headers = createAuthorizationHeaders(useSessionStore.getState().token);
  clearSession();
  // Revocation is best effort, so that signing out also works offline.
  revokeSession({ headers }).catch(() => {});
}
