import { expect, signIn, test } from '../support/app';
import { createBuyer, createLot, createPurchase, submitBid } from '../support/backend';
import {
  accounts,
  captureScreen,
  LONG_NAMED_VEHICLE,
  SEED_TAG,
  simulateApiState,
} from '../support/screenshots';

const PURCHASES_PATH = '/activity?section=purchases';

test("the company's bids", SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.administrator, '/activity');
  await expect(page.getByRole('link', { name: /€/ }).first()).toBeVisible();
  await captureScreen(page, '12-activity-company-bids');
  await page.getByRole('tab', { name: /^Lost/ }).click();
  await captureScreen(page, '12-activity-lost-bids');
});

test('purchases', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer, PURCHASES_PATH);
  await expect(page.getByTestId('purchase-item').first()).toBeVisible();
  await captureScreen(page, '12b-activity-purchases');
});

test('no purchases', async ({ page }) => {
  await signIn(page, await createBuyer(), PURCHASES_PATH);
  await captureScreen(page, '12b-activity-purchases-empty');
});

for (const state of ['loading', 'error'] as const) {
  test(`bids and purchases, ${state}`, async ({ page }) => {
    await simulateApiState(page, '/(bid|purchases)', state);
    await signIn(page, await createBuyer(), '/activity');
    await captureScreen(page, `12-activity-bids-${state}`);
    await page.getByRole('tab', { name: 'Purchases' }).click();
    await captureScreen(page, `12b-activity-purchases-${state}`);
  });
}

test('long names and a broken photo', async ({ page }) => {
  const administrator = await createBuyer({ isAdmin: true });
  const colleague = await createBuyer({
    companyId: administrator.companyId,
    name: 'Maximiliane-Charlotte von Hohenzollern',
  });
  await createPurchase(colleague, LONG_NAMED_VEHICLE);
  await submitBid(colleague, await createLot({ ...LONG_NAMED_VEHICLE, startPriceEur: 118_500 }), 118_500);
  await signIn(page, administrator, '/activity');
  await expect(page.getByRole('link', { name: /GLE/ }).first()).toBeVisible();
  await captureScreen(page, '12-activity-bids-long-names');
  await page.getByRole('tab', { name: 'Purchases' }).click();
  await captureScreen(page, '12b-activity-purchases-long-names');
  await page.getByTestId('purchase-item').click();
  await captureScreen(page, '13-purchase-long-names');
});
