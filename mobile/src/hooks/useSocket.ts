import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import type { AppSocket, ServerEvents } from '../services/socket';

type SocketEvents = ServerEvents & { connect: () => void; disconnect: () => void };

export const SocketContext = createContext<AppSocket | null>(null);

export function useSocket(): AppSocket {
  const socket = useContext(SocketContext);
  if (!socket) throw new Error('useSocket requires a signed-in navigator');
  return socket;
}

/** Calls the latest `handler` for each `eventName` event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  handler: (...payload: Parameters<SocketEvents[Name]>) => void,
): void {
  // socket.io-client's listener type does not resolve for a generic event name.
  const socket: Socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const forwardEvent = (...payload: Parameters<SocketEvents[Name]>) => handleEvent(...payload);
    socket.on<string>(eventName, forwardEvent);
    return () => void socket.off<string>(eventName, forwardEvent);
  }, [socket, eventName]);
}
