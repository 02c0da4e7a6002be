import type { ClaimResponse, PurchaseResponse } from '../../src/services/api/schema';
import { buildVehicle, formatTimeFromNow } from './records';

const DAY_SEC = 86_400;

/** A purchase at €8,000 that was delivered three days ago. */
export function buildPurchase(overrides: Partial<PurchaseResponse> = {}): PurchaseResponse {
  return {
    id: 'vehicle-1',
    vehicleId: 'vehicle-1',
    companyId: 'company-1',
    priceEur: 8000,
    status: 'delivered',
    transportOrderId: null,
    wonAt: formatTimeFromNow(-10 * DAY_SEC),
    paidAt: formatTimeFromNow(-9 * DAY_SEC),
    inTransportAt: formatTimeFromNow(-5 * DAY_SEC),
    deliveredAt: formatTimeFromNow(-3 * DAY_SEC),
    claimDeadline: formatTimeFromNow(4 * DAY_SEC),
    claimRestriction: null,
    vehicle: buildVehicle({ status: 'sold', bidStatus: 'won' }),
    ...overrides,
  };
}

export function buildClaim(overrides: Partial<ClaimResponse> = {}): ClaimResponse {
  return {
    id: 'claim-1',
    purchaseId: 'vehicle-1',
    userId: 'user-1',
    category: 'damage',
    description: 'The sliding door has a dent below the handle.',
    photoUrls: [],
    thumbnailUrls: [],
    status: 'submitted',
    createdAt: formatTimeFromNow(0),
    decidedAt: null,
    ...overrides,
  };
}
