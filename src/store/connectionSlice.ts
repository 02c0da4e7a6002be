import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionInterrupted } from './sessionSlice';

/** `unavailable`: the API answers, but only with 503. */
export type ConnectionStatus = 'online' | 'offline' | 'unavailable';

interface ConnectionState {
  isNetworkConnected: boolean;
  serverStatus: ConnectionStatus;
  /** When the oldest data on screen was known to be current, on the phone's clock. */
  dataTimeMs: number | null;
}

const initialState: ConnectionState = { isNetworkConnected: true, serverStatus: 'online', dataTimeMs: null };

/** A request or the socket failed. The health check that follows decides whether the app is offline. */
export const connectionFailed = createAction('connection/connectionFailed');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isNetworkConnected = isConnected;
    },
    healthChecked(state, { payload: status }: PayloadAction<ConnectionStatus>) {
      state.serverStatus = status;
    },
    serverResponded(state, { payload: timeMs }: PayloadAction<number>) {
      state.dataTimeMs = timeMs;
    },
    savedDataShown(state, { payload: savedAtMs }: PayloadAction<number>) {
      state.dataTimeMs = Math.min(state.dataTimeMs ?? savedAtMs, savedAtMs);
    },
  },
  // Health checks stop with the session, so their last result must not disable the sign-in form.
  extraReducers: builder => builder.addCase(sessionInterrupted, () => initialState),
  selectors: {
    selectConnectionStatus: (state): ConnectionStatus =>
      state.isNetworkConnected ? state.serverStatus : 'offline',
    selectIsOnline: state => state.isNetworkConnected && state.serverStatus === 'online',
  },
});

export const { networkChanged, healthChecked, serverResponded, savedDataShown } = connectionSlice.actions;
export const { selectConnectionStatus, selectIsOnline } = connectionSlice.selectors;
