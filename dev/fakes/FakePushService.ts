import type { AlertResponse, AlertType } from '../../src/services/api/schema';
import { PushEventSource } from '../../src/services/push/PushEventSource';
import type { LocalNotification, PermissionState, PushService } from '../../src/services/push/types';
import { buildAlert } from './alertRecords';

/** Receives the socket's messages as the native adapter does, and keeps notifications in arrays. */
export class FakePushService extends PushEventSource implements PushService {
  permission: PermissionState = 'granted';
  /** The user's answer to the system's permission dialog. */
  permissionAnswer: PermissionState = 'granted';
  permissionRequestCount = 0;
  isExactAlarmAllowed = true;
  readonly openedSettings: ('permission' | 'exactAlarm')[] = [];
  /** A repeated id is listed again, so that a test sees a doubled notification. */
  displayedNotifications: LocalNotification[] = [];
  scheduledNotifications: (LocalNotification & { delayMs: number })[] = [];
  registeredToken: string | null = null;

  /** Delivers a sample alert of `type` to this device, without a server. */
  emitAlert(type: AlertType, overrides: Partial<AlertResponse> = {}): void {
    this.receiveMessage({ alert: buildAlert(type, overrides), deviceTokens: [this.registeredToken ?? ''] });
  }

  pressNotification({ data }: Pick<LocalNotification, 'data'>): void {
    this.reportPress(data);
  }

  register(token: string): void {
    super.register(token);
    this.registeredToken = token;
  }

  unregister(): Promise<void> {
    this.registeredToken = null;
    return super.unregister();
  }

  async permissionState(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permissionRequestCount += 1;
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  async openPermissionSettings(): Promise<void> {
    this.openedSettings.push('permission');
  }

  async canScheduleExactly(): Promise<boolean> {
    return this.isExactAlarmAllowed;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettings.push('exactAlarm');
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.displayedNotifications.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    const others = this.scheduledNotifications.filter(({ id }) => id !== notification.id);
    this.scheduledNotifications = [...others, { ...notification, delayMs }];
  }

  async cancelNotification(cancelledId: string): Promise<void> {
    this.displayedNotifications = this.displayedNotifications.filter(({ id }) => id !== cancelledId);
    this.scheduledNotifications = this.scheduledNotifications.filter(({ id }) => id !== cancelledId);
  }

  async listDisplayedIds(): Promise<string[]> {
    return this.displayedNotifications.map(({ id }) => id);
  }

  async listScheduledIds(): Promise<string[]> {
    return this.scheduledNotifications.map(({ id }) => id);
  }

  protected async cancelAllNotifications(): Promise<void> {
    this.displayedNotifications = [];
    this.scheduledNotifications = [];
  }
}
