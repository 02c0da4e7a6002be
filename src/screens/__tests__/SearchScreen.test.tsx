import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildVehicle } from '../../../dev/fakes/records';
import { buildSavedSearch, buildSearchSummary } from '../../../dev/fakes/searchRecords';
import { buildPricedTransport } from '../../../dev/fakes/transportRecords';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { VehicleCard } from '../../services/api/schema';

function createSearchApi() {
  return createFakeApi()
    .on('get', '/vehicles', () => ({ items: [buildVehicle()], nextCursor: null }))
    .on('get', '/vehicles/summary', ({ query }) =>
      buildSearchSummary(query.bodyType ? { totalCount: 96 } : {}),
    )
    .on('get', '/vehicles/suggestions', () => ({ items: [{ make: 'Škoda', model: 'Octavia', count: 40 }] }))
    .on('post', '/saved-searches', () => buildSavedSearch());
}

async function renderSearch(api = createSearchApi(), path = 'search') {
  await renderApp({ api, path });
  return { api, getLastQuery: () => api.findRequests('get', '/vehicles').at(-1)?.query };
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForRequests();
}

async function waitForRequests() {
  await advanceTime(300);
  await advanceTime(100);
}

async function typeQuery(text: string) {
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await waitForRequests();
}

describe('results', () => {
  test('shows the total, the medians and the end of the list', async () => {
    await renderSearch();
    expect(screen.getByRole('heading', { name: '214 vehicles' })).toBeVisible();
    expect(screen.getByText('€14,900')).toBeVisible();
    expect(screen.getByText('You have seen every match.')).toBeVisible();
  });

  test('removing a chip removes its filter', async () => {
    await renderSearch();
    await pressControl('button', 'Van');
    expect(screen.getByRole('heading', { name: '96 vehicles' })).toBeVisible();
    await pressControl('button', 'Remove filter Van');
    expect(screen.getByRole('heading', { name: '214 vehicles' })).toBeVisible();
  });

  test('a search without results offers to show all vehicles', async () => {
    const api = createSearchApi().on('get', '/vehicles', ({ query }) => ({
      items: query.query ? [] : [buildVehicle()],
      nextCursor: null,
    }));
    await renderSearch(api, 'search?query=trabant');
    await pressControl('button', 'Show all vehicles');
    expect(screen.queryByText('No vehicles match')).toBeNull();
  });

  test('text without results can be corrected', async () => {
    const api = createSearchApi().on('get', '/vehicles', () => ({ items: [], nextCursor: null }));
    await renderSearch(api, 'search?query=oktavia');
    await pressControl('button', 'Edit search text');
    expect(screen.getByRole('button', { name: 'Search for “oktavia”' })).toBeVisible();
  });

  test('text without results can be saved with an alert', async () => {
    const api = createSearchApi().on('get', '/vehicles', () => ({ items: [], nextCursor: null }));
    await renderSearch(api, 'search?query=trabant');
    expect(screen.getByRole('button', { name: 'Save search with an alert' })).toBeEnabled();
  });

  test('filters without results can be saved with an alert', async () => {
    await renderSearch(createSearchApi().on('get', '/vehicles', () => ({ items: [], nextCursor: null })));
    await pressControl('button', 'Van');
    expect(screen.getByRole('button', { name: 'Save search with an alert' })).toBeEnabled();
  });

  test('retry reloads the list and the summary', async () => {
    const api = createSearchApi();
    api.mode = 'refusing';
    await renderSearch(api);
    api.mode = 'normal';
    await pressControl('button', 'Try again');
    expect(screen.getByRole('heading', { name: '214 vehicles' })).toBeVisible();
  });
});

