import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBidActivityItem,
  buildBidSummary,
  buildLeadingVehicle,
  buildOutbidVehicle,
} from '../../../dev/fakes/bidRecords';
import { buildUser } from '../../../dev/fakes/records';
import { pressButton, sendLotUpdate } from '../../../dev/testing/bidding';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';
import type { BidActivityItem } from '../../services/api/schema';

function renderActivity(
  items: BidActivityItem[],
  { summary = buildBidSummary({ leadingCount: items.length }), user = buildUser() } = {},
) {
  const api = createFakeApi()
    .on('get', '/bids', ({ query }) => ({
      items: items.filter(({ vehicle }) => !query.status || vehicle.bidStatus === query.status),
      nextCursor: null,
    }))
    .on('get', '/bid-summary', () => summary);
  return renderApp({ api, user, path: 'activity' });
}

test('offers the search to a user without bids', async () => {
  await renderActivity([]);
  expect(screen.getByRole('heading', { name: 'No bids yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Search vehicles' })).toBeVisible();
});

test('shows the totals committed and at stake', async () => {
  const summary = buildBidSummary({ leadingCount: 2, committedEur: 29_400, atStakeEur: 31_000 });
  await renderActivity([buildBidActivityItem(buildLeadingVehicle())], { summary });
  expect(screen.getByText('€29,400')).toBeVisible();
  expect(screen.getByText('€31,000')).toBeVisible();
});

test('marks an automatic bid and shows its maximum', async () => {
  await renderActivity([
    buildBidActivityItem(buildLeadingVehicle({ proxyBidEur: 9777 }), { isAutomatic: true }),
  ]);
  expect(screen.getByRole('link', { name: /Automatic bid/ })).toHaveTextContent(/Maximum bid.*€9,777/);
});

test('filters by status', async () => {
  await renderActivity([buildBidActivityItem(buildLeadingVehicle())]);
  fireEvent.press(screen.getByRole('tab', { name: /^Lost/ }));
  await advanceTime(100);
  expect(screen.getByRole('heading', { name: 'No lots lost' })).toBeVisible();
});

test('offers "Bid again" as soon as a live event outbids the user', async () => {
  const { services } = await renderActivity([buildBidActivityItem(buildLeadingVehicle())]);
  await sendLotUpdate(services, buildOutbidVehicle());
  expect(screen.getByRole('button', { name: 'Bid again €8,600' })).toBeEnabled();
});

test('"Bid again" opens the confirmation directly', async () => {
  await renderActivity([buildBidActivityItem(buildOutbidVehicle())]);
  await pressButton('Bid again €8,600');
  expect(screen.getByRole('heading', { name: 'Confirm your bid' })).toBeVisible();
});

test('refetches the totals after an automatic bid', async () => {
  const { api, services } = await renderActivity([buildBidActivityItem(buildLeadingVehicle())]);
  await advanceTime(1000);
  api.on('get', '/bid-summary', () => buildBidSummary({ leadingCount: 1, committedEur: 12_345 }));
  await sendLotUpdate(
    services,
    buildLeadingVehicle({ version: 5, currentBidEur: 8500, companyBidEur: 8500 }),
  );
  expect(screen.getByText('€12,345')).toBeVisible();
});

test('lets an administrator switch to their own bids', async () => {
  const { api } = await renderActivity([], { user: buildUser({ isAdmin: true }) });
  await pressButton('Company');
  fireEvent.press(screen.getByRole('radio', { name: 'Mine' }));
  await advanceTime(400);
  expect(api.findRequests('get', '/bids').at(-1)?.query).toMatchObject({ scope: 'mine' });
});

test('offers no company switch to a buyer', async () => {
  await renderActivity([]);
  expect(screen.queryByRole('button', { name: 'Company' })).toBeNull();
});
