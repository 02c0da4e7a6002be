import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VehicleCard } from '../services/api/schema';

export type FavouriteSubject = Pick<VehicleCard, 'id' | 'isFavourite'>;

interface FavouriteState {
  isFavourite: boolean;
  /** When the server last had this value. Null while the user's change is being sent. */
  confirmedAtMs: number | null;
}

/** Takes precedence over `isFavourite` of a cached card, so that a change shows on every screen. */
const initialState: Record<string, FavouriteState | undefined> = {};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteChanged(
      state,
      { payload: { id, ...favourite } }: PayloadAction<FavouriteState & { id: string }>,
    ) {
      state[id] = favourite;
    },
    /** Ignores a vehicle that the user changed after `requestedAtMs`, because the response predates that. */
    favouritesReceived(
      state,
      { payload }: PayloadAction<{ vehicles: FavouriteSubject[]; requestedAtMs: number }>,
    ) {
      for (const { id, isFavourite } of payload.vehicles) {
        const stored = state[id];
        if (!stored || (stored.confirmedAtMs !== null && stored.confirmedAtMs <= payload.requestedAtMs)) {
          state[id] = { isFavourite, confirmedAtMs: payload.requestedAtMs };
        }
      }
    },
  },
  selectors: {
    selectIsFavourite: (state, vehicle: FavouriteSubject) =>
      state[vehicle.id]?.isFavourite ?? vehicle.isFavourite,
  },
});

export const { favouriteChanged, favouritesReceived } = favouritesSlice.actions;
export const { selectIsFavourite } = favouritesSlice.selectors;
