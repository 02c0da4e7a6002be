import type { SocketFactory } from './types';

export function createNativeSocketFactory(): SocketFactory {
  return {
    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = onOpen;
      socket.onmessage = event => onMessage(event.data);
      socket.onclose = onClose;
      return {
        send: text => socket.send(text),
        close() {
          socket.onopen = null;
          socket.onmessage = null;
          socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
