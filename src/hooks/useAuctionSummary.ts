import { auctionsApi } from '../services/api/auctionsApi';
import { useRefreshAuctionsAt } from './useRefreshAuctionsAt';

/** Loads the auction counts, and keeps every auction list current as auctions start and close. */
export function useAuctionSummary() {
  const query = auctionsApi.useGetAuctionSummaryQuery();
  useRefreshAuctionsAt(query.data?.nextChangeAt);
  return query;
}
