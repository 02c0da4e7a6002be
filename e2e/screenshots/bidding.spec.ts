import type { Page } from '@playwright/test';
import { expect, openTab, signIn, slideToConfirm, test } from '../support/app';
import {
  createAuction,
  createBuyer,
  createLot,
  createPurchase,
  formatTimeFromNow,
  sendAsBuyer,
  sendAsOperator,
  submitBid,
  upsertCompany,
  type Credentials,
} from '../support/backend';
import { signInForPush } from '../support/push';
import { captureScreen } from '../support/screenshots';
import { createBuyerInBerlin, createLongNamedLot } from '../support/states';

let buyer: Credentials;
let rival: Credentials;

test.beforeEach(async () => {
  [buyer, rival] = [await createBuyerInBerlin(), await createBuyer()];
});

async function createOutbidLot(): Promise<string> {
  const lotId = await createLot({ startPriceEur: 14_100, lotEndsAt: formatTimeFromNow(290) });
  await submitBid(buyer, lotId, 14_100);
  await submitBid(rival, lotId, 14_200);
  return lotId;
}

async function openConfirmation(page: Page): Promise<void> {
  await page.getByTestId('open-bid-sheet').click();
  await page.getByTestId('review-bid').click();
}

test('bid flow', async ({ page }) => {
  const lotId = await createOutbidLot();
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await expect(page.getByTestId('bid-price')).toBeVisible();
  await captureScreen(page, '07-bid-bar-outbid');
  await page.getByTestId('open-bid-sheet').click();
  await captureScreen(page, '09-bid-sheet');
  await page.getByTestId('bid-amount').fill('14.250');
  await captureScreen(page, '09b-bid-below-minimum');
  await page.getByTestId('bid-amount').fill('€140,300');
  await captureScreen(page, '09c-bid-large-jump');
  await page.getByTestId('bid-amount').fill('14300');
  await page.getByTestId('review-bid').click();
  await captureScreen(page, '10-bid-confirmation');
  await submitBid(await createBuyer(), lotId, 14_300);
  await expect(page.getByTestId('confirmation-track')).toBeHidden();
  await captureScreen(page, '10c-bid-price-moved');
  await page.getByTestId('review-bid').click();
  await slideToConfirm(page);
  await expect(page.getByTestId('edit-maximum')).toBeEnabled();
  await captureScreen(page, '10b-bid-placed');
});

test('bid with long names and a large amount', async ({ page }) => {
  const name = 'Norddeutsche Nutzfahrzeughandelsgesellschaft mbH & Co. KG';
  const dealer = await createBuyerInBerlin({ companyId: await upsertCompany(undefined, { name }) });
  await signIn(page, dealer, `/vehicles/${await createLongNamedLot()}`);
  await page.getByTestId('open-bid-sheet').click();
  await captureScreen(page, '09e-bid-long-names');
  await page.getByTestId('review-bid').click();
  await captureScreen(page, '10h-confirmation-long-names');
});

test('lot withdrawn during the confirmation', async ({ page }) => {
  const lotId = await createLot();
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await openConfirmation(page);
  await sendAsOperator('POST', `/vehicles/${lotId}/withdrawal`);
  await expect(page.getByTestId('confirmation-track')).toBeHidden();
  await captureScreen(page, '10i-confirmation-ended');
});

test('maximum bid', async ({ page }) => {
  const lotId = await createLot({ startPriceEur: 14_200 });
  await submitBid(buyer, lotId, 14_200);
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await page.getByTestId('edit-maximum').click();
  await page.getByTestId('review-bid').click();
  await captureScreen(page, '10d-maximum-confirmation');
  await slideToConfirm(page);
  await expect(page.getByTestId('edit-maximum')).toContainText(/14.700/);
  await captureScreen(page, '10e-maximum-set');
  await page.getByTestId('edit-maximum').click();
  await captureScreen(page, '09d-maximum-sheet');
  await page.getByTestId('remove-maximum').click();
  await captureScreen(page, '10f-maximum-cancellation');
});

test('outbid on another lot while the sheet is open', async ({ page }) => {
  const otherLotId = await createLot({ make: 'Škoda', model: 'Octavia Combi' });
  await submitBid(buyer, otherLotId, 8000);
  await signInForPush(page, buyer, `/vehicles/${await createLot()}`);
  await openConfirmation(page);
  await submitBid(rival, otherLotId, 8100);
  await expect(page.getByTestId('compact-outbid-banner')).toBeVisible();
  await captureScreen(page, '22e-outbid-above-sheet');
});

