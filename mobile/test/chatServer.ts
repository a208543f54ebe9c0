import type { ChatMessageResponse, SendMessageRequest } from '../src/services/api/generated';
import { fakeApi } from './api/FakeApi';
import { buildMessage } from './factories/chat';
import { fakeSocket } from './FakeSocket';

export function getSendRequests(): SendMessageRequest[] {
  return fakeSocket.getSentPayloads('message:send') as SendMessageRequest[];
}

function getLastRequest(): SendMessageRequest {
  const request = getSendRequests().at(-1);
  if (!request) throw new Error('The app has emitted no message:send event');
  return request;
}

/** Stores the last emitted message in `fakeApi.state`, unless its `clientId` is already stored. */
export function storeLastMessage(): ChatMessageResponse {
  const { clientId, recipientId, body, imageUrl = null } = getLastRequest();
  const { messages, user } = fakeApi.state;
  const storedMessage = messages.find((message) => message.clientId === clientId);
  if (storedMessage) return storedMessage;
  const id = `message-${messages.length + 1}`;
  const message = buildMessage({
    id,
    clientId,
    senderId: user.id,
    recipientId: recipientId ?? '',
    body: body ?? '',
    imageUrl,
  });
  messages.push(message);
  return message;
}

export async function acknowledgeLastMessage(): Promise<void> {
  const message = storeLastMessage();
  await fakeSocket.emitFromServer('message:new', message);
  await fakeSocket.emitFromServer('message:ack', { clientId: message.clientId, message, error: null });
}

export async function refuseLastMessage(code: string, message: string): Promise<void> {
  const { clientId } = getLastRequest();
  await fakeSocket.emitFromServer('message:ack', { clientId, message: null, error: { code, message, fields: {} } });
}
