import { act, fireEvent, screen } from '@testing-library/react-native';
import { createInboxApi } from '../../../../dev/testing/alerts';
import { setAppState } from '../../../../dev/testing/device';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';

async function renderProfile(pushState) {
  const configureServices = ({ push }) => Object.assign(push, pushState);
  const { services } = await renderApp({ path: 'profile', api: createInboxApi(), configureServices });
  return services.push;
}

test('opens the system settings when permission is denied', async () => {
  const push = await renderProfile({ permission: 'denied' });
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(push.openedSettings).toEqual(['permission']);
});

test('is removed when the user returns with permission granted', async () => {
  const push = await renderProfile({ permission: 'denied' });
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
  act(() => setAppState('background'));
  push.permission = 'granted';
  act(() => setAppState('active'));
  await advanceTime(100);
  expect(screen.queryByText('Notifications are turned off')).toBeNull();
});

test('asks for permission, and shows the hint after a refusal', async () => {
  await renderProfile({ permission: 'undetermined', permissionAnswer: 'denied' });
  fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
  await advanceTime(100);
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
});

test('opens the alarm settings when reminders may be late', async () => {
  const push = await renderProfile({ isExactAlarmAllowed: false });
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(push.openedSettings).toEqual(['exactAlarm']);
});
