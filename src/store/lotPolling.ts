import chunk from 'lodash-es/chunk';
import { AppState } from 'react-native';
import { sendRequest } from '../services/api/baseQuery';
import { MAX_SUBSCRIPTION_COUNT } from '../services/realtime/messages';
import { getServerTimeMs } from '../services/realtime/serverClock';
import { getWatchedLotIds } from '../services/realtime/watchedLots';
import { getLotPhase } from '../utils/lotPhase';
import type { AppThunk, RootState, StopFunction } from './store';

const POLL_INTERVAL_MS = 3000;
/** Publishing a change can fail without the socket noticing, so a connected app also polls this often. */
const RECONCILE_INTERVAL_MS = 60_000;
/** The time that the closing job and the socket get to report the result of a lot. */
const CLOSING_GRACE_MS = 2000;
const MAX_IDS_PER_REQUEST = 100;

/** The open lots that are mounted, then those on which the company has a bid. */
export function selectLiveLotIds({ lots }: RootState): string[] {
  const biddingIds = Object.keys(lots).filter(id => lots[id]?.bidStatus !== 'none');
  return [...new Set([...getWatchedLotIds(), ...biddingIds])]
    .filter(id => (lots[id]?.status ?? 'open') === 'open')
    .slice(0, MAX_SUBSCRIPTION_COUNT);
}

function selectOverdueLotIds(state: RootState): string[] {
  const cutoffMs = getServerTimeMs() - CLOSING_GRACE_MS;
  return selectLiveLotIds(state).filter(id => {
    const lot = state.lots[id];
    return lot && getLotPhase(lot, cutoffMs) === 'closing';
  });
}

export function startLotPolling(getIsSocketReady: () => boolean): AppThunk<StopFunction> {
  return (dispatch, getState, extra) => {
    const controller = new AbortController();
    const context = { dispatch, getState, extra, signal: controller.signal };
    let reconciledAtMs = performance.now();
    let timerId = setTimeout(pollLots, POLL_INTERVAL_MS);

    function getDueLotIds(): string[] {
      if (AppState.currentState === 'background') {
        return [];
      }
      if (getIsSocketReady() && performance.now() - reconciledAtMs < RECONCILE_INTERVAL_MS) {
        return selectOverdueLotIds(getState());
      }
      reconciledAtMs = performance.now();
      return selectLiveLotIds(getState());
    }

    async function pollLots(): Promise<void> {
      const batches = chunk(getDueLotIds(), MAX_IDS_PER_REQUEST);
      await Promise.all(batches.map(id => sendRequest({ url: '/lots', params: { id } }, context)));
      if (!controller.signal.aborted) {
        timerId = setTimeout(pollLots, POLL_INTERVAL_MS);
      }
    }

    return () => {
      controller.abort();
      clearTimeout(timerId);
    };
  };
}
