import { act, screen } from '@testing-library/react-native';
import { buildAlert } from '../../../../dev/fakes/alertRecords';
import { buildUser, buildVehicle } from '../../../../dev/fakes/records';
import { createInboxApi, getCurrentRoute, sendAlertEvent } from '../../../../dev/testing/alerts';
import { pressButton } from '../../../../dev/testing/bidding';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';

const OUTBID_LOT = { version: 3, bidStatus: 'outbid', currentBidEur: 8100, minimumBidEur: 8200 };
const SECOND_LOT = { targetId: 'vehicle-2', title: 'Opel Astra' };

async function renderBanner(configureServices?) {
  const api = createInboxApi().on('get', '/vehicles/{vehicle_id}', ({ url }) =>
    buildVehicle({ ...OUTBID_LOT, id: url.split('/').pop() }),
  );
  const { services } = await renderApp({ path: 'alerts', api, configureServices });
  await sendAlertEvent(services, buildAlert('outbid'));
  await advanceTime(100);
  return services;
}

async function sendLotState({ sockets }, overrides) {
  act(() => sockets.sendMessage({ type: 'lots', lots: [buildVehicle(overrides)] }));
  await advanceTime(100);
}

function isBannerShown() {
  return screen.queryByTestId('outbid-banner') !== null;
}

test('shows both amounts for eight seconds', async () => {
  await renderBanner();
  await advanceTime(7500);
  expect(screen.getByText('Now €8,100 · Yours €8,000')).toBeOnTheScreen();
  await advanceTime(500);
  expect(isBannerShown()).toBe(false);
});

test('opens the confirmation with one press', async () => {
  await renderBanner();
  await pressButton('Bid again €8,200');
  expect(screen.getByTestId('confirmation-track')).toBeOnTheScreen();
  expect(isBannerShown()).toBe(false);
});

test('opens the vehicle', async () => {
  await renderBanner();
  await pressButton(/You have been outbid/);
  expect(getCurrentRoute()).toEqual({ name: 'VehicleDetail', params: { vehicleId: 'vehicle-1' } });
});

test('updates the current bid', async () => {
  await sendLotState(await renderBanner(), { ...OUTBID_LOT, version: 4, currentBidEur: 9000 });
  expect(screen.getByText('Now €9,000 · Yours €8,000')).toBeOnTheScreen();
});

test.each([
  ['the company leads again', { bidStatus: 'leading', currentBidEur: 8200 }],
  ['the lot is withdrawn', { bidStatus: 'lost', status: 'withdrawn' }],
])('is dismissed when %s', async (_, lot) => {
  await sendLotState(await renderBanner(), { ...lot, version: 4 });
  expect(isBannerShown()).toBe(false);
});

test('shows when the alert arrives before the lot update', async () => {
  const { services } = await renderApp({ path: 'alerts', api: createInboxApi() });
  await sendLotState(services, { bidStatus: 'leading', currentBidEur: 8000 });
  await sendAlertEvent(services, buildAlert('outbid'));
  expect(isBannerShown()).toBe(true);
});

test('shows nothing for an alert that arrives after the company leads again', async () => {
  const { services } = await renderApp({ path: 'alerts', api: createInboxApi() });
  await sendLotState(services, { bidStatus: 'leading', currentBidEur: 8200 });
  await sendAlertEvent(services, buildAlert('outbid'));
  expect([isBannerShown(), services.push.displayedNotifications]).toEqual([false, []]);
});

test('shows several lots one after another', async () => {
  await sendAlertEvent(await renderBanner(), buildAlert('outbid', SECOND_LOT));
  expect(screen.getByText('Volkswagen Golf')).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.getByText('Opel Astra')).toBeOnTheScreen();
});

test('opens all bids when several lots are outbid', async () => {
  await sendAlertEvent(await renderBanner(), buildAlert('outbid', SECOND_LOT));
  await pressButton('Outbid on 1 more lot');
  expect([getCurrentRoute().name, isBannerShown()]).toEqual(['Activity', false]);
});

test('shows while notification permission is denied', async () => {
  const services = await renderBanner(({ push }) => (push.permission = 'denied'));
  expect([isBannerShown(), services.push.displayedNotifications]).toEqual([true, []]);
});

describe('while a sheet is open', () => {
  async function sendAlertToOpenSheet() {
    const user = buildUser({ isAdmin: true });
    const { services } = await renderApp({ path: 'activity', api: createInboxApi(), user });
    await pressButton('Company');
    await sendAlertEvent(services, buildAlert('outbid'));
    return services;
  }

  test('names the lot above the sheet', async () => {
    await sendAlertToOpenSheet();
    expect(screen.getByTestId('compact-outbid-banner')).toHaveTextContent(/outbid.*Volkswagen Golf/);
  });

  test('lets the system notification interrupt', async () => {
    const { push } = await sendAlertToOpenSheet();
    expect(push.displayedNotifications).toMatchObject([{ channel: 'bidding' }]);
  });

  test('waits until the sheet closes', async () => {
    await sendAlertToOpenSheet();
    await advanceTime(20_000);
    await pressButton('Close');
    expect(isBannerShown()).toBe(true);
  });

  test('a pressed notification closes the sheet', async () => {
    const { push } = await sendAlertToOpenSheet();
    act(() => push.pressNotification(push.displayedNotifications[0]));
    await advanceTime(500);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});
