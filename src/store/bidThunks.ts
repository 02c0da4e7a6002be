import sortBy from 'lodash-es/sortBy';
import { api } from '../services/api/api';
import { biddingApi } from '../services/api/biddingApi';
import { convertToApiError, getApiError } from '../services/api/errors';
import {
  loadPendingBids,
  removePendingBid,
  savePendingBid,
  type PendingBid,
} from '../services/pendingBids/pendingBidStorage';
import {
  getServerTimeMs,
  isServerClockSynchronized,
  synchronizeServerClock,
} from '../services/realtime/serverClock';
import { createId } from '../utils/createId';
import { getVehicleName } from '../utils/vehicle';
import { isBidPending, waitForOutcome } from './bidChecks';
import {
  bidRequestProgressed,
  bidRequestResolved,
  selectIsShowingVehicle,
  selectPendingStep,
} from './bidFlowSlice';
import {
  describeBidResult,
  findProxyOutcome,
  getBidOutcome,
  getRejectionOutcome,
  isSuccess,
  reconcileOutcome,
  type BidOutcome,
} from './bidResults';
import type { AppThunk } from './store';
import { toastShown } from './toastSlice';

const BID_LIFETIME_MS = 10_000;
const { submitBid, setProxyBid, cancelProxyBid } = biddingApi.endpoints;

/** Sends the confirmed request once. Without a definite answer it asks for the outcome, and never resends. */
export function submitConfirmedBid(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const { bidFlow, session } = getState();
    const { vehicle, step } = bidFlow;
    if (!bidFlow.isOpen || !vehicle || !session.user || step.name !== 'confirmation') {
      return;
    }
    const userId = session.user.id;
    const confirmedAtMs = Date.now();
    const request: PendingBid = {
      id: createId(),
      kind: step.kind,
      amountEur: step.amountEur,
      vehicleId: vehicle.id,
      vehicleName: getVehicleName(vehicle),
      ...getRequestTimes(confirmedAtMs),
    };
    dispatch(bidRequestProgressed({ name: 'sending', request }));

    if (!isServerClockSynchronized()) {
      try {
        await synchronizeServerClock(httpClient);
      } catch (error) {
        const { code } = convertToApiError(error);
        await dispatch(reportOutcome(userId, request, { name: 'rejected', code }));
        return;
      }
    }
    await dispatch(saveAndSendRequest(userId, { ...request, ...getRequestTimes(confirmedAtMs) }));
  };
}

/** The lifetime starts at `confirmedAtMs`, a time on the phone's wall clock, which also runs during sleep. */
function getRequestTimes(confirmedAtMs: number): Pick<PendingBid, 'sentAtMs' | 'expiresAt'> {
  const sentAtMs = getServerTimeMs() - Math.max(0, Date.now() - confirmedAtMs);
  return { sentAtMs, expiresAt: new Date(sentAtMs + BID_LIFETIME_MS).toISOString() };
}

function saveAndSendRequest(userId: string, request: PendingBid): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // After a sign-out, the request would carry the next user's token.
    if (!isBidPending(getState(), request)) {
      return;
    }
    const outcome = await savePendingBid(userId, request).then(
      () => dispatch(sendRequest(request)),
      (): BidOutcome => ({ name: 'notSent' }),
    );
    if (outcome) {
      await dispatch(reportOutcome(userId, request, outcome));
    } else if (isBidPending(getState(), request)) {
      await dispatch(checkRequest(userId, request));
    }
  };
}

/** Checks the requests that had no outcome when the app last stopped or the user signed out. */
export function resumePendingBids(userId: string): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    // A lot has one check at a time, and the last one started replaces the others.
    const requests = sortBy(await loadPendingBids(userId), 'sentAtMs');
    const isResumable = ({ vehicleId }: PendingBid) =>
      getState().session.user?.id === userId && !selectPendingStep(getState(), vehicleId);
    return Promise.all(requests.filter(isResumable).map(request => dispatch(checkRequest(userId, request))));
  };
}

/** Resolves to null if the server may or may not have applied the request. */
function sendRequest(request: PendingBid): AppThunk<Promise<BidOutcome | null>> {
  const { id, kind, vehicleId, amountEur, expiresAt } = request;
  return async dispatch => {
    try {
      if (kind === 'bid') {
        const action = submitBid.initiate({ vehicleId, request: { id, amountEur, expiresAt } });
        return getBidOutcome((await dispatch(action).unwrap()).bid);
      }
      const response =
        kind === 'proxyBid'
          ? dispatch(setProxyBid.initiate({ vehicleId, request: { amountEur, expiresAt } }))
          : dispatch(cancelProxyBid.initiate({ vehicleId, expiresAt }));
      return findProxyOutcome(request, (await response.unwrap()).vehicle);
    } catch (cause) {
      const error = getApiError(cause);
      return error.status !== undefined && error.status < 500 ? getRejectionOutcome(request, error) : null;
    }
  };
}

function checkRequest(userId: string, request: PendingBid): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(bidRequestProgressed({ name: 'checking', request }));
    const outcome = await dispatch(waitForOutcome(request));
    if (outcome) {
      await dispatch(reportOutcome(userId, request, outcome));
    }
  };
}

function reportOutcome(userId: string, request: PendingBid, outcome: BidOutcome): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (isBidPending(getState(), request)) {
      const result = { request, outcome: reconcileOutcome(outcome, getState().lots[request.vehicleId]) };
      if (isSuccess(result.outcome) && selectIsShowingVehicle(getState(), request.vehicleId)) {
        dispatch(toastShown(describeBidResult(result)));
      }
      dispatch(bidRequestResolved(result));
      dispatch(api.util.invalidateTags(['Bids']));
    }
    // A record that stays behind is only checked once more at the next start.
    await removePendingBid(userId, request).catch(() => undefined);
  };
}