test('lost response', async ({ page }) => {
  const lotId = await createLot({ startPriceEur: 14_300 });
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await page.route(`**/vehicles/${lotId}/bids`, route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.route('**/bids/*', route => route.abort());
  await openConfirmation(page);
  await slideToConfirm(page);
  await expect(page.getByTestId('leave-bid-check')).toBeVisible();
  await captureScreen(page, '22b-checking-bid');
  await page.getByTestId('leave-bid-check').click();
  await captureScreen(page, '22c-checking-in-background');
  await page.unroute('**/bids/*');
  await expect(page.getByTestId('background-bid-result')).toBeVisible();
  await captureScreen(page, '22d-bid-not-received');
});

test('rejected bid', async ({ page }) => {
  const [lotId, colleague] = [await createLot(), await createBuyer()];
  await submitBid(colleague, lotId, 8000);
  await signIn(page, await createBuyer({ companyId: colleague.companyId }), `/vehicles/${lotId}`);
  await expect(page.getByTestId('bid-price')).toBeVisible();
  await captureScreen(page, '07-bid-bar-colleague');
  await openConfirmation(page);
  await slideToConfirm(page);
  await expect(page.getByTestId('bid-result')).toBeVisible();
  await captureScreen(page, '10g-bid-rejected');
});

async function createEndedLot(bidders: Credentials[]): Promise<string> {
  const auctionId = await createAuction({ extensionSec: 0 });
  const lotId = await createLot({ lotEndsAt: formatTimeFromNow(15) }, auctionId);
  for (const [index, bidder] of bidders.entries()) {
    await submitBid(bidder, lotId, 8000 + 400 * index);
  }
  await expect
    .poll(() => sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`), { timeout: 60_000 })
    .not.toMatchObject({ status: 'open' });
  return lotId;
}

const LOT_FACTORIES_BY_STATE = {
  upcoming: async () => createLot({}, await createAuction({ startsAt: formatTimeFromNow(3000) })),
  'limit-reached': async () => {
    const lotId = await createLot({ startPriceEur: 500 });
    await submitBid(rival, lotId, 4950);
    return lotId;
  },
  withdrawn: async () => {
    const lotId = await createOutbidLot();
    await sendAsOperator('POST', `/vehicles/${lotId}/withdrawal`);
    return lotId;
  },
  won: () => createEndedLot([buyer]),
  lost: () => createEndedLot([buyer, rival]),
  unsold: () => createEndedLot([]),
};

for (const [state, createLotInState] of Object.entries(LOT_FACTORIES_BY_STATE)) {
  test(`bid bar, ${state}`, async ({ page }) => {
    await signIn(page, buyer, `/vehicles/${await createLotInState()}`);
    await expect(page.getByTestId('bid-price')).toBeVisible();
    await captureScreen(page, `07-bid-bar-${state}`);
  });
}

test('my activity', async ({ page }) => {
  const administrator = await createBuyer({ isAdmin: true });
  const colleague = await createBuyer({ companyId: administrator.companyId, name: 'Mira Kovač' });
  await signIn(page, administrator, '/activity');
  await captureScreen(page, '12c-activity-no-bids');

  const outbidLotId = await createLot({ startPriceEur: 14_100, lotEndsAt: formatTimeFromNow(290) });
  await submitBid(administrator, outbidLotId, 14_100);
  await submitBid(rival, outbidLotId, 14_200);
  const proxyLotId = await createLot({ make: 'Škoda', model: 'Octavia Combi', startPriceEur: 13_600 });
  await sendAsBuyer(colleague, 'PUT', `/vehicles/${proxyLotId}/proxy-bid`, { amountEur: 15_000 });
  await createPurchase(administrator, { make: 'Audi', model: 'A4 Avant', variant: '35 TDI' });
  await page.reload();
  await expect(page.getByRole('link', { name: /A4 Avant/ }).last()).toBeVisible();
  await captureScreen(page, '12-activity-bids');
  await openTab(page, 'Home');
  await captureScreen(page, '02-home-live-bids');
});
