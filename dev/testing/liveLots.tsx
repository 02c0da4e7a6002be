import { act, screen } from '@testing-library/react-native';
import type { LotState, VehicleDetail } from '../../src/services/api/schema';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildVehicle } from '../fakes/records';
import { advanceTime, createFakeApi, renderApp } from './renderApp';

export const VEHICLE_PATH = 'vehicles/vehicle-1';

/** Returns an API that serves `server.vehicle`, which a test can replace. */
export function createVehicleApi(overrides: Partial<VehicleDetail> = {}) {
  const server = { vehicle: buildVehicle(overrides) };
  const api = createFakeApi()
    .on('get', '/vehicles/{vehicle_id}', () => server.vehicle)
    .on('get', '/lots', () => ({ items: [server.vehicle] }));
  return { api, server };
}

export async function renderVehicleScreen(overrides: Partial<VehicleDetail> = {}) {
  const { api, server } = createVehicleApi(overrides);
  const { services } = await renderApp({ api, path: VEHICLE_PATH });
  return { api, server, services };
}

/** Returns the next version of `lot`, after a bid of `amountEur`. */
export function applyBid<Lot extends LotState>(lot: Lot, amountEur: number, changes: Partial<Lot> = {}): Lot {
  return {
    ...lot,
    version: lot.version + 1,
    currentBidEur: amountEur,
    minimumBidEur: amountEur + lot.incrementEur,
    bidCount: lot.bidCount + 1,
    ...changes,
  };
}

export async function sendLotUpdate({ sockets }: FakeServices, lot: LotState): Promise<void> {
  act(() => sockets.sendMessage({ type: 'lots', lots: [lot] }));
  await advanceTime(0);
}

export function queryBidButton(amount: string) {
  return screen.queryByRole('button', { name: `Bid ${amount}` });
}
