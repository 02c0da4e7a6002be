import { t } from 'i18next';
import { getFormatters } from '../i18n/formatters';
import { api } from '../services/api/api';
import { biddingApi } from '../services/api/biddingApi';
import { getApiError, type ApiError } from '../services/api/errors';
import type { BidRecord } from '../services/api/schema';
import { getServerTimeMs } from '../services/realtime/serverClock';
import { createId } from '../utils/createId';
import { bidFlowClosed, bidStepChanged } from './bidFlowSlice';
import type { AppThunk } from './store';
import { toastShown } from './toastSlice';

const BID_LIFETIME_MS = 10_000;
const BID_TRANSACTION_TIMEOUT_MS = 5000;
const CHECK_INTERVAL_MS = 1000;

/** Sends the confirmed bid once. Without a definite answer it asks for the outcome, and never resends. */
export function submitConfirmedBid(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { vehicle, step } = getState().bidFlow;
    if (!vehicle || step.name !== 'confirmation') {
      return;
    }
    const { amountEur } = step;
    dispatch(bidStepChanged({ name: 'submitting', amountEur }));

    const expiresAtMs = getServerTimeMs() + BID_LIFETIME_MS;
    const request = { id: createId(), amountEur, expiresAt: new Date(expiresAtMs).toISOString() };
    const { error } = await dispatch(
      biddingApi.endpoints.submitBid.initiate({ vehicleId: vehicle.id, request }),
    );
    const apiError = error && getApiError(error);
    let rejectionCode: ApiError['code'] | null | undefined = apiError?.code;
    let isLeading = true;

    if (apiError && (apiError.status ?? 500) >= 500) {
      dispatch(bidStepChanged({ name: 'checking', amountEur }));
      const bid = await dispatch(waitForBid(request.id, expiresAtMs));
      dispatch(api.util.invalidateTags(['Vehicles']));
      rejectionCode = bid ? bid.rejectReason : 'bid_expired';
      isLeading = bid?.state === 'leading' || bid?.state === 'won';
    }

    if (rejectionCode) {
      dispatch(bidStepChanged({ name: 'amount', amountEur, rejectionCode }));
      return;
    }
    const amount = getFormatters().formatEur(amountEur);
    dispatch(bidFlowClosed());
    dispatch(
      toastShown(
        isLeading
          ? { tone: 'success', title: t('bidding.placed', { amount }), message: t('bidding.placedHint') }
          : { tone: 'warning', title: t('bidding.placedButOutbid', { amount }) },
      ),
    );
  };
}

/** Resolves to null once the server can no longer accept the bid and has not stored it. */
function waitForBid(bidId: string, expiresAtMs: number): AppThunk<Promise<BidRecord | null>> {
  return async dispatch => {
    for (;;) {
      const isFinalCheck = getServerTimeMs() > expiresAtMs + BID_TRANSACTION_TIMEOUT_MS;
      const { data, error } = await dispatch(
        biddingApi.endpoints.getBid.initiate(bidId, { forceRefetch: true, subscribe: false }),
      );
      if (data || (isFinalCheck && getApiError(error).code === 'not_found')) {
        return data ?? null;
      }
      await new Promise<void>(resolve => setTimeout(resolve, CHECK_INTERVAL_MS));
    }
  };
}
