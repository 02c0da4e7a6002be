import type { ClientMessage, ServerMessage } from '../../src/services/realtime/messages';
import type { Socket, SocketFactory, SocketHandlers } from '../../src/services/sockets/types';

/** An in-memory server for the live socket. It answers `authenticate` and `ping` by itself. */
export class FakeSocketFactory implements SocketFactory {
  /** `down` refuses new sockets. `silent` keeps them open and delivers nothing. */
  mode: 'normal' | 'down' | 'silent' = 'normal';
  readonly openedUrls: string[] = [];
  /** The messages that the app has sent. */
  readonly messages: ClientMessage[] = [];
  private readonly openSockets = new Set<SocketHandlers>();

  get openSocketCount(): number {
    return this.openSockets.size;
  }

  openSocket(url: string, handlers: SocketHandlers): Socket {
    this.openedUrls.push(url);
    this.openSockets.add(handlers);
    const runLater = (callback: () => void) => setTimeout(() => this.openSockets.has(handlers) && callback());
    runLater(() => (this.mode === 'down' ? this.closeSockets() : handlers.onOpen()));
    return {
      send: text => {
        const message = JSON.parse(text) as ClientMessage;
        this.messages.push(message);
        if (message.type !== 'subscribe') {
          runLater(() => this.sendMessage({ type: message.type === 'ping' ? 'pong' : 'ready' }));
        }
      },
      close: () => this.openSockets.delete(handlers),
    };
  }

  /** Sends `message` from the server to the app. */
  sendMessage(message: ServerMessage): void {
    if (this.mode === 'normal') {
      [...this.openSockets].forEach(({ onMessage }) => onMessage(JSON.stringify(message)));
    }
  }

  closeSockets(): void {
    const sockets = [...this.openSockets];
    this.openSockets.clear();
    sockets.forEach(({ onClose }) => onClose());
  }
}
