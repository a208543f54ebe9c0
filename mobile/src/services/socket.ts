import { io, type Socket } from 'socket.io-client';

import type {
  ChatMessageResponse,
  MessageAckEvent,
  MessagesReadEvent,
  NotificationResponse,
  OrderStatusEvent,
  ResourceChangedEvent,
  SendMessageRequest,
} from './api/generated';

export type ServerEvents = {
  'message:new': (message: ChatMessageResponse) => void;
  'message:ack': (ack: MessageAckEvent) => void;
  'message:read': (event: MessagesReadEvent) => void;
  'order:status': (event: OrderStatusEvent) => void;
  'notification:new': (notification: NotificationResponse) => void;
  'resource:changed': (event: ResourceChangedEvent) => void;
};

type ClientEvents = {
  'message:send': (request: SendMessageRequest) => void;
};

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a disconnected socket; the caller connects it. */
export function createSocket(apiUrl: string, token: string): AppSocket {
  return io(apiUrl, { transports: ['websocket'], auth: { token }, autoConnect: false, forceNew: true });
}
