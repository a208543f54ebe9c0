import type { NotificationResponse } from './api/generated';

export interface PushGateway {
  /** Starts delivery for the session that the bearer `token` identifies. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onReceive(handler: (notification: NotificationResponse) => void): () => void;
}
