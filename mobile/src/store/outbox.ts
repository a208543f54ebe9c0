import { v4 as createUuid } from 'uuid';

import { createPersistedStore } from './createPersistedStore';

export type MessageContent = { body: string; localImageUri: string | null };

/** A message that the server has not acknowledged. A `failed` one is sent again; a `rejected` one never is. */
export type OutboxEntry = MessageContent & {
  clientId: string;
  orderId: string;
  recipientId: string;
  /** Set once `localImageUri` is uploaded. */
  imageUrl?: string;
  status: 'sending' | 'failed' | 'rejected';
  rejectionReason?: string;
};

/** `entries` are in sending order. */
export const useOutboxStore = createPersistedStore<{ entries: OutboxEntry[] }>(
  { name: 'outbox', version: 1, scope: 'user' },
  () => ({ entries: [] }),
);

function updateEntries(isMatch: (entry: OutboxEntry) => boolean, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)),
  }));
}

export function updateOutboxEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  updateEntries((entry) => entry.clientId === clientId, changes);
}

export function removeOutboxEntry(clientId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.clientId !== clientId) }));
}

export function failOutbox(): void {
  updateEntries((entry) => entry.status === 'sending', { status: 'failed' });
}

export function retryOutbox(): void {
  updateEntries((entry) => entry.status === 'failed', { status: 'sending' });
}

export function enqueueMessage(orderId: string, recipientId: string, content: MessageContent): void {
  // The new message must not overtake failed ones.
  retryOutbox();
  const entry: OutboxEntry = { ...content, clientId: createUuid(), orderId, recipientId, status: 'sending' };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}
