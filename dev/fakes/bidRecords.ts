import type { BidActivityItem, BidRecord, BidSummary, VehicleDetail } from '../../src/services/api/schema';
import { buildVehicle, formatTimeFromNow } from './records';

export function buildBid(overrides: Partial<BidRecord> = {}): BidRecord {
  return {
    id: 'bid-1',
    vehicleId: 'vehicle-1',
    userId: 'user-1',
    companyId: 'company-1',
    amountEur: 8100,
    placedAt: formatTimeFromNow(0),
    expiresAt: null,
    state: 'leading',
    rejectReason: null,
    isAutomatic: false,
    ...overrides,
  };
}

/** The lot of `buildVehicle` after the user's bid of €8,100. */
export function buildLeadingVehicle(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  const state = { version: 3, currentBidEur: 8100, minimumBidEur: 8200, companyBidEur: 8100, bidCount: 2 };
  return buildVehicle({ ...state, bidStatus: 'leading', ...overrides });
}

/** The lot of `buildLeadingVehicle` after a rival's bid of €8,500. */
export function buildOutbidVehicle(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  const state = { version: 4, currentBidEur: 8500, minimumBidEur: 8600, bidCount: 3 };
  return buildLeadingVehicle({ ...state, bidStatus: 'outbid', ...overrides });
}

export function buildBidActivityItem(
  vehicle: VehicleDetail,
  overrides: Partial<BidActivityItem> = {},
): BidActivityItem {
  const bid = buildBid({ id: `bid-of-${vehicle.id}`, vehicleId: vehicle.id });
  return { ...bid, bidderName: 'Jonas Weber', vehicle, ...overrides };
}

export function buildBidSummary(overrides: Partial<BidSummary> = {}): BidSummary {
  const counts = { leadingCount: 0, outbidCount: 0, wonCount: 0, lostCount: 0 };
  return { ...counts, committedEur: 0, atStakeEur: 0, ...overrides };
}
