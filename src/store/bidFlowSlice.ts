import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VehicleCard } from '../services/api/schema';
import type { BidKind, PendingBid } from '../services/pendingBids/pendingBidStorage';
import { isSuccess, type BidResult } from './bidResults';

export interface AmountStep {
  name: 'amount';
  kind: Exclude<BidKind, 'proxyCancellation'>;
  /** Until the user sets it, the sheet suggests an amount that follows the price. */
  amountText?: string;
}

export interface ConfirmationStep {
  name: 'confirmation';
  kind: BidKind;
  amountEur: number;
}

export interface PendingStep {
  name: 'sending' | 'checking';
  request: PendingBid;
}

export type BidStep = AmountStep | ConfirmationStep | PendingStep;

interface BidFlowState {
  isOpen: boolean;
  /** Kept after closing, so that the sheet has content while it slides out. */
  vehicle: VehicleCard | null;
  step: BidStep;
  /** The answer to the last request for `vehicle`, unless it succeeded. */
  result: BidResult | null;
  /** At most one request per vehicle id. It continues when the sheet closes or shows another lot. */
  pendingSteps: Record<string, PendingStep | undefined>;
  /** Results for lots that the sheet was not showing. They stay until the user dismisses them. */
  backgroundResults: BidResult[];
}

const initialState: BidFlowState = {
  isOpen: false,
  vehicle: null,
  step: { name: 'amount', kind: 'bid' },
  result: null,
  pendingSteps: {},
  backgroundResults: [],
};

interface OpenPayload {
  vehicle: VehicleCard;
  /** Opens the sheet on the confirmation of this amount. */
  amountEur?: number;
  kind?: AmountStep['kind'];
}

function isShowingVehicle(state: BidFlowState, vehicleId: string): boolean {
  return state.isOpen && state.vehicle?.id === vehicleId;
}

/** An amount that has been passed needs a new one. Any other failure can be confirmed again. */
function getStepAfterFailure({ request: { kind, amountEur }, outcome }: BidResult): BidStep {
  if (outcome.name === 'outbid') {
    return { name: 'amount', kind: 'bid' };
  }
  return outcome.name === 'maximumPassed'
    ? { name: 'amount', kind: 'proxyBid' }
    : { name: 'confirmation', kind, amountEur };
}

export const bidFlowSlice = createSlice({
  name: 'bidFlow',
  initialState,
  reducers: {
    bidFlowOpened(state, { payload: { vehicle, amountEur, kind = 'bid' } }: PayloadAction<OpenPayload>) {
      const firstStep: BidStep = amountEur
        ? { name: 'confirmation', kind, amountEur }
        : { name: 'amount', kind };
      state.isOpen = true;
      state.vehicle = vehicle;
      state.step = state.pendingSteps[vehicle.id] ?? firstStep;
      state.result = null;
    },
    bidStepChanged(state, { payload }: PayloadAction<AmountStep | ConfirmationStep>) {
      state.step = payload;
      state.result = null;
    },
    bidFlowClosed(state) {
      state.isOpen = false;
    },
    bidRequestProgressed(state, { payload: step }: PayloadAction<PendingStep>) {
      const { vehicleId } = step.request;
      state.pendingSteps[vehicleId] = step;
      state.backgroundResults = state.backgroundResults.filter(
        ({ request }) => request.vehicleId !== vehicleId,
      );
      if (isShowingVehicle(state, vehicleId)) {
        state.step = step;
        state.result = null;
      }
    },
    bidRequestResolved(state, { payload: result }: PayloadAction<BidResult>) {
      const { vehicleId } = result.request;
      delete state.pendingSteps[vehicleId];
      if (!isShowingVehicle(state, vehicleId)) {
        state.backgroundResults.push(result);
      } else if (isSuccess(result.outcome)) {
        state.isOpen = false;
      } else {
        state.step = getStepAfterFailure(result);
        state.result = result;
      }
    },
    bidResultDismissed(state, { payload: requestId }: PayloadAction<string>) {
      state.backgroundResults = state.backgroundResults.filter(({ request }) => request.id !== requestId);
    },
  },
  selectors: {
    selectIsShowingVehicle: isShowingVehicle,
    selectPendingStep: (state, vehicleId: string) => state.pendingSteps[vehicleId],
  },
});

export const {
  bidFlowOpened,
  bidStepChanged,
  bidFlowClosed,
  bidRequestProgressed,
  bidRequestResolved,
  bidResultDismissed,
} = bidFlowSlice.actions;
export const { selectIsShowingVehicle, selectPendingStep } = bidFlowSlice.selectors;
