import uniqueId from 'lodash-es/uniqueId';
import type { AlertResponse, AlertType } from '../../src/services/api/schema';
import { formatTimeFromNow } from './records';

export function buildAlert(type: AlertType, overrides: Partial<AlertResponse> = {}): AlertResponse {
  const samples: Record<AlertType, Partial<AlertResponse>> = {
    outbid: { parameters: { amountEur: 8100, ownAmountEur: 8000 } },
    closing_soon: { parameters: { lotEndsAt: formatTimeFromNow(600) } },
    won: { parameters: { amountEur: 8000 } },
    lot_withdrawn: {},
    purchase_updated: { parameters: { status: 'in_transport' } },
    new_auction: {
      targetId: 'auction-1',
      title: 'Valencia City Cars',
      parameters: { country: 'ES', lotCount: 72 },
    },
    saved_search: {
      targetId: 'saved-search-1',
      title: 'Vans DE',
      parameters: { matchCount: 4, vehicleNames: ['Renault Master', 'Ford Transit'] },
    },
  };
  return {
    id: uniqueId('alert-'),
    type,
    targetId: 'vehicle-1',
    title: 'Volkswagen Golf',
    parameters: {},
    read: false,
    createdAt: formatTimeFromNow(0),
    lot: null,
    ...samples[type],
    ...overrides,
  };
}
