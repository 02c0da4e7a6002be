import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildClaim, buildPurchase } from '../../../dev/fakes/purchaseRecords';
import { formatTimeFromNow } from '../../../dev/fakes/records';
import { pressButton } from '../../../dev/testing/bidding';
import { setNetworkType } from '../../../dev/testing/device';
import { advanceTime, createFakeApi, renderApp } from '../../../dev/testing/renderApp';

function createPurchaseApi(purchase = buildPurchase(), claims = []) {
  return createFakeApi()
    .on('get', '/purchases/{purchase_id}', () => purchase)
    .on('get', '/purchases/{purchase_id}/claims', () => ({ items: claims, nextCursor: null }));
}

function renderPurchase(purchase, claims) {
  return renderApp({ api: createPurchaseApi(purchase, claims), path: 'purchases/vehicle-1' });
}

const getClaimButton = () => screen.getByRole('button', { name: 'Report a claim' });

describe('list', () => {
  function renderPurchaseList() {
    const api = createPurchaseApi()
      .on('get', '/purchases', () => ({ items: [buildPurchase()], nextCursor: null }))
      .on('get', '/purchases/summary', () => ({
        purchaseCount: 5,
        awaitingPaymentCount: 1,
        awaitingPaymentEur: 18_900,
      }));
    return renderApp({ api, path: 'activity?section=purchases' });
  }

  test('shows the unpaid total', async () => {
    await renderPurchaseList();
    expect(screen.getByText('€18,900')).toBeVisible();
  });

  test('opens a purchase', async () => {
    await renderPurchaseList();
    await pressButton(/Volkswagen Golf/);
    expect(screen.getByRole('heading', { name: 'Invoice amount' })).toBeVisible();
  });
});

test('shows the invoice amount with its VAT regime', async () => {
  await renderPurchase();
  expect(screen.getByText('€8,000')).toBeVisible();
  expect(screen.getByText('excl. VAT')).toBeVisible();
});

test('opens a mail to the operator from an unpaid invoice', async () => {
  const api = createPurchaseApi(buildPurchase({ status: 'awaiting_payment', paidAt: null })).on(
    'get',
    '/feedback/address',
    () => ({ email: 'desk@example.com' }),
  );
  await renderApp({ api, path: 'purchases/vehicle-1' });
  await pressButton('Ask about payment');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^mailto:desk@example.com/));
});

test('shows the status of a past claim', async () => {
  await renderPurchase(buildPurchase(), [buildClaim({ status: 'resolved' })]);
  expect(screen.getByText('Resolved')).toBeVisible();
});

test('shows a decided claim above the invoice', async () => {
  await renderPurchase(buildPurchase(), [buildClaim({ status: 'resolved' })]);
  const headings = screen.getAllByRole('heading', { name: /^(Claims|Invoice amount)$/ });
  expect(headings.map(heading => heading.props.children)).toEqual(['Claims', 'Invoice amount']);
});

test('offers a question about a rejected claim', async () => {
  await renderPurchase(buildPurchase(), [buildClaim({ status: 'rejected' })]);
  expect(screen.getByRole('button', { name: 'Ask about this decision' })).toBeVisible();
});

test('dates the reached steps', async () => {
  await renderPurchase(
    buildPurchase({ status: 'paid', paidAt: '2026-12-30T12:00:00Z', inTransportAt: null, deliveredAt: null }),
  );
  expect(screen.getByLabelText('Paid: 30 Dec')).toBeVisible();
  expect(screen.getByLabelText('In transport: not yet')).toBeVisible();
});

test('omits the transport step of a collected vehicle', async () => {
  await renderPurchase(buildPurchase({ inTransportAt: null }));
  expect(screen.getByLabelText(/^Delivered:/)).toBeVisible();
  expect(screen.queryByLabelText(/^In transport:/)).toBeNull();
});

test.each([
  ['not_delivered', 'You can claim for 7 days once the vehicle is delivered.'],
  ['claim_open', 'This purchase already has an open claim.'],
  ['period_over', 'The 7-day claim period ended on 16 January.'],
])('explains the restriction %s', async (claimRestriction, expectedText) => {
  await renderPurchase(buildPurchase({ claimRestriction, claimDeadline: '2026-01-16T12:00:00Z' }));
  expect(getClaimButton()).toBeDisabled();
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('disables the claim when the deadline passes on screen', async () => {
  await renderPurchase(buildPurchase({ claimDeadline: formatTimeFromNow(5) }));
  expect(getClaimButton()).toBeEnabled();
  await advanceTime(6000);
  expect(getClaimButton()).toBeDisabled();
});

test('disables the claim while offline', async () => {
  await renderPurchase();
  act(() => setNetworkType('none'));
  expect(getClaimButton()).toBeDisabled();
});

test('opens the photo of a past claim with the token', async () => {
  const photoUrl = '/claims/claim-1/photos/0';
  const claim = buildClaim({
    status: 'resolved',
    photoUrls: [photoUrl],
    thumbnailUrls: [`${photoUrl}?size=thumbnail`],
  });
  await renderPurchase(buildPurchase(), [claim]);
  fireEvent.press(screen.getByRole('button', { name: 'Photo 1 of 1' }));
  const image = screen.UNSAFE_getByProps({ uri: `https://api.test${photoUrl}` });
  expect(image.props.headers).toEqual({ Authorization: 'Bearer token' });
});

test('explains an unknown purchase', async () => {
  await renderApp({ path: 'purchases/vehicle-1' });
  expect(screen.getByText('This is no longer available.')).toBeVisible();
});

test('opens the purchase list from an unknown purchase', async () => {
  await renderApp({ path: 'purchases/vehicle-1' });
  await pressButton('Show all purchases');
  expect(screen.getByRole('tab', { name: 'Purchases', selected: true })).toBeVisible();
});
