import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildUser, buildVehicle } from '../../../dev/fakes/records';
import {
  BERLIN_ADDRESS,
  buildCalculation,
  buildQuote,
  buildTransportOrder,
} from '../../../dev/fakes/transportRecords';
import { setNetworkType } from '../../../dev/testing/device';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';

const ORDER_PATH = '/purchases/{purchase_id}/transport-order';
const ORDER_URL = '/purchases/vehicle-1/transport-order';

function createApi() {
  return createFakeApi()
    .on('get', '/vehicles/{vehicle_id}', () => buildVehicle({ status: 'sold', bidStatus: 'won' }))
    .on('get', '/transport-calculation', () => buildCalculation())
    .on('post', '/transport-quotes', () => buildQuote())
    .on('get', ORDER_PATH, () => ({ order: null, isEditable: true }))
    .on('put', ORDER_PATH, () => buildTransportOrder());
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
  await advanceTime(100);
}

async function openBookingForm(api = createApi()) {
  await renderApp({ api, user: buildUser(BERLIN_ADDRESS), path: 'vehicles/vehicle-1/transport' });
  await advanceTime(100);
  await pressButton(/Add transport to purchase|Change booking/);
  return api;
}

test('books the quote with the address and without a price', async () => {
  const api = await openBookingForm();
  fireEvent.changeText(screen.getByLabelText('Street and number'), 'Chausseestraße 48');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '+49 30 23125 048');
  await pressButton('Book transport for €539');
  expect(api.findRequests('put', ORDER_URL).map(request => request.body)).toEqual([
    {
      quoteId: 'quote-1',
      street: 'Chausseestraße 48',
      town: 'Berlin',
      contactName: 'Jonas Weber',
      contactPhone: '+49 30 23125 048',
      instructions: '',
    },
  ]);
});

test('asks again with the new price when the quote has expired', async () => {
  const api = await openBookingForm();
  api
    .on('post', '/transport-quotes', () => buildQuote({ id: 'quote-2', priceEur: 560 }))
    .on('put', ORDER_PATH, () => {
      throw new FakeApiError(409, 'quote_expired');
    });
  await pressButton('Book transport for €539');
  expect(screen.getByText(/It is now €560/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Book transport for €560' })).toBeEnabled();
  expect(api.findRequests('put', ORDER_URL)).toHaveLength(1);
});

test('shows the error of a refused field until the field is edited', async () => {
  await openBookingForm(
    createApi().on('put', ORDER_PATH, () => {
      throw new FakeApiError(422, 'validation_failed', { fields: [{ field: 'street', message: '' }] });
    }),
  );
  await pressButton('Book transport for €539');
  expect(screen.getByText('Enter the street and number.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Street and number'), 'C');
  expect(screen.queryAllByText('Enter the street and number.')).toHaveLength(0);
});

test('says that the booking is unconfirmed when the response is lost', async () => {
  await openBookingForm(
    createApi().on('put', ORDER_PATH, () => {
      throw new Error('connection reset');
    }),
  );
  await pressButton('Book transport for €539');
  expect(screen.getByText(/could not confirm your booking/)).toBeVisible();
});

test('reports a booking that was stored although its response was lost', async () => {
  const api = await openBookingForm();
  api.on('put', ORDER_PATH, () => {
    const order = { ...buildTransportOrder(), quote: buildQuote() };
    api.on('get', ORDER_PATH, () => ({ order, isEditable: true }));
    throw new Error('connection reset');
  });
  await pressButton('Book transport for €539');
  expect(screen.getByText('Transport booked for €539')).toBeOnTheScreen();
});

test('requests a failed quote again when the connection returns', async () => {
  const api = await openBookingForm(
    createApi().on('post', '/transport-quotes', () => {
      throw new Error('connection reset');
    }),
  );
  act(() => setNetworkType('none'));
  api.on('post', '/transport-quotes', () => buildQuote());
  act(() => setNetworkType('wifi'));
  await advanceTime(500);
  expect(screen.getByRole('button', { name: 'Book transport for €539' })).toBeEnabled();
});

test('keeps typed text after going back to the calculator', async () => {
  await openBookingForm();
  fireEvent.changeText(screen.getByLabelText('Street and number'), 'Chausseestraße 48');
  await pressButton('Back');
  await pressButton('Add transport to purchase');
  expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Chausseestraße 48');
});

test('fills the form from the order that it replaces', async () => {
  await openBookingForm(
    createApi().on('get', ORDER_PATH, () => ({ order: buildTransportOrder(), isEditable: true })),
  );
  expect(screen.getByLabelText('Contact person')).toHaveDisplayValue('Mira Kovač');
  expect(screen.getByText('This replaces the current booking of €539.')).toBeVisible();
});

test('does not open for a vehicle that is already on its way', async () => {
  await openBookingForm(
    createApi().on('get', ORDER_PATH, () => ({ order: buildTransportOrder(), isEditable: false })),
  );
  expect(screen.getByRole('button', { name: 'Change booking' })).toBeDisabled();
});
