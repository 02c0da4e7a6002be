import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildVehicle, formatTimeFromNow } from '../../../../dev/fakes/records';
import { setNetworkType } from '../../../../dev/testing/device';
import { applyBid, sendLotUpdate } from '../../../../dev/testing/liveLots';
import { advanceTime, createFakeApi, renderApp } from '../../../../dev/testing/renderApp';
import * as liveLotHooks from '../../../hooks/useLiveLot';

async function renderSearchResults() {
  const lotEndsAt = formatTimeFromNow(300);
  const server = {
    vehicles: ['Golf', 'Polo', 'Passat'].map(model => buildVehicle({ id: model, model, lotEndsAt })),
  };
  const api = createFakeApi().on('get', '/vehicles', () => ({ items: server.vehicles, nextCursor: null }));
  const { services } = await renderApp({ api, path: 'search' });
  await advanceTime(1000);
  return { server, services };
}

/** Every component that shows a lot's state calls `useLiveLot` once per render. */
function recordRenderedLotIds() {
  const spy = jest.spyOn(liveLotHooks, 'useLiveLot').mockClear();
  return () => [...new Set(spy.mock.calls.map(([lot]) => lot.id))];
}

function getFirstModel() {
  return screen.getAllByText(/^(Golf|Polo|Passat|Tiguan) 2.0/)[0]!;
}

test('a countdown tick re-renders no card', async () => {
  await renderSearchResults();
  const getRenderedLotIds = recordRenderedLotIds();
  await advanceTime(9000);
  expect(screen.getAllByText('4m 50s')).toHaveLength(3);
  expect(getRenderedLotIds()).toEqual([]);
});

test('a live event re-renders only its own lot', async () => {
  const { server, services } = await renderSearchResults();
  const getRenderedLotIds = recordRenderedLotIds();
  await sendLotUpdate(services, applyBid(server.vehicles[1]!, 8500));
  await advanceTime(1000);
  expect(getRenderedLotIds()).toEqual(['Polo']);
});

test('a refetched list keeps its rows until the touch ends', async () => {
  const { server } = await renderSearchResults();
  fireEvent(getFirstModel(), 'touchStart', { nativeEvent: { touches: [{}] } });
  server.vehicles = [buildVehicle({ id: 'Tiguan', model: 'Tiguan' }), ...server.vehicles];
  act(() => setNetworkType('cellular'));
  await advanceTime(1000);
  expect(screen.queryByText(/^Tiguan/)).toBeNull();

  fireEvent(getFirstModel(), 'touchEnd', { nativeEvent: { touches: [] } });
  await advanceTime(100);
  expect(screen.getByText(/^Tiguan/)).toBeOnTheScreen();
});
