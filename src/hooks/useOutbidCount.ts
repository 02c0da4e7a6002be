import { biddingApi } from '../services/api/biddingApi';

export function useOutbidCount(): number {
  return biddingApi.useGetBidSummaryQuery({}).data?.outbidCount ?? 0;
}
