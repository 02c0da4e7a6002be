import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { pressButton } from '../../../dev/testing/bidding';
import { createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import { version } from '../../../package.json';

async function openProfile() {
  const api = createFakeApi()
    .on('get', '/feedback/address', () => ({ email: 'feedback@example.com' }))
    .on('post', '/feedback', () => '');
  await renderApp({ api, path: 'profile' });
  return api;
}

async function fillForm() {
  Linking.openURL.mockRejectedValueOnce(new Error('no mail app'));
  const api = await openProfile();
  await pressButton(/Send feedback/);
  fireEvent.changeText(screen.getByLabelText('Your message'), 'More vans, please.');
  return api;
}

test('opens the mail composer with the app version', async () => {
  await openProfile();
  await pressButton(/Send feedback/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `mailto:feedback@example.com?subject=Lotlane%20app%20feedback&body=%0D%0A%0D%0AApp%20version%20${version}`,
  );
});

test('opens the mail composer while the server is down', async () => {
  const api = await openProfile();
  api.mode = 'down';
  Linking.openURL.mockClear();
  await pressButton(/Send feedback/);
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^mailto:feedback@example.com/));
});

test('sends the form when there is no mail app', async () => {
  const api = await fillForm();
  await pressButton('Send message');
  expect(api.findRequests('post', '/feedback')).toMatchObject([
    { body: { message: 'More vans, please.', appVersion: version } },
  ]);
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('keeps the message when sending fails', async () => {
  const api = await fillForm();
  api.on('post', '/feedback', () => Promise.reject(new FakeApiError(429, 'rate_limited')));
  await pressButton('Send message');
  expect(screen.getByText('Your message was not sent')).toBeVisible();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More vans, please.');
});

test('keeps the message when the user declines to discard it', async () => {
  await fillForm();
  await pressButton('Back');
  await pressButton('Keep writing');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('More vans, please.');
});

test('leaves when the user discards the message', async () => {
  await fillForm();
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.queryByLabelText('Your message')).toBeNull();
});
