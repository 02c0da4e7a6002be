import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../../../dev/fakes/FakeApi';
import { buildUser, buildVehicle } from '../../../../dev/fakes/records';
import { BERLIN_ADDRESS, buildPricedTransport } from '../../../../dev/fakes/transportRecords';
import { advanceTime, createFakeApi, renderApp } from '../../../../dev/testing/renderApp';
import type { VehicleCard } from '../../../services/api/schema';

async function openVehicle(transport: VehicleCard['transport']) {
  const api = createFakeApi().on('get', '/vehicles/{vehicle_id}', () => buildVehicle({ transport }));
  await renderApp({ api, user: buildUser(transport ? BERLIN_ADDRESS : {}), path: 'vehicles/vehicle-1' });
  return api;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
  await advanceTime(100);
}

test('the vehicle shows transport and the total', async () => {
  await openVehicle(buildPricedTransport());
  expect(screen.getByRole('button', { name: 'Transport estimate' })).toHaveTextContent(
    /Utrecht to Berlin.*€539.*€8,539 total/,
  );
});

test('the bid sheet adds transport to the amount', async () => {
  await openVehicle(buildPricedTransport());
  await pressButton('Bid €8,100');
  expect(screen.getByText('€8,639')).toBeOnTheScreen();
});

test('the confirmation names the total and the VAT regime', async () => {
  await openVehicle(buildPricedTransport());
  await pressButton('Bid €8,100');
  await pressButton(/^Review bid/);
  expect(screen.getByText('€8,639 with €539 transport · excl. VAT')).toBeOnTheScreen();
});

test.each([
  ['no_tariff', /Transport estimate.*Transport not available for this route\.$/],
  ['unknown_pickup', /Transport estimate.*The pickup postcode was not found\.$/],
] as const)('a vehicle with reason=%s says so instead of a price', async (reason, expectedText) => {
  await openVehicle({ priceEur: null, reason });
  expect(screen.getByRole('button', { name: 'Transport estimate' })).toHaveTextContent(expectedText);
});

test('saving an address from the prompt brings the prices', async () => {
  const api = await openVehicle(null);
  api
    .on('patch', '/me', () => buildUser(BERLIN_ADDRESS))
    .on('get', '/vehicles/{vehicle_id}', () => buildVehicle({ transport: buildPricedTransport() }));
  await pressButton('Add delivery address');
  fireEvent.changeText(screen.getByLabelText('Postcode'), '10115');
  await pressButton('Save delivery address');
  expect(screen.getByText('€754')).toBeOnTheScreen();
});

test('a refused address stays in the form with its error', async () => {
  const api = await openVehicle(null);
  api.on('patch', '/me', () => {
    throw new FakeApiError(422, 'invalid_postcode');
  });
  await pressButton('Add delivery address');
  fireEvent.changeText(screen.getByLabelText('Postcode'), '1067');
  await pressButton('Save delivery address');
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('1067');
  expect(screen.getByText(/Invalid postcode/)).toBeOnTheScreen();
});
