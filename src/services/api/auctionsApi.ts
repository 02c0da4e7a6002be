import { api, cursorPaging, type Cursor, type Page } from './api';
import type { AuctionCard, AuctionDetail, AuctionHighlights, AuctionStatus, AuctionSummary } from './schema';

interface AuctionQuery {
  status: AuctionStatus;
  country: string[];
}

export const auctionsApi = api.injectEndpoints({
  endpoints: build => ({
    listAuctions: build.infiniteQuery<Page<AuctionCard>, AuctionQuery, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: '/auctions', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Auctions'],
    }),
    getAuctionHighlights: build.query<AuctionHighlights, void>({
      query: () => ({ url: '/auctions/highlights' }),
      providesTags: ['Auctions'],
    }),
    getAuctionSummary: build.query<AuctionSummary, void>({
      query: () => ({ url: '/auctions/summary' }),
      providesTags: ['Auctions'],
    }),
    getAuction: build.query<AuctionDetail, string>({
      query: auctionId => ({ url: `/auctions/${auctionId}` }),
      providesTags: ['Auctions'],
    }),
  }),
});
