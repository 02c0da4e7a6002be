import { Linking, Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import '../../../i18n';
import { createNativePushService } from '../nativePushService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

// The library's own validators, which its mock leaves out.
const VALIDATORS = '../../../../node_modules/react-native-notify-kit/dist/validators';
const validateChannel = require(`${VALIDATORS}/validateAndroidChannel`).default;
const validateNotification = require(`${VALIDATORS}/validateNotification`).default;
const validateAndroidOptions = require(`${VALIDATORS}/validateAndroidNotification`).default;
const validateTrigger = require(`${VALIDATORS}/validateTrigger`).default;

const NOTIFICATION = {
  id: 'outbid-vehicle-1',
  channel: 'bidding',
  title: 'You have been outbid',
  body: 'Vans <3.5 t & trucks',
  data: { type: 'outbid', targetId: 'vehicle-1' },
};

function createService(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativePushService();
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['bidding', 'updates', 'quiet'])(
  'the library accepts a notification on channel %s',
  async channel => {
    await createService('android').showNotification({ ...NOTIFICATION, channel });
    expect(validateChannel(notifee.createChannel.mock.lastCall[0]).id).toBe(channel);
    const [notification] = notifee.displayNotification.mock.lastCall;
    expect(validateNotification(notification)).toMatchObject({
      id: NOTIFICATION.id,
      data: NOTIFICATION.data,
    });
    expect(validateAndroidOptions(notification.android)).toMatchObject({
      channelId: channel,
      smallIcon: 'ic_notification',
    });
  },
);

test('a quiet notification has no banner and no sound', async () => {
  await createService('ios').showNotification({ ...NOTIFICATION, channel: 'quiet' });
  expect(notifee.createChannel.mock.lastCall[0].importance).toBe(AndroidImportance.LOW);
  expect(validateNotification(notifee.displayNotification.mock.lastCall[0])).toMatchObject({
    ios: { foregroundPresentationOptions: { alert: false, banner: false, sound: false, list: true } },
  });
});

test.each([
  ['android', 'Vans &lt;3.5 t &amp; trucks'],
  ['ios', 'Vans <3.5 t & trucks'],
])("a user's text stays text on %s", async (platform, expectedBody) => {
  await createService(platform).showNotification(NOTIFICATION);
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test("a delay becomes a trigger on the phone's clock", async () => {
  await createService('android').scheduleNotification(NOTIFICATION, 60_000);
  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateTrigger(trigger).timestamp).toBe(Date.now() + 60_000);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %d is %s', async (authorizationStatus, expectedState) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await createService('ios').permissionState()).toBe(expectedState);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('%s reports presses only', async subscribe => {
  const handler = jest.fn();
  createService('ios').onNotificationPress(handler);
  const [emitEvent] = notifee[subscribe].mock.lastCall;
  await emitEvent({ type: EventType.DISMISSED, detail: { notification: NOTIFICATION } });
  await emitEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('the press that launched the app on Android waits for a handler', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
  const service = createService('android');
  await jest.advanceTimersByTimeAsync(0);
  const handler = jest.fn();
  service.onNotificationPress(handler);
  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test("iOS opens the app's settings, for which the library has no call", async () => {
  await createService('ios').openPermissionSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('unregistering cancels all notifications', async () => {
  await createService('ios').unregister();
  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});
