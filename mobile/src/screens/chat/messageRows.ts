import type { ChatMessageResponse } from '../../services/api/generated';
import { getServerTime } from '../../services/serverClock';
import type { OutboxEntry } from '../../store/outbox';

/** A stored message or an outbox entry, as the list displays it. */
export type MessageRow = {
  /** Stays the same when an outbox entry becomes a stored message. */
  key: string;
  clientId: string;
  status: OutboxEntry['status'] | 'sent' | 'read' | 'received';
  body: string;
  sentAt: string;
  imageUrl?: string | null;
  localImageUri?: string | null;
  rejectionReason?: string;
};

function convertMessage(
  userId: string,
  { senderId, clientId, body, imageUrl, sentAt, readAt }: ChatMessageResponse,
): MessageRow {
  const ownStatus = readAt ? 'read' : 'sent';
  return {
    key: `${senderId}:${clientId}`,
    clientId,
    status: senderId === userId ? ownStatus : 'received',
    body,
    imageUrl,
    sentAt,
  };
}

function convertEntry(
  userId: string,
  { clientId, status, body, localImageUri, rejectionReason }: OutboxEntry,
): MessageRow {
  const sentAt = new Date(getServerTime()).toISOString();
  return { key: `${userId}:${clientId}`, clientId, status, body, localImageUri, rejectionReason, sentAt };
}

/** Returns `messages`, given newest first, in chronological order, then the `entries` that are not among them. */
export function buildMessageRows(
  userId: string,
  messages: ChatMessageResponse[],
  entries: OutboxEntry[],
): MessageRow[] {
  const storedRows = messages.map((message) => convertMessage(userId, message)).reverse();
  const storedKeys = new Set(storedRows.map((row) => row.key));
  const queuedRows = entries.map((entry) => convertEntry(userId, entry)).filter((row) => !storedKeys.has(row.key));
  return [...storedRows, ...queuedRows];
}
