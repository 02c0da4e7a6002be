import { act, screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/fakes/alertRecords';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildVehicle } from '../../../dev/fakes/records';
import { createInboxApi, getCurrentRoute, sendAlertEvent } from '../../../dev/testing/alerts';
import { pressButton } from '../../../dev/testing/bidding';
import { setNetworkType } from '../../../dev/testing/device';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const path = 'alerts';

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

test('groups unread alerts above earlier ones', async () => {
  await renderApp({ path, api: createInboxApi([buildAlert('outbid'), buildAlert('won', { read: true })]) });
  expect(getHeadings()).toEqual(['Alerts', 'Unread', 'Earlier']);
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test.each([
  ['outbid', /You have been outbid/, 'VehicleDetail', { vehicleId: 'vehicle-1' }],
  ['closing_soon', /Closing in 10 minutes/, 'VehicleDetail', { vehicleId: 'vehicle-1' }],
  ['lot_withdrawn', /Lot withdrawn/, 'VehicleDetail', { vehicleId: 'vehicle-1' }],
  ['won', /You won the Volkswagen Golf/, 'PurchaseDetail', { purchaseId: 'vehicle-1' }],
  ['purchase_updated', /on its way/, 'PurchaseDetail', { purchaseId: 'vehicle-1' }],
  ['new_auction', /Spain.*Valencia City Cars · 72 lots/, 'AuctionDetail', { auctionId: 'auction-1' }],
])('opens the target of a %s alert', async (type, label, name, params) => {
  await renderApp({ path, api: createInboxApi([buildAlert(type)]) });
  await pressButton(label);
  expect(getCurrentRoute()).toEqual({ name, params });
});

test('opens the search of a saved_search alert', async () => {
  await renderApp({ path, api: createInboxApi([buildAlert('saved_search')]) });
  await pressButton(/4 new matches for “Vans DE”.*Renault Master, Ford Transit and 2 more/);
  expect(getCurrentRoute().name).toBe('Search');
});

test('marks an opened alert as read', async () => {
  const alerts = [buildAlert('won'), buildAlert('new_auction')];
  await renderApp({ path, api: createInboxApi(alerts) });
  await pressButton(/You won/);
  expect(alerts.map(alert => alert.read)).toEqual([true, false]);
});

test('marks all alerts as read', async () => {
  await renderApp({ path, api: createInboxApi([buildAlert('won'), buildAlert('new_auction')]) });
  await pressButton('Mark all read');
  expect(getHeadings()).toEqual(['Alerts', 'Earlier']);
  expect(screen.queryByRole('button', { name: 'Mark all read' })).toBeNull();
});

test('keeps alerts unread and says so when marking fails', async () => {
  const api = createInboxApi([buildAlert('won')]).on('post', '/alerts/read', () => {
    throw new FakeApiError(500, 'internal_error');
  });
  await renderApp({ path, api });
  await pressButton('Mark all read');
  expect(screen.getByText('Your alerts were not marked as read')).toBeOnTheScreen();
  expect(getHeadings()).toEqual(['Alerts', 'Unread']);
});

test('offers to bid again once per lot, at the current minimum', async () => {
  const lot = buildVehicle({ bidStatus: 'outbid', minimumBidEur: 8600 });
  const api = createInboxApi([buildAlert('outbid', { lot }), buildAlert('outbid', { lot })]);
  await renderApp({ path, api: api.on('get', '/vehicles/{vehicle_id}', () => lot) });
  await advanceTime(100);
  expect(screen.getAllByRole('button', { name: 'Bid again €8,600' })).toHaveLength(1);
});

test('marks an alert as read when the user bids again from its row', async () => {
  const lot = buildVehicle({ bidStatus: 'outbid' });
  const alerts = [buildAlert('outbid', { lot })];
  await renderApp({ path, api: createInboxApi(alerts).on('get', '/vehicles/{vehicle_id}', () => lot) });
  await advanceTime(100);
  await pressButton(/^Bid again/);
  expect(alerts[0].read).toBe(true);
});

test('lists a muted alert at once, without a notification', async () => {
  const alerts = [];
  const { services } = await renderApp({ path, api: createInboxApi(alerts) });
  alerts.push(buildAlert('new_auction'));
  await sendAlertEvent(services, alerts[0], []);
  expect(screen.getByRole('button', { name: /Valencia City Cars/ })).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
  expect(services.push.displayedNotifications).toEqual([]);
});

test('lists an alert of a type that this version does not know', async () => {
  await renderApp({ path, api: createInboxApi([buildAlert('price_drop')]) });
  expect(screen.getByRole('button', { name: /News from Lotlane.*Volkswagen Golf/ })).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await renderApp({ path, api: createInboxApi().on('get', '/alerts', () => new Promise(() => {})) });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('opens the search from the empty inbox', async () => {
  await renderApp({ path, api: createInboxApi() });
  await pressButton('Search vehicles');
  expect(getCurrentRoute().name).toBe('Search');
});

test('loads the inbox on a retry after an error', async () => {
  const api = createInboxApi().on('get', '/alerts', () => {
    throw new FakeApiError(500, 'internal_error');
  });
  await renderApp({ path, api });
  api.on('get', '/alerts', () => ({ items: [buildAlert('won')], nextCursor: null }));
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: /You won/ })).toBeOnTheScreen();
});

test('keeps the inbox read-only while offline', async () => {
  const { api } = await renderApp({ path, api: createInboxApi([buildAlert('won')]) });
  api.mode = 'down';
  act(() => setNetworkType('none'));
  await advanceTime(3000);
  expect(screen.getByRole('button', { name: /You won/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});
