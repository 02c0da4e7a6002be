import { expect, signIn, test } from '../support/app';
import { createBuyer, createLot, formatTimeFromNow, submitBid } from '../support/backend';
import { restartOffline } from '../support/network';
import { accounts, captureScreen, SEED_TAG } from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';

test('offline vehicle', async ({ page }) => {
  const lotId = await createLot({ startPriceEur: 14_100, lotEndsAt: formatTimeFromNow(300) });
  const buyer = await createBuyer();
  await submitBid(buyer, lotId, 14_100);
  await submitBid(await createBuyer(), lotId, 14_200);
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await expect(page.getByRole('heading', { name: 'Volkswagen Golf Variant' })).toBeVisible();
  await restartOffline(page, `/vehicles/${lotId}`);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen(page, '19-offline-vehicle-detail');
});

test('offline list', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer, '/search');
  await expect(page.getByRole('link', { name: /€/ }).first()).toBeVisible();
  await restartOffline(page, '/search');
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen(page, '19b-offline-list');
});

test('unavailable server', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer);
  await expect(page.getByRole('link', { name: /€/ }).first()).toBeVisible();
  await page.route(
    url => url.origin === API_URL && !url.pathname.startsWith('/sample-photos/'),
    route =>
      route.fulfill({
        status: 503,
        json: { code: 'service_unavailable' },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
  );
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen(page, '19c-server-unavailable');
});
