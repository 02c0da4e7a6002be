import { fireEvent, screen } from '@testing-library/react-native';
import { buildAuction, buildRecommendation } from '../../../dev/fakes/auctionRecords';
import { FakeApiError } from '../../../dev/fakes/FakeApi';
import { pressButton } from '../../../dev/testing/bidding';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';

function createHomeApi() {
  return createFakeApi()
    .on('get', '/recommendations', () => ({
      items: [buildRecommendation({ reason: 'purchased_model' })],
      nextCursor: null,
    }))
    .on('get', '/auctions/highlights', () => ({
      closingSoonest: [buildAuction()],
      newAuctions: [buildAuction({ id: 'auction-2', title: 'Valencia City Cars' })],
    }))
    .on('get', '/auctions/summary', () => ({
      counts: [
        { status: 'live', country: 'NL', auctionCount: 4 },
        { status: 'live', country: 'DE', auctionCount: 5 },
        { status: 'upcoming', country: 'ES', auctionCount: 1 },
      ],
      nextChangeAt: null,
    }));
}

test('greets the user by first name', async () => {
  await renderApp({ api: createHomeApi() });
  expect(screen.getByRole('heading', { name: /^Good \w+, Jonas$/ })).toBeOnTheScreen();
});

test('counts the live auctions of all countries', async () => {
  await renderApp({ api: createHomeApi() });
  expect(screen.getByText(/9 auctions live/)).toBeOnTheScreen();
});

test('shows the reason on a recommendation', async () => {
  await renderApp({ api: createHomeApi() });
  expect(screen.getByRole('link', { name: /Volkswagen Golf/ })).toHaveTextContent(/You bought this model/);
});

test('opens a new auction', async () => {
  const { api } = await renderApp({ api: createHomeApi() });
  fireEvent.press(screen.getByRole('link', { name: /Valencia City Cars/ }));
  await advanceTime(100);
  expect(api.findRequests('get', '/auctions/auction-2')).toHaveLength(1);
});

test('requests every section before any response arrives', async () => {
  const api = createHomeApi();
  api.mode = 'slow';
  await renderApp({ api });
  expect(api.requests.map(request => request.url)).toEqual(
    expect.arrayContaining(['/recommendations', '/auctions/highlights', '/auctions/summary']),
  );
  expect(screen.getAllByRole('progressbar', { name: 'Loading' }).length).toBeGreaterThan(0);
});

test('keeps the auctions on screen when the recommendations fail', async () => {
  const api = createHomeApi().on('get', '/recommendations', () => {
    throw new FakeApiError(500, 'internal_error');
  });
  await renderApp({ api });
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Utrecht Lease Returns/ })).toBeOnTheScreen();
});

test('loads after a retry when all requests failed', async () => {
  const api = createHomeApi();
  api.mode = 'refusing';
  await renderApp({ api });
  api.mode = 'normal';
  await pressButton('Try again');
  expect(screen.getByRole('link', { name: /Volkswagen Golf/ })).toBeOnTheScreen();
});

test('opens the preferences when no lot is open', async () => {
  await renderApp({
    api: createHomeApi().on('get', '/recommendations', () => ({ items: [], nextCursor: null })),
  });
  expect(screen.getByRole('heading', { name: 'Nothing is on offer right now' })).toBeOnTheScreen();
  await pressButton('Choose your makes and countries');
  expect(screen.getByRole('heading', { name: 'Profile and settings' })).toBeOnTheScreen();
});
