import type { QueryKey } from '@tanstack/react-query';

import type { ChatMessageResponse, MessagesReadEvent } from '../services/api/generated';
import {
  countUnreadMessagesQueryKey,
  listChatThreadsQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createMessagesQueryOptions } from './chat';
import { getPageItems, mapPages } from './cursorQuery';
import { queryClient } from './queryClient';

type ThreadEvent = Pick<ChatMessageResponse, 'orderId' | 'senderId' | 'recipientId'>;

type PageUpdater = (messages: ChatMessageResponse[], pageIndex: number) => ChatMessageResponse[];

function getMessagesQueryKey(userId: string, { orderId, senderId, recipientId }: ThreadEvent) {
  return createMessagesQueryOptions(orderId, senderId === userId ? recipientId : senderId).queryKey;
}

/** Unlike `invalidateQueries` alone, this also discards the response of a query's first fetch. */
async function restartQuery(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updateThread(userId: string, event: ThreadEvent, updatePage: PageUpdater): void {
  const queryKey = getMessagesQueryKey(userId, event);
  queryClient.setQueryData(queryKey, (data) => data && mapPages(data, updatePage));
  // A response in flight may predate `event` and would overwrite the update. A failed query may have no data.
  if (queryClient.isFetching({ queryKey }) > 0 || queryClient.getQueryState(queryKey)?.error)
    void restartQuery(queryKey);
  if (event.recipientId === userId) void restartQuery(countUnreadMessagesQueryKey());
  refetchThreads(event.orderId);
}

export function refetchThreads(orderId: string): void {
  void restartQuery(listChatThreadsQueryKey({ path: { id: orderId } }));
}

export function cacheMessage(userId: string, message: ChatMessageResponse): void {
  const cachedPages = queryClient.getQueryData(getMessagesQueryKey(userId, message));
  if (getPageItems(cachedPages).some(({ id }) => id === message.id)) return;
  updateThread(userId, message, (messages, pageIndex) => (pageIndex === 0 ? [message, ...messages] : messages));
}

export function cacheReadReceipt(userId: string, event: MessagesReadEvent): void {
  const messageIds = new Set(event.messageIds);
  updateThread(userId, event, (messages) =>
    messages.map((message) => (messageIds.has(message.id) ? { ...message, readAt: event.readAt } : message)),
  );
}
