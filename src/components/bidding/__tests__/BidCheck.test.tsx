import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildBid } from '../../../../dev/fakes/bidRecords';
import { FakeApiError, type FakeApi } from '../../../../dev/fakes/FakeApi';
import { buildUser, buildVehicle, formatTimeFromNow } from '../../../../dev/fakes/records';
import { confirmSuggestedBid, pressButton, renderVehicle } from '../../../../dev/testing/bidding';
import { advanceTime, createFakeApi, renderApp } from '../../../../dev/testing/renderApp';
import { loadPendingBids, savePendingBid } from '../../../services/pendingBids/pendingBidStorage';

const BIDS_URL = '/vehicles/vehicle-1/bids';

async function confirmBidWithoutAnswer(error = new Error('The response is lost')): Promise<FakeApi> {
  const { api } = await renderVehicle();
  api.on('post', '/vehicles/{vehicle_id}/bids', () => {
    throw error;
  });
  await confirmSuggestedBid();
  return api;
}

function saveUnansweredBid(): Promise<void> {
  return savePendingBid('user-1', {
    id: 'bid-1',
    kind: 'bid',
    amountEur: 8100,
    vehicleId: 'vehicle-1',
    vehicleName: 'Volkswagen Golf',
    sentAtMs: Date.now() - 70_000,
    expiresAt: formatTimeFromNow(-60),
  });
}

test.each([
  ['a lost response', new Error('The response is lost')],
  ['a 500', new FakeApiError(500, 'internal_error')],
  ['a 503', new FakeApiError(503, 'service_unavailable')],
])('checks the bid after %s', async (_, error) => {
  await confirmBidWithoutAnswer(error);
  expect(screen.getByRole('heading', { name: 'Checking your bid' })).toBeVisible();
});

test.each([
  [{ state: 'leading' }, 'Bid placed. You lead at €8,100.'],
  [{ state: 'outbid' }, 'Bid placed, but already outbid'],
  [{ state: 'won' }, 'You won at €8,100.'],
  [{ state: 'lost' }, 'Bid placed, but it did not win'],
  [{ state: 'rejected', rejectReason: 'lot_closed' }, 'Bidding on this lot has ended.'],
] as const)('reports the stored bid %j', async (fields, expectedText) => {
  const api = await confirmBidWithoutAnswer();
  api.on('get', '/bids/{bid_id}', () => buildBid(fields));
  await advanceTime(1500);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps checking while the server can still accept the bid', async () => {
  await confirmBidWithoutAnswer();
  await advanceTime(14_000);
  expect(screen.getByRole('heading', { name: 'Checking your bid' })).toBeVisible();
});

test('reports "Not received" after the deadline, and sends nothing again', async () => {
  const api = await confirmBidWithoutAnswer();
  await advanceTime(17_000);
  expect(screen.getByText('Not received')).toBeVisible();
  expect(api.findRequests('post', BIDS_URL)).toHaveLength(1);
});

test('gives a retry a new id', async () => {
  const api = await confirmBidWithoutAnswer();
  await advanceTime(17_000);
  await pressButton('Place binding bid of €8,100');
  const [first, second] = api.findRequests('post', BIDS_URL).map(({ body }) => body as { id: string });
  expect(second).toEqual(expect.objectContaining({ id: expect.not.stringMatching(first!.id) }));
});

test('concludes nothing while the server is unreachable', async () => {
  const api = await confirmBidWithoutAnswer();
  api.mode = 'down';
  await advanceTime(30_000);
  expect(screen.getByRole('heading', { name: 'Checking your bid' })).toBeVisible();
});

test('keeps the result of a check that the user left', async () => {
  await confirmBidWithoutAnswer();
  await pressButton('Continue with other lots');
  await advanceTime(30_000);
  expect(screen.getByRole('link', { name: /Not received/ })).toBeVisible();
});

test('offers no second bid on a lot that is being checked', async () => {
  await confirmBidWithoutAnswer();
  await pressButton('Continue with other lots');
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Bid €/ })).toBeNull();
});

test('stores the bid id before the request leaves', async () => {
  const { api } = await renderVehicle();
  let storedIds: string[] = [];
  api.on('post', '/vehicles/{vehicle_id}/bids', async () => {
    storedIds = (await loadPendingBids('user-1')).map(({ id }) => id);
    return { bid: buildBid(), vehicle: buildVehicle() };
  });
  await confirmSuggestedBid();
  expect(api.findRequests('post', BIDS_URL)[0]?.body).toMatchObject({ id: storedIds[0] });
});

test('checks a stored bid after a restart, and then removes it', async () => {
  await saveUnansweredBid();
  const api = createFakeApi().on('get', '/bids/{bid_id}', () => buildBid());
  await renderApp({ api });
  expect(screen.getByText('Bid placed. You lead at €8,100.')).toBeVisible();
  expect(await loadPendingBids('user-1')).toEqual([]);
});

test("does not check another user's stored bid", async () => {
  await saveUnansweredBid();
  const { api } = await renderApp({ user: buildUser({ id: 'user-2' }) });
  expect(api.findRequests('get', '/bids/bid-1')).toHaveLength(0);
});

test('ignores a corrupt stored bid', async () => {
  await createAsyncStorage('pending-bids').setItem('user-1:bid-2', '{"id":');
  await saveUnansweredBid();
  expect(await loadPendingBids('user-1')).toMatchObject([{ id: 'bid-1' }]);
});
