import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAuction } from '../../../dev/fakes/auctionRecords';
import { formatTimeFromNow } from '../../../dev/fakes/records';
import { pressButton } from '../../../dev/testing/bidding';
import { setNetworkType } from '../../../dev/testing/device';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { AuctionCard } from '../../services/api/schema';

function renderAuctions(getAuction: () => AuctionCard) {
  const api = createFakeApi()
    .on('get', '/auctions', ({ query }) => ({
      items: getAuction().status === query.status ? [getAuction()] : [],
      nextCursor: null,
    }))
    .on('get', '/auctions/summary', () => {
      const { status, country, startsAt } = getAuction();
      return {
        counts: [{ status, country, auctionCount: 1 }],
        nextChangeAt: status === 'upcoming' ? startsAt : null,
      };
    });
  return renderApp({ api, path: 'auctions' });
}

test("shows an auction's lot count and the company's bid status", async () => {
  await renderAuctions(() => buildAuction({ bidStatus: 'outbid' }));
  expect(screen.getByRole('link', { name: /Utrecht Lease Returns/ })).toHaveTextContent(
    /86 lots · Ends .*Outbid/,
  );
});

test('requests a failed photo again when the connection returns', async () => {
  await renderAuctions(() => buildAuction({ photoUrl: 'https://photos.test/1.webp' }));
  const queryImage = () => screen.UNSAFE_queryByProps({ uri: 'https://photos.test/1.webp' });
  act(() => setNetworkType('none'));
  fireEvent(queryImage(), 'error');
  expect(queryImage()).toBeNull();

  act(() => setNetworkType('wifi'));
  await advanceTime(1000);

  expect(queryImage()).not.toBeNull();
});

test('filters by the selected country', async () => {
  const { api } = await renderAuctions(buildAuction);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Netherlands' }));
  await advanceTime(100);
  expect(api.findRequests('get', '/auctions').at(-1)?.query).toMatchObject({
    status: 'live',
    country: ['NL'],
  });
});

test('opens the upcoming auctions from an empty Live tab', async () => {
  await renderAuctions(() => buildAuction({ status: 'upcoming', startsAt: formatTimeFromNow(600) }));
  await pressButton('See upcoming auctions');
  expect(screen.getByRole('link', { name: /Utrecht Lease Returns/ })).toHaveTextContent(/Starts in/);
});

test.each([
  ['on time', 0],
  ['later than the measured clock predicts', 4],
])('moves an auction to Live when the server starts it %s', async (_, serverLagSec) => {
  const startsAt = formatTimeFromNow(3);
  const hasStarted = () => formatTimeFromNow(-serverLagSec) >= startsAt;
  await renderAuctions(() => buildAuction({ startsAt, status: hasStarted() ? 'live' : 'upcoming' }));
  expect(screen.getByRole('heading', { name: 'No live auctions' })).toBeOnTheScreen();
  for (let elapsedSec = 0; elapsedSec < 16; elapsedSec++) {
    await advanceTime(1000);
  }
  expect(screen.getByRole('link', { name: /Utrecht Lease Returns/ })).toBeOnTheScreen();
});
