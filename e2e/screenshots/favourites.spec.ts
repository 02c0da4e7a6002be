import { signIn, test } from '../support/app';
import { createBuyer, createLot, sendAsBuyer } from '../support/backend';
import {
  accounts,
  captureScreen,
  LONG_NAMED_VEHICLE,
  SEED_TAG,
  simulateApiState,
} from '../support/screenshots';
import { swipeLeft } from '../support/vehicle';

test('favourites', SEED_TAG, async ({ page, context }) => {
  await signIn(page, accounts.buyer, '/favourites');
  await captureScreen(page, '15-favourites');
  await page.getByRole('link').first().hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, '15-favourites-ended');
  await context.setOffline(true);
  await captureScreen(page, '15-favourites-offline');
});

test('removal of the last favourite', async ({ page }) => {
  const buyer = await createBuyer();
  await sendAsBuyer(buyer, 'PUT', `/favourites/${await createLot()}`);
  await signIn(page, buyer, '/favourites');
  await swipeLeft(page, page.getByRole('link'));
  await captureScreen(page, '15-favourites-swipe');
  await page.getByTestId('swipe-remove').click();
  await captureScreen(page, '15-favourites-undo');
});

test('long names, a broken photo and no photo', async ({ page }) => {
  const buyer = await createBuyer();
  for (const vehicle of [{ photoUrls: [] }, LONG_NAMED_VEHICLE]) {
    await sendAsBuyer(buyer, 'PUT', `/favourites/${await createLot(vehicle)}`);
  }
  await signIn(page, buyer, '/favourites');
  await captureScreen(page, '15-favourites-long-names');
});

for (const state of ['loading', 'error'] as const) {
  test(`favourites, ${state}`, async ({ page }) => {
    await simulateApiState(page, '/favourites', state);
    await signIn(page, await createBuyer(), '/favourites');
    await captureScreen(page, `15-favourites-${state}`);
  });
}

test('no favourites', async ({ page }) => {
  await signIn(page, await createBuyer(), '/favourites');
  await captureScreen(page, '20-empty-state');
});
