import { expect, signIn, slideToConfirm, submitSignInForm, test } from '../support/app';
import { createAuction, createBuyer, createLot, formatTimeFromNow, submitBid } from '../support/backend';
import { denyNotificationPermission, signInForPush } from '../support/push';
import {
  accounts,
  captureScreen,
  LONG_NAMED_VEHICLE,
  SEED_TAG,
  simulateApiState,
} from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';
import { suspendTimeouts } from '../support/timers';

const BANNER_DURATION_MS = 8000;
const TOAST_DURATION_MS = 3000;

test('inbox', SEED_TAG, async ({ page, context }) => {
  await signIn(page, accounts.buyer!, '/alerts');
  await expect(page.getByRole('button', { name: /^Unread: / }).first()).toBeVisible();
  await captureScreen(page, '17-alerts');
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, '17-alerts-scrolled');
  await page.mouse.wheel(0, -600);
  await context.setOffline(true);
  await captureScreen(page, '17-alerts-offline');
});

test('empty inbox', async ({ page }) => {
  // An auction of a concurrent test would be announced to this buyer.
  await page.route(`${API_URL}/alerts`, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.route(`${API_URL}/alerts/unread-count`, route => route.fulfill({ json: { unreadCount: 0 } }));
  await signIn(page, await createBuyer(), '/alerts');
  await captureScreen(page, '17-alerts-empty');
});

for (const state of ['loading', 'error'] as const) {
  test(`inbox, ${state}`, async ({ page }) => {
    await simulateApiState(page, '/alerts', state);
    await signIn(page, await createBuyer(), '/alerts');
    await captureScreen(page, `17-alerts-${state}`);
  });
}

for (const lotCount of [1, 3]) {
  test(`outbid banner for ${lotCount} lots`, async ({ page }) => {
    const [buyer, rival, auctionId] = [await createBuyer(), await createBuyer(), await createAuction()];
    const lotIds = [];
    while (lotIds.length < lotCount) {
      const lotId = await createLot({ startPriceEur: 14_100, lotEndsAt: formatTimeFromNow(1500) }, auctionId);
      await submitBid(buyer, lotId, 14_100);
      lotIds.push(lotId);
    }
    await suspendTimeouts(page, BANNER_DURATION_MS);
    await signInForPush(page, buyer, '/auctions');
    await Promise.all(lotIds.map(lotId => submitBid(rival, lotId, 14_200)));
    await expect(page.getByTestId('outbid-banner')).toBeVisible();
    await captureScreen(page, lotCount === 1 ? '22-outbid-banner' : '22-outbid-banner-several');
  });
}

test('outbid on a lot with a long name and a broken photo', async ({ page }) => {
  const [buyer, lotId] = [await createBuyer(), await createLot(LONG_NAMED_VEHICLE)];
  await submitBid(buyer, lotId, 8000);
  await suspendTimeouts(page, BANNER_DURATION_MS);
  await signInForPush(page, buyer, '/alerts');
  await submitBid(await createBuyer(), lotId, 8100);
  await expect(page.getByTestId('outbid-banner')).toBeVisible();
  await captureScreen(page, '22-outbid-banner-long-names');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await captureScreen(page, '17-alerts-long-names');
});

test('toast while another lot is outbid', async ({ page }) => {
  const [buyer, rival] = [await createBuyer(), await createBuyer()];
  const lotIds = [await createLot(), await createLot({ make: 'Škoda', model: 'Octavia Combi' })];
  await Promise.all(lotIds.map(lotId => submitBid(buyer, lotId, 8000)));
  await suspendTimeouts(page, BANNER_DURATION_MS);
  await suspendTimeouts(page, TOAST_DURATION_MS);
  await signInForPush(page, buyer, '/activity');
  await Promise.all(lotIds.map(lotId => submitBid(rival, lotId, 8100)));
  const banner = page.getByTestId('outbid-banner');
  await expect(banner).toContainText('1 more lot');
  await banner.getByRole('button', { name: /^Bid again/ }).click();
  await slideToConfirm(page);
  await expect(banner).toBeVisible();
  await captureScreen(page, '22-outbid-banner-with-toast');
});

test('permission hint', async ({ page }) => {
  await page.goto('/profile');
  await page.waitForFunction(() => 'services' in globalThis);
  await denyNotificationPermission(page);
  await submitSignInForm(page, accounts.buyer!);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, '18-profile-notifications-denied');
});
