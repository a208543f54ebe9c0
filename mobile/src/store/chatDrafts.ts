import { createPersistedStore } from './createPersistedStore';
import type { MessageContent } from './outbox';

export const EMPTY_DRAFT: MessageContent = { body: '', localImageUri: null };

const useChatDraftsStore = createPersistedStore<{ draftsByThread: Record<string, MessageContent> }>(
  { name: 'chatDrafts', version: 1, scope: 'user' },
  () => ({ draftsByThread: {} }),
);

export function useChatDraft(orderId: string, peerId: string) {
  const threadKey = `${orderId}:${peerId}`;
  const draft = useChatDraftsStore((state) => state.draftsByThread[threadKey] ?? EMPTY_DRAFT);

  function updateDraft(changes: Partial<MessageContent>): void {
    const { [threadKey]: currentDraft = EMPTY_DRAFT, ...otherDrafts } = useChatDraftsStore.getState().draftsByThread;
    const nextDraft = { ...currentDraft, ...changes };
    const isEmpty = !nextDraft.body && !nextDraft.localImageUri;
    useChatDraftsStore.setState({ draftsByThread: isEmpty ? otherDrafts : { ...otherDrafts, [threadKey]: nextDraft } });
  }

  return { draft, updateDraft };
}
