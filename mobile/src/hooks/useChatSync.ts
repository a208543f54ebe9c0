import { useEffect } from 'react';

import { cacheReadReceipt, refetchThreads } from '../queries/chatCache';
import { receiveMessage, startOutboxDelivery } from '../queries/outboxDelivery';
import { useCurrentUser } from '../queries/session';
import { useAdapters } from '../services/adapters/AdaptersContext';
import { useSocket, useSocketEvent } from './useSocket';

/** Sends the outbox and applies chat events to the query cache. */
export function useChatSync(): void {
  const adapters = useAdapters();
  const socket = useSocket();
  const user = useCurrentUser();

  useEffect(() => startOutboxDelivery(socket, adapters), [socket, adapters]);
  useSocketEvent('message:new', (message) => receiveMessage(user.id, message));
  useSocketEvent('message:read', (event) => cacheReadReceipt(user.id, event));
  // A thread's state, its peer and their phone number follow the order.
  useSocketEvent('order:status', ({ orderId }) => refetchThreads(orderId));
}
