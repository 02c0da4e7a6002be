import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchCriteria, VehicleSort } from '../services/api/schema';
import { omitEmptyCriteria } from '../utils/searchCriteria';

interface SearchState {
  criteria: SearchCriteria;
  sort: VehicleSort;
}

const initialState: SearchState = { criteria: {}, sort: 'ending_soonest' };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    criteriaChanged(state, { payload }: PayloadAction<SearchCriteria>) {
      state.criteria = omitEmptyCriteria(payload);
    },
    sortChanged(state, { payload }: PayloadAction<VehicleSort>) {
      state.sort = payload;
    },
  },
});

export const { criteriaChanged, sortChanged } = searchSlice.actions;
