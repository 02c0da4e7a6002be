import { t } from 'i18next';
import escape from 'lodash-es/escape';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { colors } from '../../constants/theme';
import { PushEventSource } from './PushEventSource';
import type { LocalNotification, PermissionState, PushService } from './types';

/** A drawable in android/app/src/main/res. */
const SMALL_ICON_NAME = 'ic_notification';

const IMPORTANCE_BY_CHANNEL = {
  bidding: AndroidImportance.HIGH,
  updates: AndroidImportance.DEFAULT,
  quiet: AndroidImportance.LOW,
};

const STATE_BY_AUTHORIZATION: Record<AuthorizationStatus, PermissionState> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function getPermissionState(settings: NotificationSettings): PermissionState {
  return STATE_BY_AUTHORIZATION[settings.authorizationStatus];
}

/** On Android the library parses a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

async function prepareNotification({ id, channel, title, body, data }: LocalNotification) {
  const isAudible = channel !== 'quiet';
  const sound = isAudible ? { sound: 'default' } : {};
  const importance = IMPORTANCE_BY_CHANNEL[channel];
  // Creating an existing channel only renames it, which follows a change of language.
  await notifee.createChannel({ id: channel, name: t(`alerts.channel.${channel}`), importance, ...sound });
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: {
      channelId: channel,
      // Android 7 has no channels.
      importance,
      ...sound,
      smallIcon: SMALL_ICON_NAME,
      color: colors.brandEnd,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: {
      ...sound,
      foregroundPresentationOptions: { alert: isAudible, banner: isAudible, sound: isAudible, list: true },
    },
  } satisfies Notification;
}

class NativePushService extends PushEventSource implements PushService {
  constructor() {
    super();
    const handleEvent = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS) {
        this.reportPress(detail.notification?.data);
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the press that launched the app as an event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => initial && this.reportPress(initial.notification.data));
    }
  }

  async permissionState(): Promise<PermissionState> {
    return getPermissionState(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<PermissionState> {
    return getPermissionState(await notifee.requestPermission());
  }

  openPermissionSettings(): Promise<void> {
    return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
  }

  async canScheduleExactly(): Promise<boolean> {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  openExactAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    await notifee.displayNotification(await prepareNotification(notification));
  }

  async scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void> {
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + Math.ceil(delayMs),
      // The library uses an inexact alarm while the exact-alarm permission is missing.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  }

  cancelNotification(id: string): Promise<void> {
    return notifee.cancelNotification(id);
  }

  async listDisplayedIds(): Promise<string[]> {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ notification }) => notification.id ?? []);
  }

  listScheduledIds(): Promise<string[]> {
    return notifee.getTriggerNotificationIds();
  }

  protected cancelAllNotifications(): Promise<void> {
    return notifee.cancelAllNotifications();
  }
}

/** Call it while the entry module loads: Android delivers background events before any component mounts. */
export function createNativePushService(): PushService {
  return new NativePushService();
}
