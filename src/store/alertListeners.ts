import { isAnyOf } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { alertsApi, INBOX_TAG, REMINDERS_TAG } from '../services/api/alertsApi';
import type { ApiTag } from '../services/api/api';
import { getApiError, isServerDown } from '../services/api/errors';
import { favouritesApi } from '../services/api/favouritesApi';
import { profileApi } from '../services/api/profileApi';
import { savedSearchesApi } from '../services/api/savedSearchesApi';
import type { AlertType } from '../services/api/schema';
import { clearDeviceToken, loadDeviceToken } from '../services/push/deviceToken';
import { getLotNotificationId } from '../utils/notifications';
import { bannersDismissed, isOutbidAlertObsolete } from './alertsSlice';
import {
  openNotification,
  presentAlert,
  recoverOutbidAlerts,
  requestNotificationPermission,
  scheduleReminders,
} from './alertThunks';
import { bidRequestResolved } from './bidFlowSlice';
import { isBidPlaced, isLeading } from './bidResults';
import { socketConnected, userEventReceived } from './realtimeActions';
import { selectIsSignedIn, userDataCleared } from './sessionSlice';
import type { RootState, StartListening } from './store';

const REGISTRATION_RETRY_DELAY_MS = 5000;

/** The cached data that an alert makes stale, besides the inbox. */
const TAGS_BY_ALERT_TYPE: Partial<Record<AlertType, ApiTag[]>> = {
  lot_withdrawn: ['Bids'],
  won: ['Purchases'],
  purchase_updated: ['Purchases'],
  saved_search: ['SavedSearches'],
};

export function startAlertListeners(startListening: StartListening): void {
  startRegistrationListeners(startListening);
  startMessageListeners(startListening);
  startReminderListeners(startListening);
}

function startRegistrationListeners(startListening: StartListening): void {
  // Runs from each sign-in until the session ends.
  startListening({
    predicate: (_, state, previous) => selectIsSignedIn(state) && !selectIsSignedIn(previous),
    async effect(_, { condition, dispatch, extra, fork }) {
      const { push } = extra.services;
      const sessionEnd = condition((__, state) => !selectIsSignedIn(state));
      const token = await loadDeviceToken();
      push.register(token);
      const subscriptions = [
        push.onMessage(alert => dispatch(presentAlert(alert))),
        push.onNotificationPress(data => dispatch(openNotification(data))),
        dispatch(alertsApi.endpoints.listClosingReminders.initiate()).unsubscribe,
      ];
      // The end of this effect cancels the fork.
      fork(async ({ delay }) => {
        const request = { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' } as const;
        while (true) {
          const { error } = await dispatch(alertsApi.endpoints.storeDeviceToken.initiate(request));
          if (!error || !isServerDown(getApiError(error).code)) {
            return;
          }
          await delay(REGISTRATION_RETRY_DELAY_MS);
        }
      });
      await sessionEnd;
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  });

  startListening({
    actionCreator: userDataCleared,
    async effect(_, { extra }) {
      await Promise.all([extra.services.push.unregister(), clearDeviceToken()]);
    },
  });

  startListening({
    predicate: action =>
      (bidRequestResolved.match(action) && isBidPlaced(action.payload.outcome)) ||
      savedSearchesApi.endpoints.createSavedSearch.matchFulfilled(action),
    effect: (_, { dispatch }) => dispatch(requestNotificationPermission()),
  });
}

function startMessageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: userEventReceived,
    effect({ payload: event }, { dispatch, extra }) {
      if (event.type !== 'alert') {
        return;
      }
      const message = event.payload;
      dispatch(alertsApi.util.invalidateTags([INBOX_TAG, ...(TAGS_BY_ALERT_TYPE[message.alert.type] ?? [])]));
      extra.services.push.receiveMessage(message);
    },
  });

  // The server does not repeat the messages that it sent between two sockets.
  startListening({
    actionCreator: socketConnected,
    async effect(_, { dispatch, getOriginalState }) {
      const { firstConnectedAtMs } = getOriginalState().alerts;
      if (firstConnectedAtMs !== null) {
        await dispatch(recoverOutbidAlerts(firstConnectedAtMs));
      }
    },
  });

  startListening({
    predicate: (_, state, previous) => state.lots !== previous.lots && findObsoleteBanners(state).length > 0,
    effect(_, { dispatch, getState }) {
      dispatch(bannersDismissed(findObsoleteBanners(getState())));
    },
  });

  startListening({
    actionCreator: bidRequestResolved,
    async effect({ payload: { request, outcome } }, { extra }) {
      if (isLeading(outcome)) {
        await extra.services.push.cancelNotification(getLotNotificationId('outbid', request.vehicleId));
      }
    },
  });
}

/** Returns vehicle ids. */
function findObsoleteBanners({ alerts, lots }: RootState): string[] {
  return alerts.bannerQueue
    .filter(alert => isOutbidAlertObsolete(alert, lots[alert.targetId]))
    .map(alert => alert.targetId);
}

function startReminderListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(alertsApi.endpoints.listClosingReminders.matchFulfilled, userDataCleared),
    async effect(action, { cancelActiveListeners, dispatch, signal }) {
      cancelActiveListeners();
      if (alertsApi.endpoints.listClosingReminders.matchFulfilled(action)) {
        await dispatch(scheduleReminders(action.payload.items, signal));
      }
    },
  });

  // The profile holds the reminders' toggle and their language.
  startListening({
    matcher: isAnyOf(
      favouritesApi.endpoints.setFavourite.matchFulfilled,
      profileApi.endpoints.updateProfile.matchFulfilled,
    ),
    effect(_, { dispatch }) {
      dispatch(alertsApi.util.invalidateTags([REMINDERS_TAG]));
    },
  });
}
