import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { buildVehicle } from '../../../dev/fakes/records';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import * as cardLayout from '../../components/vehicle/VehicleCardLayout';

const ADD_LABEL = 'Add Volkswagen Golf to favourites';
const REMOVE_LABEL = 'Remove Volkswagen Golf from favourites';
const WRITE_DELAY_MS = 1000;

/** An API with one vehicle, whose favourite writes take `WRITE_DELAY_MS`. */
function createFavouritesApi(overrides) {
  const vehicle = buildVehicle(overrides);
  const storeFavourite = isFavourite => async () => {
    await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS));
    vehicle.isFavourite = isFavourite;
  };
  const api = createFakeApi()
    .on('get', '/vehicles/{vehicle_id}', () => ({ ...vehicle }))
    .on('get', '/vehicles/summary', () => new Promise(() => {}))
    .on('get', '/favourites', () => {
      const items = vehicle.isFavourite ? [{ ...vehicle }] : [];
      return { items, nextCursor: null, totalCount: items.length };
    })
    .on('put', '/favourites/{vehicle_id}', storeFavourite(true))
    .on('delete', '/favourites/{vehicle_id}', storeFavourite(false));
  return { api, vehicle };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

describe('heart', () => {
  test('changes before the server answers', async () => {
    await renderApp({ ...createFavouritesApi({ isFavourite: false }), path: 'vehicles/vehicle-1' });

    await pressButton(ADD_LABEL);

    expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  test('is reverted with a message when the request fails', async () => {
    const { api } = createFavouritesApi({ isFavourite: false });
    api.on('put', '/favourites/{vehicle_id}', () => {
      throw new FakeApiError(500, 'internal_error');
    });
    await renderApp({ api, path: 'vehicles/vehicle-1' });

    await pressButton(ADD_LABEL);

    expect(screen.getByText('Not added to your favourites')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
  });

  test.each([
    [2, ['put', 'delete'], false],
    [5, ['put'], true],
  ])('%i quick taps send %j', async (tapCount, expectedMethods, expectedIsFavourite) => {
    const { api, vehicle } = createFavouritesApi({ isFavourite: false });
    await renderApp({ api, path: 'vehicles/vehicle-1' });

    for (let index = 0; index < tapCount; index++) {
      await pressButton(/favourites$/);
    }
    await advanceTime(3 * WRITE_DELAY_MS);

    const writes = api.requests.filter(request => request.url === '/favourites/vehicle-1');
    expect(writes.map(request => request.method)).toEqual(expectedMethods);
    expect(vehicle.isFavourite).toBe(expectedIsFavourite);
    expect(
      screen.getByRole('button', { name: expectedIsFavourite ? REMOVE_LABEL : ADD_LABEL }),
    ).toBeOnTheScreen();
  });

  test('does not re-render its card', async () => {
    const { api, vehicle } = createFavouritesApi({ isFavourite: false });
    api.on('get', '/vehicles', () => ({ items: [{ ...vehicle }], nextCursor: null }));
    const renderLayout = jest.spyOn(cardLayout, 'VehicleCardLayout');
    await renderApp({ api, path: 'search' });
    await advanceTime(1000);
    expect(renderLayout).toHaveBeenCalled();
    renderLayout.mockClear();

    await pressButton(ADD_LABEL);
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(renderLayout).not.toHaveBeenCalled();
    renderLayout.mockRestore();
  });
});

describe('list', () => {
  async function openFavourites(overrides) {
    const result = createFavouritesApi({ isFavourite: true, ...overrides });
    await renderApp({ api: result.api, path: 'favourites' });
    return result;
  }

  test('without favourites it offers a search', async () => {
    await openFavourites({ isFavourite: false });

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search vehicles' })).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { api } = createFavouritesApi({ isFavourite: true });
    api.on('get', '/favourites', () => {
      throw new FakeApiError(500, 'internal_error');
    });
    await renderApp({ api, path: 'favourites' });
    api.on('get', '/favourites', () => ({ items: [], nextCursor: null, totalCount: 0 }));

    await pressButton('Try again');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('a removed vehicle leaves the list and the count at once', async () => {
    await openFavourites();

    await pressButton(REMOVE_LABEL);

    expect(screen.queryByRole('link', { name: /Golf/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Vehicles' })).toHaveTextContent('Vehicles0');
  });

  test('undo restores a vehicle that the server has already removed', async () => {
    const { vehicle } = await openFavourites();
    await pressButton(REMOVE_LABEL);
    await advanceTime(2 * WRITE_DELAY_MS);

    await pressButton('Undo');
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(vehicle.isFavourite).toBe(true);
    expect(screen.getByRole('link', { name: /Golf/ })).toBeOnTheScreen();
  });

  test.each([
    { status: 'withdrawn', bidStatus: 'none' },
    { status: 'unsold', bidStatus: 'none' },
    { status: 'sold', bidStatus: 'lost' },
  ])('a lot with %j is no longer available', async overrides => {
    await openFavourites(overrides);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  test('"Find similar" searches for the make and model', async () => {
    const { api } = await openFavourites({ status: 'unsold' });

    await pressButton('Find similar');
    await advanceTime(1000);

    expect(api.findRequests('get', '/vehicles').pop().query).toMatchObject({
      make: ['Volkswagen'],
      model: ['Golf'],
    });
  });

  test('a won lot links to its purchase', async () => {
    const { api } = await openFavourites({ status: 'sold', bidStatus: 'won' });

    await pressButton('View purchase');

    expect(api.findRequests('get', '/purchases/vehicle-1')).toHaveLength(1);
  });

  test('the section parameter selects the saved searches', async () => {
    await renderApp({ ...createFavouritesApi({}), path: 'favourites?section=savedSearches' });

    expect(screen.getByRole('tab', { name: /^Saved searches/, selected: true })).toBeOnTheScreen();
  });
});
