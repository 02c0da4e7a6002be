import type {
  PricedTransport,
  QuoteResponse,
  TransportCalculation,
  TransportOffer,
  TransportOrderResponse,
} from '../../src/services/api/schema';
import { formatTimeFromNow } from './records';

export const BERLIN_ADDRESS = { deliveryCountry: 'DE', deliveryPostcode: '10115', deliveryTown: 'Berlin' };

/** Every record here describes Utrecht to Berlin: 642 km, €539 standard and €754 express. */
export function buildPricedTransport(): PricedTransport {
  return {
    priceEur: 539,
    leadDays: 6,
    expressPriceEur: 754,
    expressLeadDays: 3,
    distanceKm: 642,
    hasFerry: false,
  };
}

export function buildOffer(overrides: Partial<TransportOffer> = {}): TransportOffer {
  const amounts = { baseEur: 140, distanceEur: 398.04 };
  return {
    distanceKm: 642,
    hasFerry: false,
    tariffVersion: '2027.1',
    perKmEur: 0.62,
    expressFactor: 1.4,
    standard: {
      service: 'standard',
      priceEur: 539,
      leadDays: 6,
      ...amounts,
      surchargeEur: 0,
      roundingEur: 0.96,
    },
    express: {
      service: 'express',
      priceEur: 754,
      leadDays: 3,
      ...amounts,
      surchargeEur: 215.21,
      roundingEur: 0.75,
    },
    ...overrides,
  };
}

export function buildCalculation(overrides: Partial<TransportCalculation> = {}): TransportCalculation {
  return {
    destination: { country: 'DE', postcode: '10115', town: 'Berlin' },
    offer: buildOffer(),
    unavailableReason: null,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<QuoteResponse> = {}): QuoteResponse {
  return {
    id: 'quote-1',
    userId: 'user-1',
    vehicleId: 'vehicle-1',
    destCountry: 'DE',
    destPostcode: '10115',
    destTown: 'Berlin',
    distanceKm: 642,
    hasFerry: false,
    service: 'standard',
    priceEur: 539,
    leadDays: 6,
    tariffVersion: '2027.1',
    createdAt: formatTimeFromNow(0),
    expiresAt: formatTimeFromNow(86_400),
    ...overrides,
  };
}

export function buildTransportOrder(): TransportOrderResponse {
  return {
    id: 'order-1',
    purchaseId: 'vehicle-1',
    street: 'Chausseestraße 48',
    town: 'Berlin',
    contactName: 'Mira Kovač',
    contactPhone: '+49 30 23125 048',
    instructions: '',
    bookedAt: formatTimeFromNow(0),
    quote: buildQuote({ id: 'booked-quote' }),
  };
}
