import { fireEvent, screen } from '@testing-library/react-native';
import type { LotState } from '../../src/services/api/schema';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildVehicle } from '../fakes/records';
import * as liveLots from './liveLots';
import { advanceTime, createFakeApi, renderApp } from './renderApp';

const SHEET_ANIMATION_MS = 400;

/** Opens the screen of `vehicle` with a screen reader, so that a button confirms in place of the slider. */
export function renderVehicle(vehicle = buildVehicle(), api = createFakeApi()) {
  api.on('get', '/vehicles/{vehicle_id}', () => vehicle);
  return renderApp({
    api,
    path: `vehicles/${vehicle.id}`,
    configureServices: ({ screenReader }) => screenReader.setEnabled(true),
  });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function openBidConfirmation(): Promise<void> {
  await pressButton(/^Bid €/);
  await pressButton(/^Review bid/);
}

export async function confirmSuggestedBid(): Promise<void> {
  await openBidConfirmation();
  await pressButton(/^Place binding bid/);
}

/** Also waits for the sheet's animation. */
export async function sendLotUpdate(services: FakeServices, lot: LotState): Promise<void> {
  await liveLots.sendLotUpdate(services, lot);
  await advanceTime(SHEET_ANIMATION_MS);
}
