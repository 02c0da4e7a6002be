import { fireEvent, screen } from '@testing-library/react-native';
import { buildAuction } from '../../../dev/fakes/auctionRecords';
import { buildVehicle } from '../../../dev/fakes/records';
import { pressButton } from '../../../dev/testing/bidding';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { AuctionDetail } from '../../services/api/schema';

async function renderAuction(overrides: Partial<AuctionDetail> = {}) {
  const api = createFakeApi()
    .on('get', '/auctions/{auction_id}', () => buildAuction(overrides))
    .on('get', '/auctions/highlights', () => ({ closingSoonest: [], newAuctions: [] }))
    .on('get', '/auctions/summary', () => ({ counts: [], nextChangeAt: null }))
    .on('get', '/vehicles', () => ({ items: [buildVehicle()], nextCursor: null }));
  await renderApp({ api, path: 'auctions/auction-1' });
  await advanceTime(100);
  return { getLotQuery: () => api.findRequests('get', '/vehicles').at(-1)?.query };
}

test.each([
  [120, /resets that lot’s clock to 2 minutes/],
  [90, /resets that lot’s clock to 90 seconds/],
  [0, /Each lot closes on time/],
])('explains an extension of %d seconds', async (extensionSec, expectedText) => {
  await renderAuction({ extensionSec });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('lists the open lots in the chosen order', async () => {
  const { getLotQuery } = await renderAuction();
  await pressButton(/Sort by/);
  fireEvent.press(screen.getByRole('radio', { name: 'Lowest price' }));
  await advanceTime(400);
  expect(getLotQuery()).toMatchObject({
    auctionId: 'auction-1',
    sort: 'price_asc',
    auctionStatus: undefined,
  });
});

test('lists every lot of a closed auction', async () => {
  const { getLotQuery } = await renderAuction({ status: 'closed', openLotCount: 0 });
  expect(getLotQuery()?.auctionStatus).toEqual(['live', 'upcoming', 'closed']);
  expect(screen.getByRole('heading', { name: '86 lots' })).toBeOnTheScreen();
});

test('includes the ended lots of a live auction on request', async () => {
  const { getLotQuery } = await renderAuction({ openLotCount: 60 });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Include ended lots' }));
  await advanceTime(100);
  expect(getLotQuery()?.auctionStatus).toContain('closed');
});

test('says that an unknown auction no longer exists', async () => {
  await renderApp({ path: 'auctions/auction-1' });
  expect(screen.getByRole('heading', { name: 'This auction no longer exists' })).toBeOnTheScreen();
});
