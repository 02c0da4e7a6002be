import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LotState } from '../services/api/schema';

/** The newest known state of each lot, by id. Every screen shows this one state. */
const initialState: Record<string, LotState | undefined> = {};

export const lotsSlice = createSlice({
  name: 'lots',
  initialState,
  reducers: {
    lotsReceived(state, { payload: lots }: PayloadAction<LotState[]>) {
      for (const lot of lots) {
        if (lot.version > (state[lot.id]?.version ?? 0)) {
          state[lot.id] = lot;
        }
      }
    },
  },
});

export const { lotsReceived } = lotsSlice.actions;

/** Returns the lot states at any depth of a response body. */
export function findLotStates(body: unknown): LotState[] {
  if (typeof body !== 'object' || body === null) {
    return [];
  }
  if ('bidStatus' in body && 'version' in body) {
    return [body as LotState];
  }
  return Object.values(body).flatMap(findLotStates);
}
