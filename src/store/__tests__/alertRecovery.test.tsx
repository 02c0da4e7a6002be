import { act, screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/fakes/alertRecords';
import { buildUser, buildVehicle, formatTimeFromNow } from '../../../dev/fakes/records';
import { createInboxApi, sendAlertEvent } from '../../../dev/testing/alerts';
import { setNetworkType } from '../../../dev/testing/device';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import type { AlertResponse } from '../../services/api/schema';

async function renderConnectedApp(user = buildUser()) {
  const inbox: AlertResponse[] = [];
  const api = createInboxApi(inbox);
  const { services } = await renderApp({ path: 'auctions', api, user });
  await advanceTime(1000);
  return { inbox, services };
}

async function interruptSocket({ sockets }): Promise<void> {
  act(() => sockets.closeSockets());
  await advanceTime(2000);
}

test('an outbid alert from between two sockets shows its banner and notification', async () => {
  const { inbox, services } = await renderConnectedApp();
  inbox.push(buildAlert('outbid'));
  await interruptSocket(services);
  expect(screen.getByTestId('outbid-banner')).toBeOnTheScreen();
  expect(services.push.displayedNotifications).toHaveLength(1);
});

test('an outbid alert from a time without a network is shown', async () => {
  const { inbox } = await renderConnectedApp();
  act(() => setNetworkType('none'));
  inbox.push(buildAlert('outbid'));
  await advanceTime(3000);
  act(() => setNetworkType('cellular'));
  await advanceTime(1000);
  expect(screen.getByTestId('outbid-banner')).toBeOnTheScreen();
});

test('an alert that the socket delivered is not shown again', async () => {
  const { inbox, services } = await renderConnectedApp();
  const alert = buildAlert('outbid');
  inbox.push(alert);
  await sendAlertEvent(services, alert);
  await interruptSocket(services);
  expect(services.push.displayedNotifications).toHaveLength(1);
});

test.each([
  ['is read', () => ({ read: true })],
  ['is older than the first socket', () => ({ createdAt: formatTimeFromNow(-60) })],
  ['is for a lot that has ended', () => ({ lot: buildVehicle({ version: 9, status: 'sold' }) })],
])('an outbid alert that %s is not shown', async (_, buildOverrides) => {
  const { inbox, services } = await renderConnectedApp();
  inbox.push(buildAlert('outbid', buildOverrides()));
  await interruptSocket(services);
  expect(services.push.displayedNotifications).toEqual([]);
});

test('a muted outbid alert is not shown', async () => {
  const { inbox, services } = await renderConnectedApp(buildUser({ notifyOutbid: false }));
  inbox.push(buildAlert('outbid'));
  await interruptSocket(services);
  expect(services.push.displayedNotifications).toEqual([]);
});
