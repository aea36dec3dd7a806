import type { SocketHandlers, TextSocket } from './NetworkService';

/** Opens a WebSocket that carries text frames. */
export function openTextSocket(url: string, handlers: SocketHandlers): TextSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  // A close event follows every error event.
  socket.onerror = () => undefined;
  socket.onclose = (event) => handlers.onClose(event.code);
  return { send: (text) => socket.send(text), close: () => socket.close() };
}
