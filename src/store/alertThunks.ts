import { AppState } from 'react-native';
import { isAlertTargetShown, navigateToAlertTarget } from '../navigation/alertRoutes';
import { closeOpenModals, isModalOpen } from '../navigation/openModals';
import { alertsApi, REMINDERS_TAG } from '../services/api/alertsApi';
import type { AlertResponse, ClosingReminder } from '../services/api/schema';
import { getServerTimeMs } from '../services/realtime/serverClock';
import {
  buildAlertNotification,
  buildReminderNotification,
  notificationDataSchema,
} from '../utils/notifications';
import { bannerQueued, isOutbidAlertObsolete } from './alertsSlice';
import type { AppThunk } from './store';

/** The operating system refuses a time that has passed when the request reaches it. */
const MIN_SCHEDULING_DELAY_MS = 2000;

/** Shows the banner and the system notification of a pushed alert. */
export function presentAlert(alert: AlertResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { push } }) => {
    const { lots } = getState();
    if (alert.type === 'outbid') {
      if (isOutbidAlertObsolete(alert, lots[alert.targetId])) {
        return;
      }
      dispatch(bannerQueued(alert));
    }
    if ((await push.permissionState()) !== 'granted') {
      return;
    }

    const notification = buildAlertNotification(alert);
    if (alert.type === 'closing_soon') {
      if ((await push.listDisplayedIds()).includes(notification.id)) {
        return;
      }
      // The phone's own reminder is late, and must not follow this one.
      await push.cancelNotification(notification.id);
    }

    const isBannerShown = alert.type === 'outbid' && !isModalOpen();
    const isCountdownShown = alert.type === 'closing_soon' && isAlertTargetShown(alert);
    const isAlreadyVisible = AppState.currentState === 'active' && (isBannerShown || isCountdownShown);
    await push.showNotification(isAlreadyVisible ? { ...notification, channel: 'quiet' } : notification);
  };
}

export function openAlert(alert: AlertResponse): AppThunk {
  return dispatch => {
    if (!alert.read) {
      dispatch(alertsApi.endpoints.markAlertRead.initiate(alert.id));
    }
    navigateToAlertTarget(alert);
  };
}

export function openNotification(data: unknown): AppThunk {
  return dispatch => {
    const [, target] = notificationDataSchema.validate(data);
    if (!target) {
      return;
    }
    if (target.alertId) {
      dispatch(alertsApi.endpoints.markAlertRead.initiate(target.alertId));
    }
    closeOpenModals();
    navigateToAlertTarget(target);
  };
}

/** Opens the system's dialog, unless the user has already answered it. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { push } }) => {
    if ((await push.permissionState()) === 'undetermined') {
      await push.requestPermission();
      dispatch(alertsApi.util.invalidateTags([REMINDERS_TAG]));
    }
  };
}

/** Makes `reminders` the only notifications that are scheduled on the phone. */
export function scheduleReminders(
  reminders: ClosingReminder[],
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (_, __, { services: { push } }) => {
    const expectedIds = reminders.map(reminder => buildReminderNotification(reminder).id);
    const obsoleteIds = (await push.listScheduledIds()).filter(id => !expectedIds.includes(id));
    await Promise.all(obsoleteIds.map(id => push.cancelNotification(id)));
    if ((await push.permissionState()) !== 'granted') {
      return;
    }
    for (const reminder of reminders) {
      const delayMs = Date.parse(reminder.remindAt) - getServerTimeMs();
      if (delayMs >= MIN_SCHEDULING_DELAY_MS && !signal.aborted) {
        await push.scheduleNotification(buildReminderNotification(reminder), delayMs);
      }
    }
  };
}
