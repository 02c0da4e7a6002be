import type { AlertResponse } from '../api/schema';

export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** What the server sends for each alert. Only the devices in `deviceTokens` notify their user. */
export interface PushMessage {
  alert: AlertResponse;
  deviceTokens: string[];
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** `bidding` interrupts the user, `updates` only sounds, and `quiet` is only listed. */
  channel: 'bidding' | 'updates' | 'quiet';
  title: string;
  body: string;
  /** Handed to the `onNotificationPress` handler. */
  data: Record<string, string>;
}

export interface PushService {
  /** Accepts the messages that are addressed to `token`. */
  register(token: string): void;
  /** Forgets the token, and removes every displayed and scheduled notification. */
  unregister(): Promise<void>;
  /** Takes a message from the app's socket, which is the transport in place of a push vendor. */
  receiveMessage(message: PushMessage): void;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (alert: AlertResponse) => void): () => void;
  /** Also reports a press from before the subscription, such as the one that launched the app. */
  onNotificationPress(handler: (data: unknown) => void): () => void;

  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openPermissionSettings(): Promise<void>;
  /** False while Android may deliver scheduled notifications late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;

  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes the notification, whether it is displayed or scheduled. */
  cancelNotification(id: string): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  listScheduledIds(): Promise<string[]>;
}
