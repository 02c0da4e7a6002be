import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/fakes/alertRecords';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildUser, buildVehicle, formatTimeFromNow } from '../../../dev/fakes/records';
import { buildSavedSearch } from '../../../dev/fakes/searchRecords';
import { createInboxApi, getCurrentRoute, sendAlertEvent } from '../../../dev/testing/alerts';
import { setAppState } from '../../../dev/testing/device';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const path = 'alerts';
const WON_NOTIFICATION = { data: { type: 'won', targetId: 'vehicle-1', alertId: 'alert-won' } };
const PURCHASE_ROUTE = { name: 'PurchaseDetail', params: { purchaseId: 'vehicle-1' } };

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

function createReminderApi() {
  const reminder = {
    vehicleId: 'vehicle-1',
    title: 'Volkswagen Golf',
    remindAt: formatTimeFromNow(3000),
    lotEndsAt: formatTimeFromNow(3600),
  };
  return createInboxApi().on('get', '/alerts/closing-reminders', () => ({ items: [reminder] }));
}

describe('registration', () => {
  test('stores the device token on the server', async () => {
    const { api, services } = await renderApp({ path, api: createInboxApi() });
    const bodies = api.findRequests('put', '/device-token').map(request => request.body);
    expect(bodies).toEqual([{ token: services.push.registeredToken, platform: 'ios' }]);
  });

  test('is repeated until the server answers', async () => {
    const storeToken = jest.fn().mockRejectedValueOnce(new Error('connection lost')).mockResolvedValue('');
    await renderApp({ path, api: createInboxApi().on('put', '/device-token', storeToken) });
    await advanceTime(20_000);
    expect(storeToken).toHaveBeenCalledTimes(2);
  });

  test('ends with every notification when the company is suspended', async () => {
    const { api, services } = await renderApp({ path, api: createReminderApi() });
    api.on('get', '/alerts', () => {
      throw new FakeApiError(403, 'company_suspended');
    });
    await sendAlertEvent(services, buildAlert('won'));
    expect(services.push).toMatchObject({
      registeredToken: null,
      displayedNotifications: [],
      scheduledNotifications: [],
    });
  });
});

describe('a push', () => {
  test('shows one notification although it arrives twice', async () => {
    const { services } = await renderApp({ path, api: createInboxApi() });
    const alert = buildAlert('won');
    await sendAlertEvent(services, alert);
    await sendAlertEvent(services, alert);
    expect(services.push.displayedNotifications).toMatchObject([
      { title: 'You won the Volkswagen Golf', body: 'Your winning bid is €8,000.' },
    ]);
  });

  test.each(['outbid', 'closing_soon', 'new_auction', 'saved_search', 'lot_withdrawn', 'purchase_updated'])(
    'of type %s from the fake shows a notification',
    async type => {
      const { services } = await renderApp({ path, api: createInboxApi() });
      act(() => services.push.emitAlert(type));
      await advanceTime(100);
      expect(services.push.displayedNotifications).toMatchObject([{ data: { type } }]);
    },
  );

  test('for another device shows nothing', async () => {
    const { services } = await renderApp({ path, api: createInboxApi() });
    await sendAlertEvent(services, buildAlert('won'), ['other-device']);
    expect(services.push.displayedNotifications).toEqual([]);
  });
});

