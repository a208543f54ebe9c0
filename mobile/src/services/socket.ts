import { io, type Socket } from 'socket.io-client';

import type { NotificationResponse, OrderStatusEvent, ResourceChangedEvent } from './api/generated';

export type ServerEvents = {
  'order:status': (event: OrderStatusEvent) => void;
  'notification:new': (notification: NotificationResponse) => void;
  'resource:changed': (event: ResourceChangedEvent) => void;
};

type ClientEvents = {
  join: (orderId: string) => void;
};

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Returns a disconnected socket; the caller connects it. */
export function createSocket(apiUrl: string, token: string): AppSocket {
  return io(apiUrl, { transports: ['websocket'], auth: { token }, autoConnect: false, forceNew: true });
}
