import { act, screen } from '@testing-library/react-native';
import { formatTimeFromNow } from '../../../../dev/fakes/records';
import { setAppState } from '../../../../dev/testing/device';
import {
  applyBid,
  createVehicleApi,
  renderVehicleScreen,
  sendLotUpdate,
  VEHICLE_PATH,
} from '../../../../dev/testing/liveLots';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';

const ABOUT_ONE_MINUTE = /^(0m 59s|1m 0[01]s)$/;

async function renderWithSlowPhoneClock() {
  const { api } = createVehicleApi({ lotEndsAt: formatTimeFromNow(660) });
  api.on('get', '/health', () => ({ serverTime: formatTimeFromNow(600) }));
  await renderApp({ api, path: VEHICLE_PATH });
  await advanceTime(250);
}

test('a phone clock that is 10 minutes slow does not affect the countdown', async () => {
  await renderWithSlowPhoneClock();
  expect(screen.getByText(ABOUT_ONE_MINUTE)).toBeOnTheScreen();
});

test('a change of the phone clock does not affect the countdown', async () => {
  await renderWithSlowPhoneClock();
  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceTime(500);
  expect(screen.getByText(ABOUT_ONE_MINUTE)).toBeOnTheScreen();
});

test('the clock is measured again after a failure', async () => {
  const { api } = createVehicleApi({ lotEndsAt: formatTimeFromNow(662) });
  api.mode = 'down';
  api.on('get', '/health', () => ({ serverTime: formatTimeFromNow(600) }));
  await renderApp({ api, path: VEHICLE_PATH });
  api.mode = 'normal';
  await advanceTime(2000);
  await advanceTime(500);
  expect(screen.getByText(ABOUT_ONE_MINUTE)).toBeOnTheScreen();
});

test('time that passed while the monotonic clock was paused is caught up on resume', async () => {
  await renderVehicleScreen({ lotEndsAt: formatTimeFromNow(360) });
  act(() => setAppState('background'));
  jest.setSystemTime(Date.now() + 300_000);
  act(() => setAppState('active'));
  await advanceTime(500);
  expect(screen.getByText(ABOUT_ONE_MINUTE)).toBeOnTheScreen();
});

test('a late bid shows "Extended" for three seconds, then the new time', async () => {
  const { server, services } = await renderVehicleScreen({ lotEndsAt: formatTimeFromNow(30) });
  await sendLotUpdate(services, applyBid(server.vehicle, 8100, { lotEndsAt: formatTimeFromNow(120) }));
  expect(screen.getByText('Extended')).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText('1m 57s')).toBeOnTheScreen();
});

test('a bid that does not move the end shows no "Extended"', async () => {
  const { server, services } = await renderVehicleScreen();
  await sendLotUpdate(services, applyBid(server.vehicle, 8100));
  expect(screen.queryByText('Extended')).toBeNull();
});
