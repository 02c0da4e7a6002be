import { api } from './api';
import type { BidRecord, BidRequest, BidResponse } from './schema';

export const biddingApi = api.injectEndpoints({
  endpoints: build => ({
    submitBid: build.mutation<BidResponse, { vehicleId: string; request: BidRequest }>({
      query: ({ vehicleId, request }) => ({
        method: 'POST',
        url: `/vehicles/${vehicleId}/bids`,
        data: request,
      }),
      invalidatesTags: ['Bids'],
    }),
    getBid: build.query<BidRecord, string>({
      query: bidId => ({ url: `/bids/${bidId}` }),
    }),
  }),
});
