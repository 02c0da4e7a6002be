import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/app';
import { createBuyer, createLot, createPurchase } from '../support/backend';
import { accounts, captureScreen, SEED_TAG } from '../support/screenshots';
import { createBuyerInBerlin, createLongNamedLot, holdRequests } from '../support/states';

async function enterDestination(page: Page, country: string, postcode: string): Promise<void> {
  await page.getByRole('combobox').selectOption(country);
  const response = page.waitForResponse(/transport-(calculation|destination)/);
  await page.getByTestId('postcode-field').fill(postcode);
  await response;
  await page.getByTestId('postcode-field').blur();
}

test('transport calculator', async ({ page }) => {
  const vehicleId = await createLot({ startPriceEur: 14_300 });
  await signIn(page, accounts.buyer, `/vehicles/${vehicleId}/transport`);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await captureScreen(page, '11-transport-calculator');
  await enterDestination(page, 'PT', '4000-008');
  await captureScreen(page, '11b-transport-unavailable');
  await enterDestination(page, 'IT', '90133');
  await page.getByRole('radio').last().click();
  await captureScreen(page, '11c-transport-express-ferry');
  await enterDestination(page, 'PL', '00-950');
  await captureScreen(page, '11d-transport-approximate');
  await enterDestination(page, 'NL', '1012 A');
  await captureScreen(page, '11e-transport-invalid-postcode');
  await page.context().setOffline(true);
  await page.getByTestId('postcode-field').fill('1012 AB');
  await captureScreen(page, '11f-transport-offline');
});

test('transport calculator without a price', async ({ page }) => {
  const failRequests = await holdRequests(page, /transport-calculation/);
  await signIn(page, await createBuyer(), `/vehicles/${await createLongNamedLot()}/transport`);
  await expect(page.getByTestId('postcode-field')).toBeVisible();
  await captureScreen(page, '11j-transport-empty-long-names');
  await page.getByTestId('postcode-field').fill('10115');
  await captureScreen(page, '11k-transport-loading');
  failRequests();
  await captureScreen(page, '11l-transport-error');
});

test('delivery address', SEED_TAG, async ({ page }) => {
  await signIn(page, await createBuyer(), '/search');
  await expect(page.getByTestId('delivery-address-button')).toBeVisible();
  await captureScreen(page, '05t-delivery-address-prompt');
  await page.getByTestId('delivery-address-button').click();
  await enterDestination(page, 'NL', '3542 ad');
  await captureScreen(page, '05u-delivery-address-sheet');
});

test('transport booking', async ({ page }) => {
  const buyer = await createBuyerInBerlin();
  await signIn(page, buyer, `/purchases/${await createPurchase(buyer)}`);
  const bookingButton = page.getByTestId('transport-booking-button');
  await bookingButton.scrollIntoViewIfNeeded();
  await captureScreen(page, '13t-transport-not-booked');
  await bookingButton.click();
  await captureScreen(page, '11g-transport-won');
  await page.getByTestId('add-transport-button').click();
  await captureScreen(page, '11h-transport-booking');
  await page.getByTestId('confirm-booking-button').click();
  await captureScreen(page, '11i-transport-booking-errors');
  await page.getByTestId('street-field').fill('Chausseestraße 48');
  await page.getByTestId('contactPhone-field').fill('+49 30 23125 048');
  await page.getByTestId('instructions-field').fill('Gate 2, weekdays until 17:00');
  await page.getByTestId('confirm-booking-button').click();
  await expect(page.getByTestId('confirm-booking-button')).toBeHidden();
  await bookingButton.scrollIntoViewIfNeeded();
  await captureScreen(page, '13u-transport-booked');
});
