import sortBy from 'lodash-es/sortBy';
import { AppState } from 'react-native';
import { getAlertText } from '../i18n/alertText';
import { isAlertTargetShown, navigateToAlertTarget } from '../navigation/alertRoutes';
import { closeOpenModals, isModalOpen } from '../navigation/openModals';
import { alertsApi, REMINDERS_TAG } from '../services/api/alertsApi';
import type { AlertResponse, AlertType, ClosingReminder } from '../services/api/schema';
import { loadDeviceToken } from '../services/push/deviceToken';
import { getServerTimeMs } from '../services/realtime/serverClock';
import {
  buildAlertNotification,
  buildReminderNotification,
  notificationDataSchema,
} from '../utils/notifications';
import { bannerQueued, isOutbidAlertObsolete } from './alertsSlice';
import type { AppThunk } from './store';
import { toastShown, type Toast } from './toastSlice';

/** The operating system refuses a time that has passed when the request reaches it. */
const MIN_SCHEDULING_DELAY_MS = 2000;

/** The alerts that a toast announces while notifications are not permitted. */
const TOAST_TONE_BY_TYPE: Partial<Record<AlertType, Toast['tone']>> = {
  won: 'success',
  lot_withdrawn: 'warning',
};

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
      const tone = TOAST_TONE_BY_TYPE[alert.type];
      if (tone) {
        const { title, body } = getAlertText(alert);
        dispatch(toastShown({ tone, title, message: body }));
      }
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

/** Delivers the unread outbid alerts since `sinceMs`. The push service drops those that it has already seen. */
export function recoverOutbidAlerts(sinceMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { push } }) => {
    if (!getState().session.user?.notifyOutbid) {
      return;
    }
    const deviceTokens = [await loadDeviceToken()];
    const { data } = await dispatch(alertsApi.endpoints.checkAlerts.initiate(undefined, { track: false }));
    const outbidAlerts = data?.items.filter(
      ({ type, read, createdAt }) => type === 'outbid' && !read && Date.parse(createdAt) >= sinceMs,
    );
    // Oldest first, because a lot's later alert replaces the earlier one.
    sortBy(outbidAlerts, ({ createdAt }) => Date.parse(createdAt)).forEach(alert =>
      push.receiveMessage({ alert, deviceTokens }),
    );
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
