import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LotState } from '../services/api/schema';

/** The newest known state of each lot, by id, in the order of their last change. */
const initialState: Record<string, LotState | undefined> = {};

/** Drops the other fields of a vehicle. */
function pickLotState(lot: LotState): LotState {
  return {
    id: lot.id,
    version: lot.version,
    status: lot.status,
    startsAt: lot.startsAt,
    lotEndsAt: lot.lotEndsAt,
    extensionSec: lot.extensionSec,
    incrementEur: lot.incrementEur,
    startPriceEur: lot.startPriceEur,
    currentBidEur: lot.currentBidEur,
    bidCount: lot.bidCount,
    minimumBidEur: lot.minimumBidEur,
    bidLimitEur: lot.bidLimitEur,
    bidStatus: lot.bidStatus,
    companyBidEur: lot.companyBidEur,
    isColleagueBid: lot.isColleagueBid,
    proxyBidEur: lot.proxyBidEur,
  };
}

export const lotsSlice = createSlice({
  name: 'lots',
  initialState,
  reducers: {
    lotsReceived: {
      /** `isLive`: the states came over the socket, not in a response. */
      prepare: (lots: LotState[], meta: { isLive: boolean } = { isLive: false }) => ({ payload: lots, meta }),
      reducer(state, { payload: lots }: PayloadAction<LotState[], string, { isLive: boolean }>) {
        for (const lot of lots) {
          if (lot.version > (state[lot.id]?.version ?? 0)) {
            delete state[lot.id];
            state[lot.id] = pickLotState(lot);
          }
        }
      },
    },
    lotsEvicted(state, { payload: lotIds }: PayloadAction<string[]>) {
      lotIds.forEach(id => delete state[id]);
    },
  },
});

export const { lotsReceived, lotsEvicted } = lotsSlice.actions;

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
