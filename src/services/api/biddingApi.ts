import { api, cursorPaging, type Cursor, type Page } from './api';
import type {
  BidActivityItem,
  BidRecord,
  BidRequest,
  BidResponse,
  BidScope,
  BidStatusFilter,
  BidSummary,
  LotClock,
  LotState,
  ProxyBidRequest,
  ProxyBidResponse,
} from './schema';

export const biddingApi = api.injectEndpoints({
  endpoints: build => ({
    submitBid: build.mutation<BidResponse, { vehicleId: string; request: BidRequest }>({
      query: ({ vehicleId, request }) => ({
        method: 'POST',
        url: `/vehicles/${vehicleId}/bids`,
        data: request,
      }),
    }),
    setProxyBid: build.mutation<ProxyBidResponse, { vehicleId: string; request: ProxyBidRequest }>({
      query: ({ vehicleId, request }) => ({
        method: 'PUT',
        url: `/vehicles/${vehicleId}/proxy-bid`,
        data: request,
      }),
    }),
    cancelProxyBid: build.mutation<ProxyBidResponse, { vehicleId: string; expiresAt: string }>({
      query: ({ vehicleId, expiresAt }) => ({
        method: 'DELETE',
        url: `/vehicles/${vehicleId}/proxy-bid`,
        params: { expiresAt },
      }),
    }),
    // These three reads are mutations, so that neither the cache nor an earlier request answers them.
    checkBid: build.mutation<BidRecord, string>({ query: bidId => ({ url: `/bids/${bidId}` }) }),
    checkLot: build.mutation<LotState, string>({ query: vehicleId => ({ url: `/vehicles/${vehicleId}` }) }),
    checkLotClock: build.mutation<LotClock, string>({
      query: vehicleId => ({ url: `/vehicles/${vehicleId}/clock` }),
    }),

    listBids: build.infiniteQuery<
      Page<BidActivityItem>,
      { scope?: BidScope; status?: BidStatusFilter },
      Cursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: '/bids', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Bids'],
    }),
    getBidSummary: build.query<BidSummary, { scope?: BidScope }>({
      query: params => ({ url: '/bid-summary', params }),
      providesTags: ['Bids'],
    }),
  }),
});
