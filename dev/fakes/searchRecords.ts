import type { SavedSearchResponse, SearchSummary } from '../../src/services/api/schema';

const BUCKET_COUNT = 24;
const BUCKET_WIDTH_EUR = 1000;

export function buildSearchSummary(overrides: Partial<SearchSummary> = {}): SearchSummary {
  return {
    totalCount: 214,
    endingSoonCount: 61,
    medianPriceEur: 14_900,
    medianMileageKm: 88_400,
    facets: {
      make: [
        { value: 'Volkswagen', count: 150 },
        { value: 'Škoda', count: 64 },
      ],
      model: [{ value: 'Octavia', count: 40 }],
      fuel: [{ value: 'diesel', count: 131 }],
      gearbox: [{ value: 'manual', count: 75 }],
      bodyType: [
        { value: 'estate', count: 118 },
        { value: 'van', count: 96 },
      ],
      country: [{ value: 'DE', count: 214 }],
      vatRegime: [{ value: 'vat', count: 214 }],
      auctionStatus: [{ value: 'live', count: 214 }],
    },
    priceHistogram: Array.from({ length: BUCKET_COUNT }, (_, index) => ({
      fromEur: index * BUCKET_WIDTH_EUR,
      toEur: index < BUCKET_COUNT - 1 ? (index + 1) * BUCKET_WIDTH_EUR : null,
      count: 9,
    })),
    ...overrides,
  };
}

export function buildSavedSearch(overrides: Partial<SavedSearchResponse> = {}): SavedSearchResponse {
  return {
    id: 'search-1',
    name: 'Vans DE',
    criteria: { query: null, make: [], bodyType: ['van'], mileageMax: 100_000 },
    alertEnabled: true,
    lastNotifiedAt: null,
    matchCount: 38,
    newMatchCount: 4,
    ...overrides,
  };
}
