import type { UserResponse, VehicleDetail } from '../../src/services/api/schema';

export function formatTimeFromNow(offsetSec: number): string {
  return new Date(Date.now() + offsetSec * 1000).toISOString();
}

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    email: 'jonas@dealer.example',
    name: 'Jonas Weber',
    isAdmin: false,
    locale: 'en',
    companyId: 'company-1',
    companyName: 'Spreeufer Automobile GmbH',
    companyVatNumber: 'DE999482716',
    companyCountry: 'DE',
    preferredMakes: [],
    preferredCountries: [],
    notifyNewAuction: true,
    notifySavedSearch: true,
    notifyOutbid: true,
    notifyClosing: true,
    deliveryCountry: null,
    deliveryPostcode: null,
    deliveryTown: null,
    ...overrides,
  };
}

/** A live lot at €8,000 with an increment of €100, which ends in an hour. */
export function buildVehicle(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  return {
    id: 'vehicle-1',
    version: 2,
    status: 'open',
    startsAt: formatTimeFromNow(-3600),
    lotEndsAt: formatTimeFromNow(3600),
    extensionSec: 120,
    incrementEur: 100,
    startPriceEur: 8000,
    currentBidEur: 8000,
    bidCount: 1,
    minimumBidEur: 8100,
    bidLimitEur: 80_000,
    bidStatus: 'none',
    companyBidEur: null,
    isColleagueBid: false,
    proxyBidEur: null,
    auctionId: 'auction-1',
    auctionTitle: 'Utrecht Lease Returns',
    lotNumber: 27,
    make: 'Volkswagen',
    model: 'Golf',
    variant: '2.0 TDI',
    firstRegistration: '2021-03-01',
    mileageKm: 84_210,
    mileageGuaranteed: true,
    fuel: 'diesel',
    gearbox: 'manual',
    bodyType: 'estate',
    colour: 'blue',
    powerKw: 110,
    locationCountry: 'NL',
    locationPostcode: '3542',
    locationTown: 'Utrecht',
    vatRegime: 'vat',
    photoUrl: '/photos/front.jpg',
    photoUrls: ['/photos/front.jpg'],
    damageReport: [],
    maintenanceEntries: [],
    isFavourite: false,
    transport: null,
    ...overrides,
  };
}
