import { act, render, screen } from '@testing-library/react-native';
import { buildBid } from '../../../dev/fakes/bidRecords';
import type { FakeApi } from '../../../dev/fakes/FakeApi';
import { buildVehicle, formatTimeFromNow } from '../../../dev/fakes/records';
import {
  confirmSuggestedBid,
  openBidConfirmation,
  pressButton,
  renderVehicle,
} from '../../../dev/testing/bidding';
import { setAppState } from '../../../dev/testing/device';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import { savePendingBid } from '../../services/pendingBids/pendingBidStorage';

const BIDS_URL = '/vehicles/vehicle-1/bids';
const MINUTE_MS = 60_000;

function stallHealthChecks(api: FakeApi): FakeApi {
  return api.on('get', '/health', () => new Promise(() => {}));
}

function answerHealthChecks(api: FakeApi, { serverOffsetMs = 0, delayMs = 0 }): void {
  api.on('get', '/health', async () => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return { serverTime: new Date(Date.now() + serverOffsetMs).toISOString() };
  });
}

/** Confirms the bid, and returns its `expiresAt` relative to the phone's time at the confirmation. */
async function measureExpiryDelayMs(api: FakeApi): Promise<number> {
  const confirmedAtMs = Date.now();
  await pressButton(/^Place binding bid/);
  await advanceTime(5000);
  return Date.parse(api.findRequests('post', BIDS_URL)[0].body.expiresAt) - confirmedAtMs;
}

describe('before the server clock is synchronized', () => {
  async function openConfirmation(): Promise<FakeApi> {
    const { api } = await renderVehicle(buildVehicle(), stallHealthChecks(createFakeApi()));
    await openBidConfirmation();
    return api;
  }

  test('a fast phone clock does not extend the lifetime of a bid', async () => {
    const api = await openConfirmation();
    answerHealthChecks(api, { serverOffsetMs: -MINUTE_MS });
    expect(await measureExpiryDelayMs(api)).toBeCloseTo(10_000 - MINUTE_MS, -1);
  });

  test('the wait for the server clock counts towards the lifetime of a bid', async () => {
    const api = await openConfirmation();
    answerHealthChecks(api, { serverOffsetMs: MINUTE_MS, delayMs: 3000 });
    expect(await measureExpiryDelayMs(api)).toBeCloseTo(10_000 + MINUTE_MS, -1);
  });

  test('a bid is not sent if the server clock cannot be read', async () => {
    const api = await openConfirmation();
    api.mode = 'down';
    await pressButton(/^Place binding bid/);
    expect(screen.getByText(/^Lotlane cannot be reached/)).toBeVisible();
    expect(api.findRequests('post', BIDS_URL)).toEqual([]);
  });
});

test('a bid right after a resume does not use the offset from before the sleep', async () => {
  const { api } = await renderVehicle();
  await openBidConfirmation();
  stallHealthChecks(api);
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await advanceTime(100);
  answerHealthChecks(api, { serverOffsetMs: MINUTE_MS });
  expect(await measureExpiryDelayMs(api)).toBeCloseTo(10_000 + MINUTE_MS, -1);
});

test('a bid with a synchronized clock waits for no other request', async () => {
  const { api } = await renderVehicle();
  stallHealthChecks(api);
  await confirmSuggestedBid();
  expect(api.findRequests('post', BIDS_URL)).toHaveLength(1);
});

test('an outcome that arrives while Android recreates the activity is shown', async () => {
  const { api, App } = await renderVehicle();
  api.on('post', '/vehicles/{vehicle_id}/bids', () => Promise.reject(new Error('The response is lost')));
  await confirmSuggestedBid();
  screen.unmount();
  await advanceTime(20_000);
  render(<App />);
  await advanceTime(1000);
  expect(screen.getByText('Not received')).toBeOnTheScreen();
});

test('of two stored requests for one lot, the later one is reported', async () => {
  const request = {
    kind: 'bid',
    vehicleId: 'vehicle-1',
    vehicleName: 'Volkswagen Golf',
    expiresAt: formatTimeFromNow(-60),
  } as const;
  await savePendingBid('user-1', { ...request, id: 'later', amountEur: 8500, sentAtMs: 2000 });
  await savePendingBid('user-1', { ...request, id: 'earlier', amountEur: 8100, sentAtMs: 1000 });
  const api = createFakeApi().on('get', '/bids/{bid_id}', ({ url }) =>
    buildBid(url === '/bids/later' ? { state: 'leading', amountEur: 8500 } : { state: 'outbid' }),
  );
  await renderApp({ api });
  expect(screen.getByRole('link', { name: /You lead at €8,500/ })).toBeVisible();
});
