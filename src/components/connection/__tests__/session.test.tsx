import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { FakeApiError, type FakeApi } from '../../../../dev/fakes/FakeApi';
import { buildUser } from '../../../../dev/fakes/records';
import { setAppState } from '../../../../dev/testing/device';
import {
  createVehicleApi,
  queryBidButton,
  renderVehicleScreen,
  VEHICLE_PATH,
} from '../../../../dev/testing/liveLots';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';

const getCachedKeys = () => createAsyncStorage('offline-cache').getAllKeys();

async function resumeApp() {
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await advanceTime(100);
}

async function expireToken(api: FakeApi) {
  api.on('post', '/auth/refresh', () => Promise.reject(new FakeApiError(401, 'invalid_token')));
  await resumeApp();
}

async function signInAs(api: FakeApi, user: ReturnType<typeof buildUser>) {
  api.on('post', '/auth/sign-in', () => ({ accessToken: 'new-token', user }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime(100);
}

test('the token is renewed on resume', async () => {
  const { api, services } = await renderVehicleScreen();
  api.on('post', '/auth/refresh', () => ({ accessToken: 'renewed-token', user: buildUser() }));
  await resumeApp();
  expect(await services.tokenStorage.load()).toContain('renewed-token');
});

test('after a 401 the same user returns to the same screen', async () => {
  const { api } = await renderVehicleScreen();
  await expireToken(api);
  await signInAs(api, buildUser());
  expect(queryBidButton('€8,100')).toBeOnTheScreen();
});

test('a different user clears the cache, also if the app restarted after the 401', async () => {
  await expireToken((await renderVehicleScreen()).api);
  screen.unmount();
  const { api } = await renderApp({ user: null });
  await signInAs(api, buildUser({ id: 'user-2' }));
  expect(await getCachedKeys()).not.toContain('getVehicle("vehicle-1")');
});

test('a suspension on the socket signs out with the blocking message and clears the cache', async () => {
  const { services } = await renderVehicleScreen();
  expect(await getCachedKeys()).toContain('getVehicle("vehicle-1")');
  act(() => services.sockets.sendMessage({ type: 'error', code: 'company_suspended' }));
  await advanceTime(100);
  expect(screen.getByText(/^You cannot sign in for now/)).toBeOnTheScreen();
  expect([await getCachedKeys(), services.sockets.openSocketCount]).toEqual([[], 0]);
});

test('a corrupt stored session leads to sign-in', async () => {
  await renderApp({ user: null, configureServices: ({ tokenStorage }) => tokenStorage.save('{"user":7}') });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a link that arrives before sign-in opens afterwards', async () => {
  const { api } = createVehicleApi();
  await renderApp({ api, user: null });
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => handleLink({ url: `lotlane://${VEHICLE_PATH}` }));
  await signInAs(api, buildUser());
  await advanceTime(100);
  expect(screen.getByTestId('vehicle-sections')).toBeVisible();
});

test('Android back on the sign-in screen of an expired session leaves the app', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { api } = await renderVehicleScreen();
  await expireToken(api);
  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});
