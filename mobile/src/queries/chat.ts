import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { listMessages, markMessagesRead } from '../services/api/generated';
import {
  countUnreadMessagesOptions,
  listChatThreadsOptions,
  listMessagesQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';

const MESSAGE_PAGE_SIZE = 50;
const UNREAD_STALE_TIME_MS = 60_000;

export function createMessagesQueryOptions(orderId: string, peerId: string) {
  const path = { id: orderId };
  return createCursorQueryOptions(listMessagesQueryKey({ path, query: { peerId } }), ({ cursor, signal }) =>
    listMessages({ path, query: { peerId, cursor, limit: MESSAGE_PAGE_SIZE }, signal }),
  );
}

/** Returns the pages of a thread, newest message first. */
export function useMessages(orderId: string, peerId: string) {
  return useInfiniteQuery(createMessagesQueryOptions(orderId, peerId));
}

export function useChatThreads(orderId: string) {
  return useQuery(listChatThreadsOptions({ path: { id: orderId } }));
}

/** Returns a function that counts the unread messages of an order, or of one thread. All callers share one query. */
export function useUnreadMessageCounter(): (orderId: string, peerId?: string) => number {
  // Socket events invalidate this query, so a list row that mounts does not need to refetch it.
  const { data } = useQuery({ ...countUnreadMessagesOptions(), staleTime: UNREAD_STALE_TIME_MS });
  return (orderId, peerId) => {
    if (!data) return 0;
    return data.threads
      .filter((thread) => thread.orderId === orderId && (peerId === undefined || thread.peerId === peerId))
      .reduce((total, thread) => total + thread.unreadCount, 0);
  };
}

/** The resulting `message:read` event updates the cache. */
export function useMarkMessagesRead() {
  return useMutation({
    mutationFn: (lastMessageId: string) => markMessagesRead({ path: { id: lastMessageId } }),
    meta: { skipErrorToast: true },
  });
}
