import { favouritesReceived } from '../../store/favouritesSlice';
import { api, type Cursor } from './api';
import type { BidHistoryPage, ComparableSales, VehicleDetail } from './schema';

export const vehiclesApi = api.injectEndpoints({
  endpoints: build => ({
    getVehicle: build.query<VehicleDetail, string>({
      query: vehicleId => ({ url: `/vehicles/${vehicleId}` }),
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const requestedAtMs = Date.now();
        // The query's hook reports a failure.
        const result = await queryFulfilled.catch(() => undefined);
        if (result) {
          dispatch(favouritesReceived({ vehicles: [result.data], requestedAtMs }));
        }
      },
      providesTags: ['Vehicles'],
    }),
    listBidHistory: build.infiniteQuery<BidHistoryPage, string, Cursor>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: vehicleId, pageParam }) => ({
        url: `/vehicles/${vehicleId}/bid-history`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Vehicles'],
    }),
    getComparableSales: build.query<ComparableSales, string>({
      query: vehicleId => ({ url: `/vehicles/${vehicleId}/comparable-sales` }),
      providesTags: ['Vehicles'],
    }),
  }),
});
