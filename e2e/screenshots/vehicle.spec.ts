import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/app';
import { createAuction, createBuyer, createLot, submitBid, upsertCompany } from '../support/backend';
import { accounts, captureScreen } from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';
import { createBuyerInBerlin, createLongNamedLot, holdRequests } from '../support/states';
import { openVehicleSection } from '../support/vehicle';

const MAINTENANCE_ENTRIES = [
  ['2022-03-10', 15_200, 'Service, oil and filters'],
  ['2023-03-21', 30_850, 'Inspection, brake fluid'],
  ['2024-04-02', 47_100, 'Service, oil and filters'],
  ['2025-04-14', 61_350, 'Service, gearbox oil'],
  ['2026-09-08', 79_800, 'Inspection, front brake pads'],
].map(([date, mileageKm, description]) => ({ date, mileageKm, description, workshopType: 'main_dealer' }));

const DAMAGE_REPORT = [
  { area: 'bonnet', kind: 'stone_chips', severity: 'light', description: '' },
  {
    area: 'rear_left_door',
    kind: 'scratch',
    severity: 'light',
    description: '6 cm, clear coat only',
    photoUrl: '/sample-photos/estate-blue-damage_scratch.webp',
  },
  { area: 'Rear bumper', kind: 'Dent', severity: 'Medium', description: '3 cm, right corner' },
];

async function openDocumentedLot(page: Page): Promise<void> {
  const lotId = await createLot(
    { startPriceEur: 13_600, maintenanceEntries: MAINTENANCE_ENTRIES, damageReport: DAMAGE_REPORT },
    await createAuction({ title: 'Utrecht Lease Returns' }),
  );
  // Not the sample buyer, whose outbid banner would cover the screens of other specs.
  const buyer = await createBuyerInBerlin();
  const belgianRival = await createBuyer({ companyId: await upsertCompany(undefined, { country: 'BE' }) });
  const polishRival = await createBuyer({ companyId: await upsertCompany(undefined, { country: 'PL' }) });
  const bidders = [belgianRival, buyer, polishRival, belgianRival, buyer, polishRival];
  for (const [index, bidder] of bidders.entries()) {
    await submitBid(bidder, lotId, 13_700 + 100 * index);
  }
  await signIn(page, buyer, `/vehicles/${lotId}`);
  await expect(page.getByTestId('bid-history')).toBeVisible();
}

test('vehicle detail', async ({ page }) => {
  await openDocumentedLot(page);
  await captureScreen(page, '07-vehicle-detail');
  await openVehicleSection(page, 1);
  await captureScreen(page, '08-vehicle-history');
  await openVehicleSection(page, 2);
  await captureScreen(page, '08-vehicle-damage');
  await openVehicleSection(page, 3);
  await captureScreen(page, '08b-vehicle-bids');
  await openVehicleSection(page, 4);
  await captureScreen(page, '08b-vehicle-transport');
});

test('gallery', async ({ page }) => {
  await openDocumentedLot(page);
  await page.getByTestId('photo-pager').click();
  await captureScreen(page, '07-gallery');
  await page.getByRole('tab').last().click();
  await captureScreen(page, '07-gallery-damage');
});

test('vehicle with long names and no documentation', async ({ page }) => {
  await signIn(page, accounts.buyer, `/vehicles/${await createLongNamedLot()}`);
  await captureScreen(page, '07-vehicle-long-names');
  await openVehicleSection(page, 1);
  await captureScreen(page, '08-vehicle-no-history');
});

test('vehicle with broken photos', async ({ page }) => {
  const lotId = await createLot({
    photoUrls: ['/sample-photos/missing-1.webp', '/sample-photos/missing-2.webp'],
  });
  await signIn(page, accounts.buyer, `/vehicles/${lotId}`);
  await expect(page.getByTestId('bid-price')).toBeVisible();
  await captureScreen(page, '07-vehicle-broken-photo');
  await page.getByTestId('photo-pager').click();
  await captureScreen(page, '07-gallery-broken-photo');
});

test('vehicle loading and failure', async ({ page }) => {
  const lotId = await createLot();
  const failRequests = await holdRequests(page, `${API_URL}/vehicles/${lotId}`);
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);
  await captureScreen(page, '07-vehicle-loading');
  failRequests();
  await captureScreen(page, '07-vehicle-error');
});

test('bid history failure', async ({ page }) => {
  const lotId = await createLot();
  await submitBid(await createBuyer(), lotId, 8000);
  const failRequests = await holdRequests(page, /bid-history/);
  failRequests();
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);
  await openVehicleSection(page, 3);
  await captureScreen(page, '08b-vehicle-bids-error');
});

test('unknown vehicle', async ({ page }) => {
  await signIn(page, accounts.buyer, `/vehicles/${randomUUID()}`);
  await captureScreen(page, '07-vehicle-not-found');
});
