import { biddingApi } from '../services/api/biddingApi';
import { getApiError } from '../services/api/errors';
import type { PendingBid } from '../services/pendingBids/pendingBidStorage';
import { getServerTimeMs } from '../services/realtime/serverClock';
import { selectPendingStep } from './bidFlowSlice';
import { findProxyOutcome, getBidOutcome, getExpiredProxyOutcome, type BidOutcome } from './bidResults';
import { selectIsSignedIn } from './sessionSlice';
import type { AppThunk, RootState } from './store';

const BID_TRANSACTION_TIMEOUT_MS = 5000;
const CHECK_INTERVAL_MS = 1000;
const UNTRACKED = { track: false };
const { checkBid, checkLot, checkLotClock } = biddingApi.endpoints;

/** False also after a sign-out, which clears the pending requests from the store. */
export function isBidPending(state: RootState, request: PendingBid): boolean {
  return selectPendingStep(state, request.vehicleId)?.request.id === request.id;
}

/** Asks until the server gives a definite answer. Resolves to null if the user signs out first. */
export function waitForOutcome(request: PendingBid): AppThunk<Promise<BidOutcome | null>> {
  return async (dispatch, getState) => {
    while (isBidPending(getState(), request)) {
      const outcome = selectIsSignedIn(getState()) ? await dispatch(checkOutcome(request)) : null;
      if (outcome) {
        return outcome;
      }
      await new Promise<void>(resolve => setTimeout(resolve, CHECK_INTERVAL_MS));
    }
    return null;
  };
}

function checkOutcome(request: PendingBid): AppThunk<Promise<BidOutcome | null>> {
  return async dispatch => {
    // The order matters: only a read that starts after the deadline proves that the request was not applied.
    const isFinalCheck = await dispatch(hasDeadlinePassed(request));

    if (request.kind !== 'bid') {
      const { data: lot } = await dispatch(checkLot.initiate(request.vehicleId, UNTRACKED));
      if (!lot) {
        return null;
      }
      return findProxyOutcome(request, lot) ?? (isFinalCheck ? getExpiredProxyOutcome(request, lot) : null);
    }
    const { data: bid, error } = await dispatch(checkBid.initiate(request.id, UNTRACKED));
    if (!bid) {
      return isFinalCheck && getApiError(error).code === 'not_found' ? { name: 'notReceived' } : null;
    }
    // Brings the price and the status on every screen up to date.
    dispatch(checkLot.initiate(request.vehicleId, UNTRACKED));
    return getBidOutcome(bid);
  };
}

/** Asks the server, which first waits for a stalled write. The app's clock can also be wrong after a start. */
function hasDeadlinePassed({ expiresAt, vehicleId }: PendingBid): AppThunk<Promise<boolean>> {
  const deadlineMs = Date.parse(expiresAt) + BID_TRANSACTION_TIMEOUT_MS;
  return async dispatch => {
    if (getServerTimeMs() <= deadlineMs) {
      return false;
    }
    const { data } = await dispatch(checkLotClock.initiate(vehicleId, UNTRACKED));
    return data !== undefined && Date.parse(data.serverTime) > deadlineMs;
  };
}
