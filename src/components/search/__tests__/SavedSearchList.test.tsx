import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../../../dev/fakes/FakeApi';
import { buildSavedSearch } from '../../../../dev/fakes/searchRecords';
import { advanceTime, createFakeApi, renderApp } from '../../../../dev/testing/renderApp';

async function renderList() {
  let searches = [buildSavedSearch()];
  const api = createFakeApi()
    .on('get', '/saved-searches', () => ({ items: searches, nextCursor: null, maxCount: 25 }))
    .on('patch', '/saved-searches/{search_id}', ({ body }) => {
      searches = [
        buildSavedSearch({ name: body.name ?? 'Vans DE', alertEnabled: body.alertEnabled ?? true }),
      ];
      return searches[0]!;
    })
    .on('delete', '/saved-searches/{search_id}', () => {
      searches = [];
      // The body of a 204 response, as axios reports it.
      return '';
    });
  await renderApp({ api, path: 'favourites?section=savedSearches' });
  return api;
}

async function pressControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

test('shows the criteria and the new matches', async () => {
  await renderList();
  expect(screen.getByText('Van · Up to 100,000 km')).toBeVisible();
  expect(screen.getByText('4 new')).toBeVisible();
});

test('running a search lists its matches and reports the run', async () => {
  const api = await renderList();
  await pressControl('button', 'Show 38 vehicles');
  expect(api.findRequests('get', '/vehicles').at(-1)?.query).toMatchObject({ bodyType: ['van'] });
  expect(api.findRequests('post', '/saved-searches/search-1/runs')).toHaveLength(1);
});

test('the alert switch changes before the server answers', async () => {
  const api = await renderList();
  api.mode = 'slow';
  await pressControl('switch', 'Alert for Vans DE');
  expect(screen.getByRole('switch', { name: 'Alert for Vans DE' })).not.toBeChecked();
});

test('a failed alert change is reverted with a message', async () => {
  const api = await renderList();
  api.on('patch', '/saved-searches/{search_id}', () => {
    throw new FakeApiError(500, 'internal_error');
  });
  await pressControl('switch', 'Alert for Vans DE');
  expect(screen.getByRole('switch', { name: 'Alert for Vans DE' })).toBeChecked();
  expect(screen.getByText('The alert was not changed')).toBeVisible();
});

test('a renamed search shows its new name', async () => {
  await renderList();
  await pressControl('button', 'Rename or delete Vans DE');
  await pressControl('button', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Fleet vans');
  await pressControl('button', 'Save');
  await advanceTime(1000);
  expect(screen.getByRole('link', { name: /Fleet vans/ })).toBeVisible();
});

test('the menu closes when a deletion succeeded without a response', async () => {
  const api = await renderList();
  api.on('delete', '/saved-searches/{search_id}', () => {
    api.on('get', '/saved-searches', () => ({ items: [], nextCursor: null, maxCount: 25 }));
    throw new Error('connection reset');
  });
  await pressControl('button', 'Rename or delete Vans DE');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete search');
  await advanceTime(1000);
  expect(screen.queryByText('Delete this search?')).toBeNull();
});

test('deleting the last search shows the empty state', async () => {
  await renderList();
  await pressControl('button', 'Rename or delete Vans DE');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete search');
  await advanceTime(1000);
  expect(screen.getByText('No saved searches yet')).toBeVisible();
});
