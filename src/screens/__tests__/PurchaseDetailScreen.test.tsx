import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildClaim, buildPurchase } from '../../../dev/fakes/purchaseRecords';
import { formatTimeFromNow } from '../../../dev/fakes/records';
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

test('opens from the list, which shows the unpaid total', async () => {
  const api = createPurchaseApi()
    .on('get', '/purchases', () => ({ items: [buildPurchase()], nextCursor: null }))
    .on('get', '/purchases/summary', () => ({
      purchaseCount: 5,
      awaitingPaymentCount: 1,
      awaitingPaymentEur: 18_900,
    }));
  await renderApp({ api, path: 'activity?section=purchases' });
  expect(screen.getByText('€18,900')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: /Volkswagen Golf/ }));
  await advanceTime(100);
  expect(screen.getByRole('heading', { name: 'Invoice amount' })).toBeVisible();
});

test('shows the invoice amount with its VAT regime', async () => {
  await renderPurchase();
  expect(screen.getByText('€8,000')).toBeVisible();
  expect(screen.getByText('excl. VAT')).toBeVisible();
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
  expect(screen.getByText('Resolved')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Photo 1 of 1' }));
  const image = screen.UNSAFE_getByProps({ uri: `https://api.test${photoUrl}` });
  expect(image.props.headers).toEqual({ Authorization: 'Bearer token' });
});

test('explains an unknown purchase', async () => {
  await renderApp({ path: 'purchases/vehicle-1' });
  expect(screen.getByText('This is no longer available.')).toBeVisible();
});
