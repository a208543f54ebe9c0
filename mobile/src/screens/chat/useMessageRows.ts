import { useMemo } from 'react';

import { useMessages } from '../../queries/chat';
import { getPageItems } from '../../queries/cursorQuery';
import { useCurrentUser } from '../../queries/session';
import { useOutboxStore } from '../../store/outbox';
import { buildMessageRows } from './messageRows';

export function useMessageRows(orderId: string, peerId: string) {
  const user = useCurrentUser();
  const messagesQuery = useMessages(orderId, peerId);
  const entries = useOutboxStore((state) => state.entries);
  const messages = useMemo(() => getPageItems(messagesQuery.data), [messagesQuery.data]);
  const rows = useMemo(() => {
    const threadEntries = entries.filter((entry) => entry.orderId === orderId && entry.recipientId === peerId);
    return buildMessageRows(user.id, messages, threadEntries);
  }, [user.id, messages, entries, orderId, peerId]);
  return { messagesQuery, messages, rows };
}
