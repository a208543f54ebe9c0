import type { ChatMessageResponse } from '../../../src/services/api/generated';
import { buildThread } from '../../factories/chat';
import type { Handlers } from '../types';

/** `messages` are in chronological order. */
export function createChatState() {
  return { threads: [buildThread()], messages: [] as ChatMessageResponse[] };
}

export const chatHandlers: Handlers = {
  listChatThreads: ({ path }, state) => ({
    items: state.threads.filter(({ orderId }) => orderId === path.id),
    nextCursor: null,
  }),
  listMessages({ path, query }, state) {
    const messages = state.messages
      .filter(
        ({ orderId, senderId, recipientId }) =>
          orderId === path.id && (senderId === query?.peerId || recipientId === query?.peerId),
      )
      .reverse();
    const startIndex = Number(query?.cursor ?? 0);
    const endIndex = startIndex + (query?.limit ?? 20);
    return {
      items: messages.slice(startIndex, endIndex),
      nextCursor: endIndex < messages.length ? String(endIndex) : null,
    };
  },
  countUnreadMessages(_request, state) {
    const threads = state.threads
      .filter(({ unreadCount }) => unreadCount > 0)
      .map(({ orderId, peer, unreadCount }) => ({ orderId, peerId: peer.id, unreadCount }));
    return { threads, unreadCount: threads.reduce((total, thread) => total + thread.unreadCount, 0) };
  },
  markMessagesRead: () => undefined,
};
