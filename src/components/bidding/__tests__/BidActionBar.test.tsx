import { act, screen } from '@testing-library/react-native';
import { buildLeadingVehicle, buildOutbidVehicle } from '../../../../dev/fakes/bidRecords';
import { buildVehicle, formatTimeFromNow } from '../../../../dev/fakes/records';
import { pressButton, renderVehicle } from '../../../../dev/testing/bidding';
import { setNetworkType } from '../../../../dev/testing/device';
import { advanceTime } from '../../../../dev/testing/renderApp';

test.each([
  ['upcoming', () => buildVehicle({ startsAt: formatTimeFromNow(600) }), 'Not started yet'],
  ['closing', () => buildVehicle({ lotEndsAt: formatTimeFromNow(-1) }), 'Awaiting result'],
  ['leading', () => buildLeadingVehicle(), 'You are leading'],
  ['lost', () => buildOutbidVehicle({ status: 'sold', bidStatus: 'lost' }), 'Bidding has ended'],
  ['at its limit', () => buildVehicle({ minimumBidEur: 5050, bidLimitEur: 5000 }), 'Bid limit reached'],
])('disables the button of a lot that is %s', async (_, createVehicle, expectedLabel) => {
  await renderVehicle(createVehicle());
  expect(screen.getByRole('button', { name: expectedLabel })).toBeDisabled();
});

test.each([
  ['unsold', /without bids/],
  ['withdrawn', /No bid on it is binding/],
] as const)('explains a lot with status %s', async (status, expectedText) => {
  await renderVehicle(buildVehicle({ status }));
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('explains the bid limit', async () => {
  await renderVehicle(buildVehicle({ minimumBidEur: 5050, bidLimitEur: 5000 }));
  expect(screen.getByText(/limit of €5,000, ten times its start price/)).toBeVisible();
});

test("keeps the button enabled while a colleague's bid leads", async () => {
  await renderVehicle(buildLeadingVehicle({ isColleagueBid: true }));
  expect(screen.getByRole('button', { name: 'Bid €8,200' })).toBeEnabled();
});

test('opens the purchase of a won lot', async () => {
  const { api } = await renderVehicle(buildLeadingVehicle({ status: 'sold', bidStatus: 'won' }));
  await pressButton('View purchase');
  expect(api.findRequests('get', '/purchases/vehicle-1')).not.toHaveLength(0);
});

test('disables bidding and dates the status while offline', async () => {
  await renderVehicle(buildOutbidVehicle());
  act(() => setNetworkType('none'));
  await advanceTime(100);
  expect(screen.getByRole('button', { name: 'Connect to bid' })).toBeDisabled();
  expect(screen.getByText('Outbid when last updated')).toBeVisible();
});
