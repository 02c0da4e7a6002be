import type { Page } from '@playwright/test';
import { expect, findText, openTab, placeSuggestedBid, signIn, slideToConfirm, test } from '../support/app';
import {
  createAuction,
  createBuyer,
  createLot,
  formatTimeFromNow,
  sendAsBuyer,
  submitBid,
} from '../support/backend';

async function openConfirmation(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Bid €/ }).click();
  await page.getByRole('button', { name: /^Review bid/ }).click();
}

/** Publishes a lot without bids again, so that loading the app does not count against its time. */
async function setTimeLeft(auctionId: string, lotId: string, timeLeftSec: number): Promise<void> {
  await createLot({ id: lotId, lotEndsAt: formatTimeFromNow(timeLeftSec) }, auctionId);
}

test('acceptance check 3: €8,050 is refused with the minimum, and €8,100 leads', async ({ page }) => {
  const lotId = await createLot();
  await submitBid(await createBuyer(), lotId, 8000);
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);

  await page.getByRole('button', { name: 'Bid €8,100' }).click();
  await page.getByLabel('Bid amount').fill('8050');
  await expect(findText(page, 'Too low. The minimum bid is €8,100.')).toBeVisible();

  await page.getByLabel('Bid amount').fill('8100');
  await page.getByRole('button', { name: 'Review bid of €8,100' }).click();
  await slideToConfirm(page);
  await expect(findText(page, 'Leading')).toBeVisible();
});

test("acceptance check 6: a bid over a colleague's leading bid is refused", async ({ page }) => {
  const [lotId, colleague] = [await createLot(), await createBuyer()];
  await submitBid(colleague, lotId, 8000);
  await signIn(page, await createBuyer({ companyId: colleague.companyId }), `/vehicles/${lotId}`);
  await placeSuggestedBid(page);
  await expect(findText(page, 'Your company is already leading.')).toBeVisible();
});

test('acceptance check 9: a won lot appears as a purchase awaiting payment', async ({ page }) => {
  const [buyer, auctionId] = [await createBuyer(), await createAuction({ extensionSec: 0 })];
  const lotId = await createLot({}, auctionId);
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await openConfirmation(page);
  await setTimeLeft(auctionId, lotId, 20);
  await slideToConfirm(page);
  await expect(findText(page, 'Leading')).toBeVisible();

  await expect
    .poll(() => sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`), { timeout: 60_000 })
    .toMatchObject({ status: 'sold' });
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Activity');
  await page.getByRole('tab', { name: 'Purchases' }).click();
  await expect(findText(page, 'Awaiting payment')).toBeVisible();
});

test('acceptance check 4: a bid with 60 s left moves the countdown to about 120 s', async ({ page }) => {
  const auctionId = await createAuction({ extensionSec: 120 });
  const lotId = await createLot({}, auctionId);
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);
  await openConfirmation(page);
  await setTimeLeft(auctionId, lotId, 60);
  await expect(findText(page, /^0m \d\ds$/)).toBeVisible();
  await slideToConfirm(page);
  await expect(findText(page, /^(2m 00s|1m [45]\ds)$/)).toBeVisible();
});

test('a bid whose response is lost is checked, and placed once', async ({ page }) => {
  const [lotId, buyer] = [await createLot(), await createBuyer()];
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await page.route(`**/vehicles/${lotId}/bids`, async route => {
    await route.fetch();
    await route.abort();
  });
  await placeSuggestedBid(page);
  await expect(findText(page, 'Bid placed. You lead at €8,000.')).toBeVisible();
  expect(await sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`)).toMatchObject({ bidCount: 1 });
});

test('a bid is checked after the app is killed in mid-request', async ({ page }) => {
  const [lotId, buyer] = [await createLot(), await createBuyer()];
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await page.route(`**/vehicles/${lotId}/bids`, route =>
    route.request().method() === 'POST' ? route.fetch() : route.continue(),
  );
  // Keeps the first run of the app from learning the outcome after its timeout.
  await page.route('**/bids/*', route => route.abort());
  await placeSuggestedBid(page);
  await expect.poll(() => sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`)).toMatchObject({ bidCount: 1 });
  await page.goto('about:blank');
  await page.unroute('**/bids/*');
  await page.goto('/');
  await expect(findText(page, 'Bid placed. You lead at €8,000.')).toBeVisible();
});

test('a check on one lot does not block a bid on another', async ({ page }) => {
  const [firstLotId, secondLotId, buyer] = [await createLot(), await createLot(), await createBuyer()];
  await submitBid(buyer, secondLotId, 8000);
  await submitBid(await createBuyer(), secondLotId, 8100);
  await signIn(page, buyer, `/vehicles/${firstLotId}`);
  await page.route(`**/vehicles/${firstLotId}/bids`, route => route.abort());
  await page.route('**/bids/*', route => route.abort());
  await placeSuggestedBid(page);
  await page.getByTestId('leave-bid-check').click();

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Activity');
  await page.getByRole('button', { name: 'Bid again €8,200' }).last().click();
  await slideToConfirm(page);
  await expect(findText(page, 'Bid placed. You lead at €8,200.')).toBeVisible();
  await page.unroute('**/bids/*');
  await expect(findText(page, 'Not received')).toBeVisible();
});

test('the amount, its error and the button fit above a keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, await createBuyer(), `/vehicles/${await createLot()}`);
  await page.getByRole('button', { name: 'Bid €8,000' }).click();
  // A browser shows no keyboard, so the viewport loses a keyboard's height.
  await page.setViewportSize({ width: 360, height: 380 });
  await page.getByLabel('Bid amount').fill('7000');
  // On a phone, the keyboard's event removes the rows above the amount instead.
  const error = findText(page, 'Too low. The minimum bid is €8,000.');
  await error.scrollIntoViewIfNeeded();
  await expect(error).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByLabel('Bid amount')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: /^Use minimum bid/ })).toBeInViewport({ ratio: 0.99 });
});

test('a maximum wins the lot one increment above a rival while the app is closed', async ({ page }) => {
  const [buyer, rival] = [await createBuyer(), await createBuyer()];
  const auctionId = await createAuction({ extensionSec: 0 });
  const lotId = await createLot({}, auctionId);
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await page.getByRole('button', { name: 'Bid €8,000' }).click();
  await page.getByRole('tab', { name: 'Bid up to' }).click();
  await page.getByLabel('Maximum amount').fill('9.777');
  await page.getByRole('button', { name: 'Review maximum of €9,777' }).click();
  await setTimeLeft(auctionId, lotId, 25);
  await slideToConfirm(page);
  await expect(findText(page, 'Maximum set. You lead at €8,000.')).toBeVisible();

  await page.goto('about:blank');
  await submitBid(rival, lotId, 8400);
  await expect
    .poll(() => sendAsBuyer(rival, 'GET', `/vehicles/${lotId}`), { timeout: 60_000 })
    .toMatchObject({ status: 'sold' });

  await page.goto('/activity');
  await expect(page.getByRole('link', { name: /Golf Variant.*€8,500.*Won.*Automatic bid/ })).toBeVisible();
});
