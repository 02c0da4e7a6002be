export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface SocketFactory {
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
