import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildPurchase } from '../../../dev/fakes/purchaseRecords';
import { buildUser, buildVehicle } from '../../../dev/fakes/records';
import { BERLIN_ADDRESS, buildCalculation, buildOffer } from '../../../dev/fakes/transportRecords';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { ErrorCode, TransportCalculation } from '../../services/api/schema';

function createApi(calculate: () => TransportCalculation = buildCalculation) {
  return createFakeApi()
    .on('get', '/vehicles/{vehicle_id}', () => buildVehicle())
    .on('get', '/transport-calculation', () => calculate());
}

function createRefusingApi(code: ErrorCode) {
  return createApi(() => {
    throw new FakeApiError(422, code);
  });
}

async function openCalculator(api = createApi(), user = buildUser(BERLIN_ADDRESS)) {
  await renderApp({ api, user, path: 'vehicles/vehicle-1/transport' });
  await advanceTime(100);
  return api;
}

async function typePostcode(text: string) {
  fireEvent(screen.getByLabelText('Postcode'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Postcode'), text);
  await advanceTime(400);
  await advanceTime(100);
}

test('shows both services to the delivery address, with the tariff version', async () => {
  await openCalculator();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Standard.*€539.*About 6 days/);
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(
    /Express.*€754.*About 3 days · \+40%/,
  );
  expect(screen.getByText('Tariff 2027.1')).toBeVisible();
});

test('adds the chosen service to the next bid', async () => {
  await openCalculator();
  fireEvent.press(screen.getByRole('radio', { name: /Express/ }));
  expect(screen.getByText('€8,854')).toBeVisible();
});

test('offers no bid on a lot at its bid limit', async () => {
  const vehicle = buildVehicle({ minimumBidEur: 5050, bidLimitEur: 5000 });
  await openCalculator(createApi().on('get', '/vehicles/{vehicle_id}', () => vehicle));
  expect(screen.getByText('Price breakdown')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Bid €/ })).toBeNull();
});

test('sends one request after a pause in typing', async () => {
  const api = await openCalculator(createApi(), buildUser());
  for (const text of ['1', '10', '101', '1011']) {
    fireEvent.changeText(screen.getByLabelText('Postcode'), text);
    await advanceTime(100);
  }
  await typePostcode('10115');
  expect(api.findRequests('get', '/transport-calculation')).toHaveLength(1);
});

test('stores no quote for a calculation', async () => {
  const api = await openCalculator();
  expect(screen.getByText('Price breakdown')).toBeVisible();
  expect(api.findRequests('post', '/transport-quotes')).toHaveLength(0);
});

test('hides the previous price as soon as the postcode changes', async () => {
  await openCalculator();
  fireEvent.changeText(screen.getByLabelText('Postcode'), '80331');
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('reports an incomplete postcode only after the field loses the focus', async () => {
  await openCalculator(createRefusingApi('invalid_postcode'), buildUser());
  await typePostcode('101');
  expect(screen.queryAllByText(/Invalid postcode/)).toHaveLength(0);
  fireEvent(screen.getByLabelText('Postcode'), 'blur');
  expect(screen.getByText('Invalid postcode. It should look like 10115.')).toBeVisible();
});

test.each([
  ['unknown_postcode', /Postcode not found/],
  ['transport_not_available', 'Transport not available for this route.'],
] as const)('explains the code %s', async (code, expectedText) => {
  await openCalculator(createRefusingApi(code));
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('replaces the prices with a message when the route has no tariff', async () => {
  await openCalculator(createApi(() => buildCalculation({ offer: null, unavailableReason: 'no_tariff' })));
  expect(screen.getByText('Transport not available for this route.')).toBeVisible();
  expect(screen.queryAllByText(/€/)).toHaveLength(0);
});

test('says when the postcode is matched approximately', async () => {
  const destination = { country: 'DE', postcode: '10114', town: null };
  await openCalculator(createApi(() => buildCalculation({ destination })));
  expect(screen.getByText(/Approximate match/)).toBeVisible();
});

test('notes a ferry crossing', async () => {
  await openCalculator(createApi(() => buildCalculation({ offer: buildOffer({ hasFerry: true }) })));
  expect(screen.getByText('This route includes a ferry crossing.')).toBeVisible();
});

test.each([
  ['DE', 'numeric', '10115'],
  ['NL', 'text', '1012 AB'],
])('suits the keyboard and the example to %s', async (companyCountry, expectedMode, expectedExample) => {
  await openCalculator(createApi(), buildUser({ companyCountry }));
  expect(screen.getByLabelText('Postcode')).toHaveProp('inputMode', expectedMode);
  expect(screen.getByText(`For example ${expectedExample}`)).toBeVisible();
});

test('remembers the destination after a restart', async () => {
  await openCalculator(createApi(), buildUser());
  await typePostcode('10115');
  screen.unmount();
  await openCalculator(createApi(), buildUser());
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('10115');
});

test('opens from a purchase with the delivery address instead of the remembered destination', async () => {
  const destination = { country: 'DE', postcode: '80331', town: 'München' };
  const api = createApi(() => buildCalculation({ destination }))
    .on('get', '/purchases/{purchase_id}', () => buildPurchase())
    .on('get', '/purchases/{purchase_id}/claims', () => ({ items: [], nextCursor: null }))
    .on('get', '/purchases/{purchase_id}/transport-order', () => ({ order: null, isEditable: true }));
  await openCalculator(api);
  await typePostcode('80331');
  screen.unmount();
  await renderApp({ api, user: buildUser(BERLIN_ADDRESS), path: 'purchases/vehicle-1' });
  await advanceTime(100);
  fireEvent.press(screen.getByRole('button', { name: 'Book transport' }));
  await advanceTime(100);
  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('10115');
});

test('disables booking, with the reason, until the vehicle is won', async () => {
  await openCalculator();
  expect(screen.getByRole('button', { name: 'Add transport to purchase' })).toBeDisabled();
  expect(screen.getByText('You can book transport once you have won.')).toBeVisible();
});

test('calculates again after a failed request', async () => {
  const api = await openCalculator(
    createApi(() => {
      throw new FakeApiError(500, 'internal_error');
    }),
  );
  api.on('get', '/transport-calculation', () => buildCalculation());
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(100);
  expect(screen.getByText('Tariff 2027.1')).toBeVisible();
});
