import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertResponse, LotState } from '../services/api/schema';
import { bidFlowOpened } from './bidFlowSlice';
import { socketConnected } from './realtimeActions';

interface AlertsState {
  /** The outbid alerts for the banner, one per lot. The first is shown and the others wait. */
  bannerQueue: AlertResponse[];
  /** When this user's first socket connected, in the server's time. Earlier alerts are only in the inbox. */
  firstConnectedAtMs: number | null;
}

const initialState: AlertsState = { bannerQueue: [], firstConnectedAtMs: null };

function removeLots(state: AlertsState, vehicleIds: string[]): void {
  state.bannerQueue = state.bannerQueue.filter(alert => !vehicleIds.includes(alert.targetId));
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    bannerQueued({ bannerQueue }, { payload: alert }: PayloadAction<AlertResponse>) {
      const index = bannerQueue.findIndex(queued => queued.targetId === alert.targetId);
      bannerQueue[index === -1 ? bannerQueue.length : index] = alert;
    },
    bannersDismissed: (state, { payload: vehicleIds }: PayloadAction<string[]>) =>
      removeLots(state, vehicleIds),
  },
  extraReducers: builder =>
    builder
      .addCase(bidFlowOpened, (state, { payload }) => removeLots(state, [payload.vehicle.id]))
      .addCase(socketConnected, (state, { payload: timeMs }) => {
        state.firstConnectedAtMs ??= timeMs;
      }),
});

export const { bannerQueued, bannersDismissed } = alertsSlice.actions;

/** `lot` can be older than the alert, so leading counts only at an amount above the rival's. */
export function isOutbidAlertObsolete(alert: AlertResponse, lot: LotState | undefined): boolean {
  if (!lot) {
    return false;
  }
  const isLeadingAgain =
    lot.bidStatus === 'leading' && (lot.currentBidEur ?? 0) > (alert.parameters.amountEur ?? 0);
  return isLeadingAgain || lot.status !== 'open';
}
