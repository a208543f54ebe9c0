import { isAxiosError } from 'axios';

import { i18n } from '../locales';
import type { Adapters } from '../services/adapters/types';
import { getApiError } from '../services/api/errors';
import type { ChatMessageResponse, ErrorResponse } from '../services/api/generated';
import { sendPhoto } from '../services/api/upload';
import { emitMessage } from '../services/emitMessage';
import { resizePhoto } from '../services/resizePhoto';
import type { AppSocket } from '../services/socket';
import {
  failOutbox,
  removeOutboxEntry,
  retryOutbox,
  updateOutboxEntry,
  useOutboxStore,
  type OutboxEntry,
} from '../store/outbox';
import { cacheMessage } from './chatCache';

const TRANSIENT_ERROR_CODES = ['internal_error', 'service_unavailable', 'storage_unavailable', 'unauthenticated'];

/** Adds `message` to its thread, where it replaces its outbox entry if `userId` sent it. */
export function receiveMessage(userId: string, message: ChatMessageResponse): void {
  cacheMessage(userId, message);
  if (message.senderId === userId) removeOutboxEntry(message.clientId);
}

function recordFailure(clientId: string, error: ErrorResponse | null | undefined): void {
  if (!error || TRANSIENT_ERROR_CODES.includes(error.code)) failOutbox();
  else updateOutboxEntry(clientId, { status: 'rejected', rejectionReason: error.message });
}

async function uploadImage({ createUploadPart }: Adapters, clientId: string, localImageUri: string): Promise<void> {
  try {
    const imageUrl = await sendPhoto(await createUploadPart(await resizePhoto(localImageUri)));
    updateOutboxEntry(clientId, { imageUrl });
  } catch (error) {
    if (isAxiosError(error)) recordFailure(clientId, getApiError(error));
    else updateOutboxEntry(clientId, { status: 'rejected', rejectionReason: i18n.t('photos.unreadable') });
  }
}

async function sendEntry(
  socket: AppSocket,
  { clientId, orderId, recipientId, body, imageUrl }: OutboxEntry,
): Promise<void> {
  const ack = await emitMessage(socket, { clientId, orderId, recipientId, body, imageUrl });
  if (ack?.message) receiveMessage(ack.message.senderId, ack.message);
  else recordFailure(clientId, ack?.error);
}

function getNextEntry(): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.status === 'sending');
}

/** Sends outbox entries one at a time, which preserves their order across retries. Returns the stop function. */
export function startOutboxDelivery(socket: AppSocket, adapters: Adapters): () => void {
  let isFlushing = false;
  let isStopped = false;

  async function flushOutbox(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    for (let entry = getNextEntry(); entry && !isStopped; entry = getNextEntry()) {
      if (!socket.connected) failOutbox();
      else if (entry.localImageUri && !entry.imageUrl) await uploadImage(adapters, entry.clientId, entry.localImageUri);
      else await sendEntry(socket, entry);
    }
    isFlushing = false;
  }

  const unsubscribe = useOutboxStore.subscribe(() => void flushOutbox());
  socket.on('connect', retryOutbox);
  retryOutbox();

  return () => {
    isStopped = true;
    unsubscribe();
    socket.off('connect', retryOutbox);
  };
}
