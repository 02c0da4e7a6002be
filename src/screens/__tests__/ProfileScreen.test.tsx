import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fakes/records';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { UserResponse } from '../../services/api/schema';

async function renderProfile(overrides: Partial<UserResponse> = {}, phoneLanguageCodes = ['en']) {
  let user = buildUser(overrides);
  const api = createFakeApi().on('patch', '/me', ({ body }) => (user = { ...user, ...body }));
  await renderApp({
    api,
    user,
    path: 'profile',
    configureServices: services => (services.deviceInfo.languageCodes = phoneLanguageCodes),
  });
  return { api, getSentChanges: () => api.findRequests('patch', '/me').map(request => request.body) };
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime(400);
}

test('shows the company and its VAT number', async () => {
  await renderProfile();
  expect(screen.getByText('Spreeufer Automobile GmbH')).toBeOnTheScreen();
  expect(screen.getByText('VAT DE999482716')).toBeOnTheScreen();
});

test('shows a changed toggle before the server answers', async () => {
  const { api } = await renderProfile();
  api.mode = 'slow';
  await pressControl('switch', 'Outbid');
  expect(screen.getByRole('switch', { name: 'Outbid' })).not.toBeChecked();
});

test('keeps a saved toggle', async () => {
  const { getSentChanges } = await renderProfile();
  await pressControl('switch', 'New auctions');
  expect(getSentChanges()).toEqual([{ notifyNewAuction: false }]);
  expect(screen.getByRole('switch', { name: 'New auctions' })).not.toBeChecked();
});

test('reverts a toggle with a message when saving fails', async () => {
  const { api } = await renderProfile();
  api.mode = 'refusing';
  await pressControl('switch', 'Outbid');
  expect(screen.getByRole('switch', { name: 'Outbid' })).toBeChecked();
  expect(screen.getByText('Your change was not saved')).toBeOnTheScreen();
});

test('sends a second change only after the first is answered', async () => {
  const { api, getSentChanges } = await renderProfile();
  api.mode = 'slow';
  await pressControl('switch', 'Outbid');
  await pressControl('switch', 'Outbid');
  expect(getSentChanges()).toEqual([{ notifyOutbid: false }]);
  await advanceTime(5000);
  expect(getSentChanges()).toEqual([{ notifyOutbid: false }, { notifyOutbid: true }]);
});

test('saves the selected countries in one request', async () => {
  const { getSentChanges } = await renderProfile({ preferredCountries: ['DE', 'FR'] });
  await pressControl('button', /Preferred countries/);
  await pressControl('checkbox', 'Germany');
  await pressControl('checkbox', 'Poland');
  await pressControl('button', 'Done');
  expect(getSentChanges()).toEqual([{ preferredCountries: ['FR', 'PL'] }]);
});

test('lets the user remove a preferred make that is not on offer', async () => {
  const { getSentChanges } = await renderProfile({ preferredMakes: ['Saab'] });
  await pressControl('button', /Preferred makes/);
  await pressControl('checkbox', 'Saab');
  await pressControl('button', 'Done');
  expect(getSentChanges()).toEqual([{ preferredMakes: [] }]);
});

test('signs out after a confirmation', async () => {
  await renderProfile();
  await pressControl('button', 'Sign out');
  await pressControl('button', 'Sign out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('language', () => {
  test.each([
    [['cs', 'pl', 'de'], 'pl'],
    [['cs'], 'en'],
  ])('a phone set to %j reports %s on the first start', async (phoneLanguageCodes, locale) => {
    const { getSentChanges } = await renderProfile({ locale: null }, phoneLanguageCodes);
    expect(getSentChanges()).toEqual([{ locale }]);
  });

  test("the first start shows the phone's language", async () => {
    await renderProfile({ locale: null }, ['de']);
    expect(screen.getByText('Profil und Einstellungen')).toBeOnTheScreen();
  });

  test('a choice translates the open screen', async () => {
    await renderProfile();
    await pressControl('button', /Language/);
    await pressControl('radio', 'Deutsch');
    expect(screen.getByText('Profil und Einstellungen')).toBeOnTheScreen();
  });

  test('a choice is sent to the server', async () => {
    const { getSentChanges } = await renderProfile();
    await pressControl('button', /Language/);
    await pressControl('radio', 'Français');
    expect(getSentChanges()).toEqual([{ locale: 'fr' }]);
  });

  test('a choice that failed to reach the server is kept and sent after a restart', async () => {
    const { api } = await renderProfile();
    api.mode = 'down';
    await pressControl('button', /Language/);
    await pressControl('radio', 'Deutsch');
    screen.unmount();

    const { getSentChanges } = await renderProfile({ locale: 'en' }, ['nl']);
    expect(screen.getByRole('button', { name: /Deutsch/ })).toBeOnTheScreen();
    expect(getSentChanges()).toEqual([{ locale: 'de' }]);
  });
});
