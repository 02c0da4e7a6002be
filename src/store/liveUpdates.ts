import throttle from 'lodash-es/throttle';
import { alertsApi, INBOX_TAG } from '../services/api/alertsApi';
import { isSessionError } from '../services/api/errors';
import { LiveSocket } from '../services/realtime/LiveSocket';
import type { ServerMessage } from '../services/realtime/messages';
import { getServerTimeMs } from '../services/realtime/serverClock';
import { subscribeToWatchedLots } from '../services/realtime/watchedLots';
import { connectionFailed, serverResponded } from './connectionSlice';
import { selectLiveLotIds, startLotPolling } from './lotPolling';
import { lotsReceived } from './lotsSlice';
import { refetchAllQueries, socketConnected, userEventReceived } from './realtimeActions';
import { sessionInterrupted } from './sessionSlice';
import type { AppThunk, StopFunction } from './store';

const SUBSCRIPTION_INTERVAL_MS = 250;

/** Keeps the lots slice current: through the socket, and by polling while that is down. */
export function startLiveUpdates(): AppThunk<StopFunction> {
  return (dispatch, getState, { services }) => {
    let hasMissedMessages = false;
    const socket = new LiveSocket({
      sockets: services.sockets,
      url: `${services.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`,
      getAccessToken: () => getState().session.accessToken ?? '',
      onMessage: handleMessage,
      onDisconnect() {
        hasMissedMessages = true;
        dispatch(connectionFailed());
      },
    });

    function updateSubscriptions(): void {
      socket.subscribeToLots(selectLiveLotIds(getState()));
    }

    function handleMessage(message: ServerMessage): void {
      switch (message.type) {
        case 'ready':
          updateSubscriptions();
          // An alert that was sent while the socket was connecting is only in the inbox.
          dispatch(hasMissedMessages ? refetchAllQueries() : alertsApi.util.invalidateTags([INBOX_TAG]));
          dispatch(socketConnected(getServerTimeMs()));
          break;
        case 'pong':
          dispatch(serverResponded(Date.now()));
          break;
        case 'lots':
          dispatch(lotsReceived(message.lots, { isLive: true }));
          break;
        case 'event':
          dispatch(userEventReceived(message.event));
          break;
        case 'error':
          if (isSessionError(message.code)) {
            dispatch(sessionInterrupted(message.code));
          }
          break;
      }
    }

    const scheduleSubscriptions = throttle(updateSubscriptions, SUBSCRIPTION_INTERVAL_MS, { leading: false });
    const stopWatching = subscribeToWatchedLots(scheduleSubscriptions);
    const stopPolling = dispatch(startLotPolling(() => socket.isReady));
    socket.open();
    return () => {
      stopWatching();
      stopPolling();
      scheduleSubscriptions.cancel();
      socket.close();
    };
  };
}
