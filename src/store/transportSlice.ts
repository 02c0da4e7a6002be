import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TransportOrderInput, TransportOrderResponse } from '../services/api/schema';

export type DeliveryDetails = Required<Omit<TransportOrderInput, 'quoteId'>>;

interface TransportState {
  /** Fills the form of the next booking. */
  lastOrder: TransportOrderResponse | null;
  /** The edited fields of each booking form, by vehicle and destination. */
  drafts: Record<string, Partial<DeliveryDetails> | undefined>;
}

const initialState: TransportState = { lastOrder: null, drafts: {} };

export const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    bookingDraftChanged(
      state,
      { payload }: PayloadAction<{ draftKey: string; changes: Partial<DeliveryDetails> }>,
    ) {
      state.drafts[payload.draftKey] = { ...state.drafts[payload.draftKey], ...payload.changes };
    },
    transportBooked(state, { payload }: PayloadAction<{ draftKey: string; order: TransportOrderResponse }>) {
      delete state.drafts[payload.draftKey];
      state.lastOrder = payload.order;
    },
  },
});

export const { bookingDraftChanged, transportBooked } = transportSlice.actions;
