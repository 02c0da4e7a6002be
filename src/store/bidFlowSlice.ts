import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../services/api/errors';
import type { VehicleCard } from '../services/api/schema';

export type BidStep =
  | { name: 'amount'; amountEur?: number; rejectionCode?: ApiError['code'] }
  | { name: 'confirmation' | 'submitting' | 'checking'; amountEur: number };

interface BidFlowState {
  isOpen: boolean;
  /** Kept after closing, so that the sheet has content while it slides out. */
  vehicle: VehicleCard | null;
  step: BidStep;
}

const initialState: BidFlowState = { isOpen: false, vehicle: null, step: { name: 'amount' } };

export const bidFlowSlice = createSlice({
  name: 'bidFlow',
  initialState,
  reducers: {
    /** With `amountEur`, the sheet opens on the confirmation of that amount. */
    bidFlowOpened(state, { payload }: PayloadAction<{ vehicle: VehicleCard; amountEur?: number }>) {
      const { vehicle, amountEur } = payload;
      if (!(state.isOpen && isAwaitingResult(state.step))) {
        const step: BidStep = amountEur ? { name: 'confirmation', amountEur } : { name: 'amount' };
        Object.assign(state, { isOpen: true, vehicle, step });
      }
    },
    bidStepChanged(state, { payload }: PayloadAction<BidStep>) {
      state.step = payload;
    },
    bidFlowClosed(state) {
      state.isOpen = false;
    },
  },
});

export const { bidFlowOpened, bidStepChanged, bidFlowClosed } = bidFlowSlice.actions;

export function isAwaitingResult(step: BidStep): boolean {
  return step.name === 'submitting' || step.name === 'checking';
}
