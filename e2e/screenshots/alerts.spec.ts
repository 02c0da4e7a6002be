import { expect, signIn, submitSignInForm, test } from '../support/app';
import { createAuction, createBuyer, createLot, formatTimeFromNow, submitBid } from '../support/backend';
import { denyNotificationPermission, signInForPush } from '../support/push';
import { accounts, captureScreen } from '../support/screenshots';
import { suspendTimeouts } from '../support/timers';

const BANNER_DURATION_MS = 8000;

function isInboxUrl(url: URL): boolean {
  return url.pathname === '/alerts';
}

test('inbox', async ({ page, context }) => {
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

const RESPONSES_BY_STATE = {
  empty: { json: { items: [], nextCursor: null } },
  error: { status: 500, json: { code: 'internal_error', message: 'Simulated failure', fields: [] } },
  loading: null,
};

for (const [state, response] of Object.entries(RESPONSES_BY_STATE)) {
  test(`inbox, ${state}`, async ({ page }) => {
    await page.route(isInboxUrl, route =>
      route.request().isNavigationRequest() ? route.continue() : response && route.fulfill(response),
    );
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

test('permission hint', async ({ page }) => {
  await page.goto('/profile');
  await page.waitForFunction(() => 'services' in globalThis);
  await denyNotificationPermission(page);
  await submitSignInForm(page, accounts.buyer!);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, '18-profile-notifications-denied');
});
