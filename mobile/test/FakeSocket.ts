import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

import type { ServerEvents } from '../src/services/socket';

type Listener = Parameters<EventEmitter['on']>[1];

/** An in-process emitter with the part of socket.io-client's `Socket` that the app uses. */
class FakeSocket {
  connected = false;
  active = false;
  /** Receives the events that the app emits. */
  readonly server = new EventEmitter();
  private readonly client = new EventEmitter().setMaxListeners(0);
  private sentEvents: { eventName: string; payload: unknown }[] = [];

  on(eventName: string, listener: Listener): void {
    this.client.on(eventName, listener);
  }

  off(eventName: string, listener: Listener): void {
    this.client.off(eventName, listener);
  }

  emit(eventName: string, ...payload: unknown[]): void {
    this.sentEvents.push({ eventName, payload: payload[0] });
    if (this.connected) this.server.emit(eventName, ...payload);
  }

  connect(): void {
    this.active = true;
    this.connected = true;
    this.client.emit('connect');
  }

  disconnect(): void {
    this.active = false;
    this.close('io client disconnect');
  }

  getSentPayloads(eventName: string): unknown[] {
    return this.sentEvents.filter((event) => event.eventName === eventName).map((event) => event.payload);
  }

  async emitFromServer<Name extends keyof ServerEvents>(eventName: Name, ...payload: Parameters<ServerEvents[Name]>) {
    await act(async () => this.client.emit(eventName, ...payload));
  }

  async dropConnection() {
    await act(async () => this.close('transport close'));
  }

  async restoreConnection() {
    await act(async () => this.connect());
  }

  async disconnectFromServer() {
    this.active = false;
    await act(async () => this.close('io server disconnect'));
  }

  reset(): void {
    this.connected = false;
    this.active = false;
    this.sentEvents = [];
    this.client.removeAllListeners();
    this.server.removeAllListeners();
  }

  private close(reason: string): void {
    if (!this.connected) return;
    this.connected = false;
    this.client.emit('disconnect', reason);
  }
}

export const fakeSocket = new FakeSocket();
