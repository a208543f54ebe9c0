import type { MessageAckEvent, SendMessageRequest } from './api/generated';
import type { AppSocket } from './socket';

const ACK_TIMEOUT_MS = 8_000;

/** Resolves to the acknowledgement of `request`, or to null after ACK_TIMEOUT_MS or on disconnection. */
export function emitMessage(socket: AppSocket, request: SendMessageRequest): Promise<MessageAckEvent | null> {
  return new Promise((resolve) => {
    const handleFailure = () => settleRequest(null);
    const timeoutId = setTimeout(handleFailure, ACK_TIMEOUT_MS);

    function handleAck(ack: MessageAckEvent): void {
      if (ack.clientId === request.clientId) settleRequest(ack);
    }

    function settleRequest(ack: MessageAckEvent | null): void {
      clearTimeout(timeoutId);
      socket.off('message:ack', handleAck);
      socket.off('disconnect', handleFailure);
      resolve(ack);
    }

    socket.on('message:ack', handleAck);
    socket.on('disconnect', handleFailure);
    socket.emit('message:send', request);
  });
}
