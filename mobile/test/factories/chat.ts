import type { ChatMessageResponse, ChatThreadResponse } from '../../src/services/api/generated';

export function buildThread(overrides: Partial<ChatThreadResponse> = {}): ChatThreadResponse {
  return {
    orderId: 'order-1',
    orderCode: 'LP-4K7Q',
    peer: { id: 'courier-1', role: 'courier', name: 'Budi', photoUrl: null, phone: '+6281200000002' },
    state: 'open',
    closesAt: null,
    unreadCount: 0,
    lastMessage: null,
    ...overrides,
  };
}

/** By default, an unread message from the peer of `buildThread` to the user of `buildUser`. */
export function buildMessage({
  id = 'message-1',
  ...overrides
}: Partial<ChatMessageResponse> = {}): ChatMessageResponse {
  return {
    id,
    clientId: `client-${id}`,
    orderId: 'order-1',
    senderId: 'courier-1',
    recipientId: 'user-1',
    body: 'I am nearby',
    imageUrl: null,
    sentAt: '2025-03-03T03:02:00Z',
    readAt: null,
    ...overrides,
  };
}
