import { api, cursorPaging, type Cursor, type Page } from './api';
import type { operations, VehicleCard } from './schema';

export type VehicleQuery = Omit<NonNullable<operations['list_vehicles']['parameters']['query']>, 'cursor'>;

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    listVehicles: build.infiniteQuery<Page<VehicleCard>, VehicleQuery, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: '/vehicles', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Vehicles'],
    }),
  }),
});
