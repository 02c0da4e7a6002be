import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import moment from 'moment';
import type { FakeApi } from '../../../../dev/fakes/FakeApi';
import { buildUser } from '../../../../dev/fakes/records';
import { setAppState, setNetworkType } from '../../../../dev/testing/device';
import {
  applyBid,
  createVehicleApi,
  queryBidButton,
  renderVehicleScreen,
  sendLotUpdate,
  VEHICLE_PATH,
} from '../../../../dev/testing/liveLots';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';

const OFFLINE_TITLE = 'You are offline.';
const VEHICLE_HEADING = { name: /Volkswagen Golf/ };

async function restartApp(mode: FakeApi['mode'], user = buildUser()) {
  screen.unmount();
  const { api } = createVehicleApi();
  api.mode = mode;
  return renderApp({ api, user, path: VEHICLE_PATH });
}

test('without a network the banner shows, and the countdown gives way to the end time', async () => {
  await renderVehicleScreen();
  act(() => setNetworkType('none'));
  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^Due to end/)).toBeOnTheScreen();
});

test('the screen is refetched when the network returns', async () => {
  const { server } = await renderVehicleScreen();
  act(() => setNetworkType('none'));
  server.vehicle = applyBid(server.vehicle, 8500);
  act(() => setNetworkType('wifi'));
  await advanceTime(100);
  expect(queryBidButton('€8,600')).toBeOnTheScreen();
});

test('a server that is down counts as offline', async () => {
  const { api, services } = await renderVehicleScreen();
  api.mode = 'down';
  act(() => services.sockets.closeSockets());
  await advanceTime(100);
  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('a server that refuses requests is reported as unavailable, over the saved data', async () => {
  await renderVehicleScreen();
  await restartApp('refusing');
  expect(screen.getByText('Lotlane is briefly unavailable.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', VEHICLE_HEADING)).toBeOnTheScreen();
});

test('a screen that failed to load recovers by itself when the server returns', async () => {
  const { api } = createVehicleApi();
  api.mode = 'down';
  await renderApp({ api, path: VEHICLE_PATH });
  api.mode = 'normal';
  await advanceTime(5000);
  await advanceTime(100);
  expect(queryBidButton('€8,100')).toBeOnTheScreen();
});

test('one lost response does not count as offline', async () => {
  const { api } = createVehicleApi();
  api.on('get', '/vehicles/{vehicle_id}', () => Promise.reject(new Error('lost')));
  await renderApp({ api, path: VEHICLE_PATH });
  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

test("a captive portal's page is not taken for data", async () => {
  const { api } = createVehicleApi();
  api.on('get', '/vehicles/{vehicle_id}', () => '<html>Log in</html>' as never);
  await renderApp({ api, path: VEHICLE_PATH });
  expect(screen.getByText(/^Lotlane cannot be reached/)).toBeOnTheScreen();
});

test('a slow server does not count as offline', async () => {
  const { api } = createVehicleApi();
  api.mode = 'slow';
  await renderApp({ api, path: VEHICLE_PATH });
  await advanceTime(6000);
  expect(queryBidButton('€8,100')).toBeEnabled();
});

test('saved content is on screen before the first response', async () => {
  await renderVehicleScreen();
  await restartApp('slow');
  expect(screen.getByRole('heading', VEHICLE_HEADING)).toBeOnTheScreen();
});

test('the banner gives the date and time of older data', async () => {
  jest.setSystemTime(moment('2027-01-09T14:31:00').valueOf());
  await renderVehicleScreen();
  jest.setSystemTime(moment('2027-01-10T09:00:00').valueOf());
  await restartApp('down');
  expect(screen.getByText('Showing data saved on 9 Jan at 14:31.')).toBeOnTheScreen();
});

test('the last live price survives a restart', async () => {
  const { server, services } = await renderVehicleScreen();
  await sendLotUpdate(services, applyBid(server.vehicle, 8500));
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await advanceTime(100);
  await restartApp('down');
  expect(screen.getAllByText('€8,500')).not.toHaveLength(0);
});

test("another user sees nothing of the previous user's cache", async () => {
  await renderVehicleScreen();
  await restartApp('down', buildUser({ id: 'user-2' }));
  expect(screen.queryByRole('heading', VEHICLE_HEADING)).toBeNull();
});

test('a corrupt cache is discarded, and the screen loads from the server', async () => {
  await renderVehicleScreen();
  const storage = createAsyncStorage('offline-cache');
  for (const key of await storage.getAllKeys()) {
    await storage.setItem(key, '{"userId":"user-1","data":{"ma');
  }
  await restartApp('normal');
  expect(queryBidButton('€8,100')).toBeOnTheScreen();
});
