import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { listNotifications, markAllNotificationsRead, markNotificationRead } from '../services/api/generated';
import {
  countUnreadNotificationsOptions,
  listNotificationsQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';
import { invalidateTags } from './queryClient';

export function useNotifications() {
  return useInfiniteQuery(
    createCursorQueryOptions(listNotificationsQueryKey(), ({ cursor, signal }) =>
      listNotifications({ query: { cursor }, signal }),
    ),
  );
}

export function useUnreadNotificationCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.unreadCount ?? 0;
}

export function useMarkNotificationRead() {
  return useMutation({
    mutationFn: (id: string) => markNotificationRead({ path: { id } }),
    onSuccess: () => invalidateTags('notifications'),
    // A cached notification also opens offline, where it stays unread.
    meta: { skipErrorToast: true },
  });
}

export function useMarkAllNotificationsRead() {
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: () => invalidateTags('notifications'),
  });
}
