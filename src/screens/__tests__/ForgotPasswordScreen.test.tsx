import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { pressButton } from '../../../dev/testing/bidding';
import { createFakeApi, renderApp } from '../../../dev/testing/renderApp';

async function openScreen(handleRequest = () => '') {
  const api = createFakeApi().on('post', '/auth/forgot-password', handleRequest);
  await renderApp({ api, user: null });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'jonas@dealer.example');
  fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));
  return api;
}

test('requests a link for the address that was typed at sign-in', async () => {
  const api = await openScreen();
  await pressButton('Send link');
  expect(api.findRequests('post', '/auth/forgot-password')).toMatchObject([
    { body: { email: 'jonas@dealer.example', locale: 'en' } },
  ]);
  expect(screen.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
});

test('explains the rate limit', async () => {
  await openScreen(() => Promise.reject(new FakeApiError(429, 'rate_limited')));
  await pressButton('Send link');
  expect(screen.getByText(/^Too many links were requested/)).toBeVisible();
});

test('returns to sign-in on Android back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openScreen();
  act(() => addEventListener.mock.lastCall[1]());
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
