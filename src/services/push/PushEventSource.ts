import type { AlertResponse } from '../api/schema';
import type { PushMessage } from './types';

/** The part of a `PushService` that hands messages and presses to the app. It needs no native module. */
export abstract class PushEventSource {
  private token: string | null = null;
  private readonly receivedAlertIds = new Set<string>();
  private readonly messageHandlers = new Set<(alert: AlertResponse) => void>();
  private pressHandler: ((data: unknown) => void) | null = null;
  private pendingPress: { data: unknown } | null = null;

  protected abstract cancelAllNotifications(): Promise<void>;

  register(token: string): void {
    this.token = token;
  }

  unregister(): Promise<void> {
    this.token = null;
    this.pendingPress = null;
    this.receivedAlertIds.clear();
    return this.cancelAllNotifications();
  }

  receiveMessage({ alert, deviceTokens }: PushMessage): void {
    const isAddressed = this.token !== null && deviceTokens.includes(this.token);
    // The server sends a message again if it failed before recording the first attempt.
    if (isAddressed && !this.receivedAlertIds.has(alert.id)) {
      this.receivedAlertIds.add(alert.id);
      this.messageHandlers.forEach(handler => handler(alert));
    }
  }

  onMessage(handler: (alert: AlertResponse) => void): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onNotificationPress(handler: (data: unknown) => void): () => void {
    this.pressHandler = handler;
    if (this.pendingPress) {
      handler(this.pendingPress.data);
      this.pendingPress = null;
    }
    return () => {
      this.pressHandler = null;
    };
  }

  protected reportPress(data: unknown): void {
    if (this.pressHandler) {
      this.pressHandler(data);
    } else {
      this.pendingPress = { data };
    }
  }
}
