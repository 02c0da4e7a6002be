import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { buildBid, buildLeadingVehicle, buildOutbidVehicle } from '../../../../dev/fakes/bidRecords';
import { FakeApiError } from '../../../../dev/fakes/FakeApi';
import { buildUser, buildVehicle } from '../../../../dev/fakes/records';
import {
  confirmSuggestedBid,
  openBidConfirmation,
  pressButton,
  renderVehicle,
  sendLotUpdate,
} from '../../../../dev/testing/bidding';
import { advanceTime } from '../../../../dev/testing/renderApp';
import en from '../../../i18n/en.json';

const BIDS_PATH = '/vehicles/{vehicle_id}/bids';
const BIDS_URL = '/vehicles/vehicle-1/bids';
const RAISED_PRICE = { version: 3, currentBidEur: 8300, minimumBidEur: 8400 };

async function typeAmount(text: string) {
  await renderVehicle();
  await pressButton('Bid €8,100');
  fireEvent.changeText(screen.getByLabelText('Bid amount'), text);
}

test.each([
  ['81.00', 'Too low. The minimum bid is €8,100.'],
  ['80001', 'Too high. The limit for this lot is €80,000.'],
  ['8.100,50', 'Bids are in whole euros, without cents.'],
  ['1e4', 'Enter the amount in digits, such as €8,100.'],
])('refuses the amount %p with its reason', async (text, expectedMessage) => {
  await typeAmount(text);
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

test('replaces an invalid amount with the minimum on request', async () => {
  await typeAmount('8050');
  await pressButton('Use minimum bid €8,100');
  expect(screen.getByRole('button', { name: 'Review bid of €8,100' })).toBeEnabled();
});

test('raises the amount by one increment', async () => {
  await typeAmount('8 101');
  await pressButton('Raise the amount');
  expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('€8,201');
});

test('formats a typed amount when its field loses the focus', async () => {
  await typeAmount('8250');
  expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('8250');
  fireEvent(screen.getByLabelText('Bid amount'), 'blur');
  expect(screen.getByLabelText('Bid amount')).toHaveDisplayValue('€8,250');
});

test('warns about a large jump without blocking it', async () => {
  await typeAmount('18100');
  expect(screen.getByText(/€10,000 above the minimum bid/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review bid of €18,100' })).toBeEnabled();
});

test('sends one bid for a double tap', async () => {
  const { api } = await renderVehicle();
  api.on('post', BIDS_PATH, () => ({ bid: buildBid(), vehicle: buildLeadingVehicle() }));
  await openBidConfirmation();
  const button = screen.getByRole('button', { name: 'Place binding bid of €8,100' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(400);
  expect(api.findRequests('post', BIDS_URL)).toHaveLength(1);
});

test('announces an accepted bid', async () => {
  const { api } = await renderVehicle();
  api.on('post', BIDS_PATH, () => ({ bid: buildBid(), vehicle: buildLeadingVehicle() }));
  await confirmSuggestedBid();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Bid placed. You lead at €8,100.'),
  );
});

test("offers the new minimum when a rival's maximum answers at once", async () => {
  const { api } = await renderVehicle();
  api.on('post', BIDS_PATH, () => ({ bid: buildBid({ state: 'outbid' }), vehicle: buildOutbidVehicle() }));
  await confirmSuggestedBid();
  expect(screen.getByText('Bid placed, but already outbid')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Review bid of €8,600' })).toBeEnabled();
});

test('withdraws the confirmation when the price passes the amount', async () => {
  const { services } = await renderVehicle();
  await openBidConfirmation();
  await sendLotUpdate(services, buildVehicle(RAISED_PRICE));
  expect(screen.getByText('The minimum bid is now €8,400.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Place binding bid/ })).toBeNull();
});

test('offers only to leave when the lot ends during the confirmation', async () => {
  const { services } = await renderVehicle();
  await openBidConfirmation();
  await sendLotUpdate(services, buildVehicle({ version: 3, status: 'sold' }));
  expect(screen.getByRole('button', { name: 'Continue with other lots' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Change amount' })).toBeNull();
});

test('reports a withdrawal in the open sheet', async () => {
  const { services } = await renderVehicle();
  await pressButton('Bid €8,100');
  await sendLotUpdate(services, buildVehicle({ version: 3, status: 'withdrawn' }));
  // Once in the sheet, and once in the bid bar behind it.
  expect(screen.getAllByText(/^Taken off sale/, { includeHiddenElements: true })).toHaveLength(2);
});

test('asks for a new confirmation of the new minimum', async () => {
  const { api, services } = await renderVehicle();
  await openBidConfirmation();
  await sendLotUpdate(services, buildVehicle(RAISED_PRICE));
  await pressButton('Review bid of €8,400');
  expect(screen.getByRole('button', { name: 'Place binding bid of €8,400' })).toBeEnabled();
  expect(api.findRequests('post', BIDS_URL)).toHaveLength(0);
});

test.each([
  'bid_id_conflict',
  'bid_expired',
  'auction_not_started',
  'lot_closed',
  'company_already_leading',
  'bid_limit_reached',
  'bid_below_minimum',
  'bid_above_limit',
] as const)('gives the rejection %s its own message', async code => {
  const { api } = await renderVehicle();
  api.on('post', BIDS_PATH, () => {
    throw new FakeApiError(409, code);
  });
  await confirmSuggestedBid();
  expect(screen.getByText(en.errors[code])).toBeVisible();
});

test('returns to the confirmation after a 401 and a sign-in, without resubmitting', async () => {
  const { api } = await renderVehicle();
  api.on('post', '/auth/sign-in', () => ({ accessToken: 'new-token', user: buildUser() }));
  api.on('post', BIDS_PATH, () => {
    throw new FakeApiError(401, 'invalid_token');
  });
  await confirmSuggestedBid();
  await advanceTime(400);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'jonas@dealer.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Sign in');
  await advanceTime(20_000);
  expect(screen.getByRole('button', { name: 'Place binding bid of €8,100' })).toBeEnabled();
  expect(api.findRequests('post', BIDS_URL)).toHaveLength(1);
});

test('does not report a lead that the socket has already contradicted', async () => {
  const { api, services } = await renderVehicle();
  api.on('post', BIDS_PATH, () => {
    services.sockets.sendMessage({ type: 'lots', lots: [buildOutbidVehicle()] });
    return { bid: buildBid(), vehicle: buildLeadingVehicle() };
  });
  await confirmSuggestedBid();
  expect(screen.getByText('Bid placed, but already outbid')).toBeVisible();
});

test('leaves out the choice of bid kind while the keyboard is open', async () => {
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await typeAmount('8200');
  const kindTab = screen.queryByRole('tab', { name: 'Bid up to' });
  isKeyboardVisible.mockRestore();
  expect(kindTab).toBeNull();
});
