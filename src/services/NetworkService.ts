import type { Unsubscribe } from '../lib/emitter';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, after a failed connection attempt too. */
  onClose(code: number): void;
}

export interface TextSocket {
  send(text: string): void;
  close(): void;
}

export interface NetworkService {
  /** Whether the device has a network. It says nothing about a particular server. */
  isConnected(): boolean;
  /** Overrides a stale offline state until the system reports the next one. */
  markConnected(): void;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
  openSocket(url: string, handlers: SocketHandlers): TextSocket;
}