describe('transport on a card', () => {
  async function renderCard(overrides: Partial<VehicleCard>) {
    const page = { items: [buildVehicle(overrides)], nextCursor: null };
    await renderSearch(createSearchApi().on('get', '/vehicles', () => page));
  }

  test('shows the standard price and the total', async () => {
    await renderCard({ transport: buildPricedTransport() });
    expect(screen.getByLabelText(/€539.*€8,539/)).toHaveTextContent(/\+€539.*€8,539/);
  });

  test.each([
    ['no_tariff', 'No transport'],
    ['unknown_pickup', 'Pickup unknown'],
  ] as const)('names reason=%s instead of a price', async (reason, expectedText) => {
    await renderCard({ transport: { priceEur: null, reason } });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('is hidden when the lot has closed', async () => {
    await renderCard({ transport: buildPricedTransport(), status: 'sold' });
    expect(screen.queryByText('+€539')).toBeNull();
  });
});

describe('typed search', () => {
  test('a suggestion sets the make and the model', async () => {
    const { getLastQuery } = await renderSearch();
    await typeQuery('octa');
    await pressControl('button', /Škoda Octavia/);
    expect(getLastQuery()).toEqual({
      make: ['Škoda'],
      model: ['Octavia'],
      sort: 'ending_soonest',
      cursor: null,
    });
  });

  test('new text replaces the make and the model of a suggestion', async () => {
    const { getLastQuery } = await renderSearch();
    await typeQuery('octa');
    await pressControl('button', /Škoda Octavia/);
    await typeQuery('golf');
    await pressControl('button', /golf/);
    expect(getLastQuery()).toEqual({ query: 'golf', sort: 'ending_soonest', cursor: null });
  });

  async function submitQuery(text: string) {
    await typeQuery(text);
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await waitForRequests();
  }

  test('submitted text is searched for without its surrounding spaces', async () => {
    const { getLastQuery } = await renderSearch();
    await submitQuery(' golf diesel ');
    expect(getLastQuery()).toMatchObject({ query: 'golf diesel' });
  });

  test('submitted text is offered as a recent search', async () => {
    await renderSearch();
    await submitQuery('golf diesel');
    await typeQuery('');
    expect(screen.getByRole('button', { name: 'golf diesel' })).toBeVisible();
  });
});

describe('filter sheet', () => {
  test('quick changes cause one count request', async () => {
    const { api } = await renderSearch();
    await pressControl('button', 'Filters');
    const requestCount = api.findRequests('get', '/vehicles/summary').length;
    fireEvent.press(screen.getByRole('checkbox', { name: 'Van (96)' }));
    await advanceTime(100);
    await pressControl('checkbox', 'Germany (214)');
    expect(api.findRequests('get', '/vehicles/summary')).toHaveLength(requestCount + 1);
    expect(screen.getByRole('button', { name: 'Show 96 vehicles' })).toBeVisible();
  });

  test('a late count does not replace a newer one', async () => {
    const { api } = await renderSearch();
    await pressControl('button', 'Filters');
    api.mode = 'slow';
    await pressControl('checkbox', 'Van (96)');
    api.mode = 'normal';
    await pressControl('checkbox', 'Van (96)');
    await advanceTime(6000);
    expect(screen.getByRole('button', { name: 'Show 214 vehicles' })).toBeVisible();
  });

  test('closing the sheet discards its changes', async () => {
    await renderSearch();
    await pressControl('button', 'Filters');
    await pressControl('checkbox', 'Van (96)');
    await pressControl('button', 'Close');
    await advanceTime(1000);
    await pressControl('button', 'Filters');
    expect(screen.getByRole('checkbox', { name: 'Van (96)' })).not.toBeChecked();
  });

  test('a minimum above its maximum is explained and cannot be applied', async () => {
    await renderSearch();
    await pressControl('button', 'Filters');
    await pressControl('button', 'Mileage: Any mileage');
    fireEvent.changeText(screen.getByLabelText('From'), '90.000');
    fireEvent.changeText(screen.getByLabelText('To'), '50000');
    await advanceTime(1000);
    expect(screen.getByText('The minimum is above the maximum.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('leaving an invalid range discards its half-typed bound', async () => {
    await renderSearch();
    await pressControl('button', 'Filters');
    await pressControl('button', 'Mileage: Any mileage');
    fireEvent.changeText(screen.getByLabelText('To'), '50000');
    fireEvent.changeText(screen.getByLabelText('From'), '9000');
    fireEvent.changeText(screen.getByLabelText('From'), '90000');
    await pressControl('button', 'Close');
    expect(screen.getByRole('button', { name: 'Mileage: Any mileage' })).toBeVisible();
  });

  test('a make is found without its accent', async () => {
    await renderSearch();
    await pressControl('button', 'Filters');
    await pressControl('button', 'Make: Any make');
    fireEvent.changeText(screen.getByLabelText('Find a make'), 'sko');
    expect(screen.getByRole('checkbox', { name: /Škoda/ })).toBeVisible();
    expect(screen.queryByRole('checkbox', { name: /Volkswagen/ })).toBeNull();
  });

  test('a screen reader moves the price slider by one bucket', async () => {
    await renderSearch();
    await pressControl('button', 'Filters');
    fireEvent(screen.getByRole('slider', { name: 'Minimum price' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByRole('button', { name: 'Price: From €1,000' })).toBeVisible();
  });
});

describe('saving', () => {
  test('sends the name, the criteria and the alert choice', async () => {
    const { api } = await renderSearch();
    await pressControl('button', 'Van');
    await pressControl('button', 'Save search');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Vans DE');
    await pressControl('switch', 'Alert me to new matches');
    await pressControl('button', 'Save');
    expect(api.findRequests('post', '/saved-searches')[0]?.body).toMatchObject({
      name: 'Vans DE',
      criteria: { bodyType: ['van'] },
      alertEnabled: false,
    });
  });

  test('a refusal is explained and keeps the name', async () => {
    const api = createSearchApi().on('post', '/saved-searches', () => {
      throw new FakeApiError(409, 'saved_search_limit_reached');
    });
    await renderSearch(api);
    await pressControl('button', 'Save search');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Vans DE');
    await pressControl('button', 'Save');
    expect(screen.getByText(/You have 25 saved searches/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vans DE');
  });

  test('a link to a saved search applies its criteria', async () => {
    const api = createSearchApi().on('post', '/saved-searches/{search_id}/runs', () => buildSavedSearch());
    await renderSearch(api, 'search?savedSearchId=search-1');
    await waitForRequests();
    expect(screen.getByRole('button', { name: 'Filters, 2 set' })).toBeVisible();
  });
});
