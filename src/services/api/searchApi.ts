import { api, cursorPaging, type Cursor, type Page } from './api';
import type { operations, SearchCriteria, SearchSummary, Suggestions, VehicleCard } from './schema';

export type VehicleQuery = Omit<NonNullable<operations['list_vehicles']['parameters']['query']>, 'cursor'>;

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    listVehicles: build.infiniteQuery<Page<VehicleCard>, VehicleQuery, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: '/vehicles', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Vehicles'],
    }),
    getVehicleSummary: build.query<SearchSummary, SearchCriteria>({
      query: criteria => ({ url: '/vehicles/summary', params: criteria }),
      providesTags: ['Vehicles'],
    }),
    listSuggestions: build.query<Suggestions, string>({
      query: query => ({ url: '/vehicles/suggestions', params: { query } }),
    }),
  }),
});
