import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import type { AuctionCard, AuctionStatus, AuctionSummary } from '../services/api/schema';

export const AUCTION_STATUSES: AuctionStatus[] = ['live', 'upcoming', 'closed'];

/** Returns when the auction next changes its status, or null if it is closed. */
export function getNextChangeAt({ status, startsAt, closesAt }: AuctionCard): string | null {
  return { upcoming: startsAt, live: closesAt, closed: null }[status];
}

/** An empty `countries` counts all countries. */
export function countAuctions(
  summary: AuctionSummary,
  status: AuctionStatus,
  countries: string[] = [],
): number {
  const matchingCounts = summary.counts.filter(
    count => count.status === status && (countries.length === 0 || countries.includes(count.country)),
  );
  return sumBy(matchingCounts, 'auctionCount');
}

/** Returns the countries that have an auction with any status, those with the most auctions first. */
export function listAuctionCountries({ counts }: AuctionSummary): string[] {
  const sumCounts = (country: string) =>
    sumBy(counts, count => (count.country === country ? count.auctionCount : 0));
  const countries = uniq(counts.map(count => count.country));
  return countries.sort(
    (first, second) => sumCounts(second) - sumCounts(first) || first.localeCompare(second),
  );
}
