import type { Socket, SocketFactory } from '../sockets/types';
import { getBackoffDelayMs } from './backoff';
import type { ClientMessage, ServerMessage } from './messages';

const PING_INTERVAL_MS = 5000;
const SILENCE_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface Options {
  sockets: SocketFactory;
  url: string;
  getAccessToken(): string;
  onMessage(message: ServerMessage): void;
  onDisconnect(): void;
}

/** An authenticated socket that reconnects, after a close or silence, until `close` is called. */
export class LiveSocket {
  isReady = false;
  private socket?: Socket;
  private failureCount = 0;
  private pingTimerId?: ReturnType<typeof setInterval>;
  private silenceTimerId?: ReturnType<typeof setTimeout>;
  private reconnectTimerId?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: Options) {}

  open(): void {
    const { sockets, url, getAccessToken } = this.options;
    this.socket = sockets.openSocket(url, {
      onOpen: () => this.send({ type: 'authenticate', accessToken: getAccessToken() }),
      onMessage: text => this.handleMessage(JSON.parse(text) as ServerMessage),
      onClose: () => this.scheduleReconnect(),
    });
    this.restartSilenceTimer();
  }

  close(): void {
    clearInterval(this.pingTimerId);
    clearTimeout(this.silenceTimerId);
    clearTimeout(this.reconnectTimerId);
    this.socket?.close();
    this.socket = undefined;
    this.isReady = false;
  }

  /** Replaces the subscriptions. A reconnected socket has none until this is called again. */
  subscribeToLots(lotIds: string[]): void {
    if (this.isReady) {
      this.send({ type: 'subscribe', lotIds });
    }
  }

  private send(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: ServerMessage): void {
    this.restartSilenceTimer();
    if (message.type === 'ready') {
      this.isReady = true;
      this.pingTimerId = setInterval(() => this.send({ type: 'ping' }), PING_INTERVAL_MS);
    } else if (message.type === 'pong') {
      // Not on `ready`, so that a socket that keeps failing right after it also backs off.
      this.failureCount = 0;
    }
    this.options.onMessage(message);
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimerId);
    this.silenceTimerId = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.close();
    const delayMs = getBackoffDelayMs(this.failureCount++, MAX_RECONNECT_DELAY_MS);
    this.reconnectTimerId = setTimeout(() => this.open(), delayMs);
    this.options.onDisconnect();
  }
}
