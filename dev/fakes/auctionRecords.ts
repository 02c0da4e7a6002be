import type { AuctionDetail, Recommendation } from '../../src/services/api/schema';
import { buildVehicle, formatTimeFromNow } from './records';

/** A live auction that closes in an hour. */
export function buildAuction(overrides: Partial<AuctionDetail> = {}): AuctionDetail {
  return {
    id: 'auction-1',
    title: 'Utrecht Lease Returns',
    country: 'NL',
    status: 'live',
    startsAt: formatTimeFromNow(-3600),
    endsAt: formatTimeFromNow(3600),
    closesAt: formatTimeFromNow(3600),
    incrementEur: 100,
    extensionSec: 120,
    vatRegime: 'vat',
    lotCount: 86,
    openLotCount: 86,
    photoUrl: '/photos/front.jpg',
    bidStatus: 'none',
    ...overrides,
  };
}

export function buildRecommendation(overrides: Partial<Recommendation> = {}): Recommendation {
  return { ...buildVehicle(), score: 3, reason: 'preferred_make', ...overrides };
}
