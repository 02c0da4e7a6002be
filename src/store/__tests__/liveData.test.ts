import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildUser, buildVehicle } from '../../../dev/fakes/records';
import { applyBid } from '../../../dev/testing/liveLots';
import { createFakeApi } from '../../../dev/testing/renderApp';
import { purchasesApi } from '../../services/api/purchasesApi';
import { searchApi } from '../../services/api/searchApi';
import { vehiclesApi } from '../../services/api/vehiclesApi';
import { watchLot } from '../../services/realtime/watchedLots';
import { MAX_STORED_LOT_COUNT } from '../lotListeners';
import { lotsReceived } from '../lotsSlice';
import { refetchAllQueries } from '../realtimeActions';
import { sessionStarted } from '../sessionSlice';
import { signOut } from '../sessionThunks';
import { createStore } from '../store';

const PAGE_SIZE = 2;

function createSignedInStore() {
  const api = createFakeApi();
  const store = createStore(createFakeServices({ apiUrl: 'https://api.test', httpAdapter: api.adapter }));
  store.dispatch(sessionStarted({ accessToken: 'token', user: buildUser() }));
  return { api, store };
}

function buildVehicles(count: number) {
  return Array.from({ length: count }, (_, index) => buildVehicle({ id: `vehicle-${index}` }));
}

describe('lots', () => {
  test('only the state of a vehicle is stored', () => {
    const { store } = createSignedInStore();
    store.dispatch(lotsReceived([buildVehicle()]));
    expect(store.getState().lots['vehicle-1']).not.toHaveProperty('make');
  });

  test('the oldest lots are evicted, except those on screen or with a bid of the company', () => {
    const { store } = createSignedInStore();
    const stopWatching = watchLot('vehicle-0');
    const leadingLot = buildVehicle({ id: 'leading', bidStatus: 'leading' });
    store.dispatch(lotsReceived([leadingLot, ...buildVehicles(MAX_STORED_LOT_COUNT + 1)]));
    stopWatching();
    const lotIds = Object.keys(store.getState().lots);
    expect(lotIds).toHaveLength(MAX_STORED_LOT_COUNT);
    expect(lotIds.slice(0, 3)).toEqual(['leading', 'vehicle-0', 'vehicle-3']);
  });

  test.each([
    ['a new price', {}, 1],
    ['a new bid status', { bidStatus: 'outbid' }, 2],
    ['a new lot status', { status: 'sold' }, 2],
  ] as const)(
    'after %s on three lots, purchases were requested %p times',
    async (_, changes, expectedCount) => {
      const { api, store } = createSignedInStore();
      api.on('get', '/purchases', () => ({ items: [], nextCursor: null }) as never);
      await store.dispatch(purchasesApi.endpoints.listPurchases.initiate());
      const lots = buildVehicles(3);
      store.dispatch(lotsReceived(lots));
      lots.forEach(lot => store.dispatch(lotsReceived([applyBid(lot, 8100, changes)])));
      await jest.advanceTimersByTimeAsync(1000);
      expect(api.findRequests('get', '/purchases')).toHaveLength(expectedCount);
    },
  );
});

describe('refetching a list of ten pages', () => {
  async function refetchLongList(changeVehicles: (vehicles: ReturnType<typeof buildVehicles>) => unknown) {
    const { api, store } = createSignedInStore();
    const vehicles = buildVehicles(10 * PAGE_SIZE);
    api.on('get', '/vehicles', ({ query }) => {
      const startIndex = vehicles.findIndex(vehicle => vehicle.id === query.cursor) + 1;
      const items = vehicles.slice(startIndex, startIndex + PAGE_SIZE);
      return { items, nextCursor: items.at(-1)!.id };
    });
    const endpoint = searchApi.endpoints.listVehicles;
    for (let pageIndex = 0; pageIndex < 10; pageIndex++) {
      await store.dispatch(endpoint.initiate({}, { direction: 'forward' }));
    }
    changeVehicles(vehicles);
    api.requests.length = 0;
    store.dispatch(refetchAllQueries());
    await jest.advanceTimersByTimeAsync(100);
    const { pages } = endpoint.select({})(store.getState()).data!;
    return {
      requestCount: api.findRequests('get', '/vehicles').length,
      loadedIds: pages.flatMap(page => page.items.map(item => item.id)),
      serverIds: vehicles.map(vehicle => vehicle.id),
    };
  }

  test('sends three requests', async () => {
    expect((await refetchLongList(() => undefined)).requestCount).toBe(3);
  });

  test('loses no row when one was added at the top', async () => {
    const { loadedIds, serverIds } = await refetchLongList(list => list.unshift(buildVehicle({ id: 'new' })));
    expect(loadedIds).toEqual(serverIds);
  });

  test('repeats no row when some were removed at the top', async () => {
    const { loadedIds, serverIds } = await refetchLongList(list => list.splice(0, 3));
    expect(loadedIds).toEqual(serverIds);
  });
});

test('a viewed vehicle stays available offline after its query was invalidated', async () => {
  const { api, store } = createSignedInStore();
  api.on('get', '/vehicles/{vehicle_id}', () => buildVehicle());
  const subscription = store.dispatch(vehiclesApi.endpoints.getVehicle.initiate('vehicle-1'));
  await subscription;
  subscription.unsubscribe();
  store.dispatch(refetchAllQueries());
  api.mode = 'down';
  const { data } = await store.dispatch(vehiclesApi.endpoints.getVehicle.initiate('vehicle-1'));
  expect(data?.make).toBe('Volkswagen');
});

describe('sign-out', () => {
  test('does not wait for the server', () => {
    const { api, store } = createSignedInStore();
    api.mode = 'slow';
    store.dispatch(signOut());
    expect(store.getState().session.user).toBeNull();
  });

  test('revokes the token once the server is back', async () => {
    const { api, store } = createSignedInStore();
    const handleSignOut = jest.fn();
    api.on('post', '/auth/sign-out', handleSignOut).mode = 'down';
    store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(100);
    api.mode = 'normal';
    await jest.advanceTimersByTimeAsync(120_000);
    expect(handleSignOut).toHaveBeenCalledTimes(1);
  });
});
