import { act, screen } from '@testing-library/react-native';
import { formatTimeFromNow } from '../../../../dev/fakes/records';
import { setAppState, setNetworkType } from '../../../../dev/testing/device';
import {
  applyBid,
  queryBidButton,
  renderVehicleScreen,
  sendLotUpdate,
} from '../../../../dev/testing/liveLots';
import { advanceTime } from '../../../../dev/testing/renderApp';

test('the token is sent in the first message, not in the address', async () => {
  const { services } = await renderVehicleScreen();
  expect(services.sockets.openedUrls).toEqual(['wss://api.test/live']);
  expect(services.sockets.messages[0]).toEqual({ type: 'authenticate', accessToken: 'token' });
});

test('the app subscribes to the lot on screen', async () => {
  const { services } = await renderVehicleScreen();
  await advanceTime(500);
  expect(services.sockets.messages.at(-1)).toEqual({ type: 'subscribe', lotIds: ['vehicle-1'] });
});

test("a rival's bid raises the amount on screen", async () => {
  const { server, services } = await renderVehicleScreen();
  await sendLotUpdate(services, applyBid(server.vehicle, 8500));
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});

test('an older version is ignored', async () => {
  const { server, services } = await renderVehicleScreen();
  const firstUpdate = applyBid(server.vehicle, 8100);
  await sendLotUpdate(services, applyBid(firstUpdate, 8500));
  await sendLotUpdate(services, firstUpdate);
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});

test('a connected app does not poll a running lot every few seconds', async () => {
  const { api } = await renderVehicleScreen();
  await advanceTime(30_000);
  expect(api.findRequests('get', '/lots')).toEqual([]);
});

test('an update that was never published arrives within a minute', async () => {
  const { server } = await renderVehicleScreen();
  server.vehicle = applyBid(server.vehicle, 8500);
  await advanceTime(63_000);
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});

test('prices are polled while the socket is down', async () => {
  const { server, services } = await renderVehicleScreen();
  services.sockets.mode = 'down';
  act(() => services.sockets.closeSockets());
  server.vehicle = applyBid(server.vehicle, 8500);
  await advanceTime(3000);
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});

test('a socket that times out is replaced, and prices are polled', async () => {
  const { server, services } = await renderVehicleScreen();
  services.sockets.mode = 'silent';
  server.vehicle = applyBid(server.vehicle, 8500);
  await advanceTime(13_000);
  expect(services.sockets.openedUrls).toHaveLength(2);
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});

test('reconnect attempts back off', async () => {
  const { services } = await renderVehicleScreen();
  services.sockets.mode = 'down';
  act(() => services.sockets.closeSockets());
  await advanceTime(30_000);
  // The delays are 1, 2, 4, 8 and 16 s, each shortened by up to half.
  expect(services.sockets.openedUrls.length).toBeGreaterThanOrEqual(5);
  expect(services.sockets.openedUrls.length).toBeLessThanOrEqual(6);
});

test('a reconnect refetches the screen', async () => {
  const { api, services } = await renderVehicleScreen();
  act(() => services.sockets.closeSockets());
  await advanceTime(1500);
  expect(api.findRequests('get', '/vehicles/vehicle-1')).toHaveLength(2);
});

test('a move to mobile data replaces the socket', async () => {
  const { services } = await renderVehicleScreen();
  act(() => setNetworkType('cellular'));
  await advanceTime(100);
  expect([services.sockets.openedUrls.length, services.sockets.openSocketCount]).toEqual([2, 1]);
});

test('a lot that reaches zero resolves without a socket message', async () => {
  const { server } = await renderVehicleScreen({ lotEndsAt: formatTimeFromNow(2), bidStatus: 'leading' });
  await advanceTime(2500);
  expect(screen.getAllByText('Closing…')).not.toHaveLength(0);
  server.vehicle = { ...server.vehicle, version: 3, status: 'sold', bidStatus: 'won' };
  await advanceTime(4000);
  expect(screen.queryByText('Closing…')).toBeNull();
});

test('a bid that was placed while the app was in the background shows on resume', async () => {
  const { server } = await renderVehicleScreen({
    currentBidEur: 8100,
    companyBidEur: 8100,
    bidStatus: 'leading',
  });
  act(() => setAppState('background'));
  server.vehicle = applyBid(server.vehicle, 8500, { bidStatus: 'outbid' });
  act(() => setAppState('active'));
  await advanceTime(100);
  expect(screen.getByText('Outbid')).toBeOnTheScreen();
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});