describe('a pressed notification', () => {
  test('opens its target from a cold start and marks its alert as read', async () => {
    const { api } = await renderApp({
      api: createInboxApi(),
      configureServices: ({ push }) => push.pressNotification(WON_NOTIFICATION),
    });
    expect(getCurrentRoute()).toEqual(PURCHASE_ROUTE);
    expect(api.findRequests('post', '/alerts/alert-won/read')).toHaveLength(1);
  });

  test('opens its target after sign-in', async () => {
    const session = { accessToken: 'token', user: buildUser() };
    const api = createInboxApi().on('post', '/auth/sign-in', () => session);
    const { services } = await renderApp({ api, user: null });
    services.push.pressNotification(WON_NOTIFICATION);
    fireEvent.changeText(screen.getByLabelText('E-mail'), session.user.email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
    await pressButton('Sign in');
    await advanceTime(100);
    expect(getCurrentRoute()).toEqual(PURCHASE_ROUTE);
  });

  test.each([
    [{ type: 'Profile', targetId: 'vehicle-1' }, 'Alerts'],
    [{ type: 'constructor', targetId: 'vehicle-1' }, 'Alerts'],
    [{ type: 'outbid', targetId: '../me' }, 'Home'],
    [undefined, 'Home'],
  ])('with data %j leaves the user on %s', async (data, expectedName) => {
    const { services } = await renderApp({ api: createInboxApi() });
    act(() => services.push.pressNotification({ data }));
    await advanceTime(100);
    expect(getCurrentRoute().name).toBe(expectedName);
  });
});

describe('a closing reminder', () => {
  test('is scheduled on the phone', async () => {
    const { services } = await renderApp({ path, api: createReminderApi() });
    const [reminder] = services.push.scheduledNotifications;
    expect(reminder.title).toBe('Closing in 10 minutes');
    expect(reminder.delayMs / 1000).toBeCloseTo(3000, -1);
  });

  test('is cancelled on resume when it no longer applies', async () => {
    const { api, services } = await renderApp({ path, api: createReminderApi() });
    act(() => setAppState('background'));
    api.on('get', '/alerts/closing-reminders', () => ({ items: [] }));
    act(() => setAppState('active'));
    await advanceTime(1000);
    expect(services.push.scheduledNotifications).toEqual([]);
  });

  test("is replaced by the server's alert when it is late", async () => {
    const { services } = await renderApp({ path, api: createReminderApi() });
    const [{ id }] = services.push.scheduledNotifications;
    await sendAlertEvent(services, buildAlert('closing_soon'));
    expect(services.push).toMatchObject({ displayedNotifications: [{ id }], scheduledNotifications: [] });
  });

  test("is not repeated by the server's alert", async () => {
    const { services } = await renderApp({ path, api: createReminderApi() });
    const [reminder] = services.push.scheduledNotifications.splice(0);
    await services.push.showNotification(reminder);
    await sendAlertEvent(services, buildAlert('closing_soon'));
    expect(services.push.displayedNotifications).toEqual([reminder]);
  });
});

test('a saved search makes the app ask for permission', async () => {
  const api = createInboxApi().on('post', '/saved-searches', () => buildSavedSearch());
  const { services } = await renderApp({
    path: 'search?query=golf',
    api,
    configureServices: ({ push }) => (push.permission = 'undetermined'),
  });
  await pressButton('Save search');
  await pressButton('Save');
  expect(services.push.permissionRequestCount).toBe(1);
});

describe('an accepted bid', () => {
  async function renderOutbidLot(permission) {
    const api = createReminderApi()
      .on('get', '/vehicles/{vehicle_id}', () => buildVehicle({ bidStatus: 'outbid' }))
      .on('post', '/vehicles/{vehicle_id}/bids', ({ body }) => ({
        bid: { ...body, state: 'leading' },
        vehicle: buildVehicle({ version: 3, bidStatus: 'leading', currentBidEur: 8100 }),
      }));
    function configureServices({ push, screenReader }) {
      push.permission = permission;
      // The confirmation is a button for a screen reader.
      screenReader.setEnabled(true);
    }
    const { services } = await renderApp({ path, api, configureServices });
    await sendAlertEvent(services, buildAlert('outbid'));
    await advanceTime(100);
    return services.push;
  }

  async function bidAgain() {
    await pressButton('Bid again €8,100');
    await pressButton(/^Place binding bid/);
  }

  test('is the first moment at which the app asks for permission', async () => {
    const push = await renderOutbidLot('undetermined');
    expect(push.permissionRequestCount).toBe(0);
    await bidAgain();
    expect([push.permissionRequestCount, push.scheduledNotifications.length]).toEqual([1, 1]);
  });

  test('does not ask again after a refusal', async () => {
    const push = await renderOutbidLot('denied');
    await bidAgain();
    expect(push.permissionRequestCount).toBe(0);
  });

  test("removes the lot's outbid notification", async () => {
    const push = await renderOutbidLot('granted');
    expect(push.displayedNotifications).toHaveLength(1);
    await bidAgain();
    expect(push.displayedNotifications).toEqual([]);
  });
});

test.each([
  ['denied', true],
  ['granted', false],
])('with permission=%s, a toast for a win is shown: %s', async (permission, isToastExpected) => {
  const configureServices = ({ push }) => (push.permission = permission);
  const { services } = await renderApp({ path, api: createInboxApi(), configureServices });
  await sendAlertEvent(services, buildAlert('won'));
  expect(screen.queryByText(/^You won/) !== null).toBe(isToastExpected);
});
