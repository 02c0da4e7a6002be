import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildUser } from '../../../dev/fakes/records';
import { pressButton } from '../../../dev/testing/bidding';
import { createFakeApi, renderApp } from '../../../dev/testing/renderApp';

async function submitCredentials(email = 'jonas@dealer.example') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await pressButton('Sign in');
}

test('stores the token after a successful sign-in', async () => {
  const api = createFakeApi().on('post', '/auth/sign-in', () => ({
    accessToken: 'new-token',
    user: buildUser(),
  }));
  const { services } = await renderApp({ api, user: null });
  await submitCredentials();
  expect(await services.tokenStorage.load()).toContain('new-token');
});

test.each([
  [401, 'invalid_credentials', 'The e-mail or password is not right.'],
  [403, 'company_pending', 'Your company account is awaiting approval'],
] as const)('explains a %d with code %s', async (status, code, expectedText) => {
  const api = createFakeApi().on('post', '/auth/sign-in', () => {
    throw new FakeApiError(status, code);
  });
  await renderApp({ api, user: null });
  await submitCredentials();
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('explains an unreachable server', async () => {
  const { api } = await renderApp({ user: null });
  api.mode = 'down';
  await submitCredentials();
  expect(screen.getByText(/cannot be reached/)).toBeVisible();
});

test('announces a failed sign-in to the screen reader', async () => {
  const { api } = await renderApp({ user: null });
  api.mode = 'down';
  await submitCredentials();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('cannot be reached'),
  );
});

test('sends no request for an incomplete e-mail address', async () => {
  const { api } = await renderApp({ user: null });
  await submitCredentials('jonas');
  expect(api.findRequests('post', '/auth/sign-in')).toHaveLength(0);
});

test('opens the operator website for registration', async () => {
  const { services } = await renderApp({ user: null });
  fireEvent.press(screen.getByRole('link', { name: 'Register your company' }));
  expect(Linking.openURL).toHaveBeenCalledWith(services.websiteUrl);
});
