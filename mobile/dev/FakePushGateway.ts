import type { PushGateway } from '../src/services/PushGateway';
import { createSocket, type AppSocket, type ServerEvents } from '../src/services/socket';

type NotificationHandler = ServerEvents['notification:new'];

/** Delivers notifications from a socket of its own, independently of the app's socket, as a push service would. */
export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<NotificationHandler>();
  private socket: AppSocket | undefined;

  constructor(private readonly apiUrl: string) {}

  async register(token: string): Promise<void> {
    this.socket = createSocket(this.apiUrl, token);
    this.socket.on('notification:new', (notification) => this.handlers.forEach((handler) => handler(notification)));
    this.socket.connect();
  }

  async unregister(): Promise<void> {
    this.socket?.disconnect();
  }

  onReceive(handler: NotificationHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }
}
