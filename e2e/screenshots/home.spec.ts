import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/app';
import {
  createAuction,
  createBuyer,
  createLot,
  formatTimeFromNow,
  sendAsBuyer,
  upsertCompany,
} from '../support/backend';
import { accounts, captureScreen } from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';

const HOME_REQUESTS = new RegExp(`^${API_URL}/(recommendations|auctions)`);
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function captureHomeAndAuctions(page: Page, state: string): Promise<void> {
  await captureScreen(page, `02-home-${state}`);
  await page.goto('/auctions');
  await captureScreen(page, `03-auctions-${state}`);
}

test('home', async ({ page }) => {
  await signIn(page, accounts.buyer);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await captureScreen(page, '02-home');
  await page.getByTestId('home-content').evaluate(element => (element.scrollTop = 620));
  await captureScreen(page, '02b-home-scrolled');
});

for (const status of ['live', 'upcoming', 'closed']) {
  test(`${status} auctions`, async ({ page }) => {
    await signIn(page, accounts.buyer, `/auctions?status=${status}`);
    await expect(page.getByTestId('auction-list-item').first()).toBeVisible();
    await captureScreen(page, `03-auctions-${status}`);
    await page.getByTestId('auction-list-item').first().click();
    await captureScreen(page, `04-auction-detail-${status}`);
  });
}

test('auction without lots, and unknown auction', async ({ page }) => {
  const auctionId = await createAuction({ endsAt: formatTimeFromNow(30) });
  await signIn(page, accounts.buyer, `/auctions/${auctionId}`);
  await captureScreen(page, '04-auction-detail-empty');
  await page.goto(`/auctions/${randomUUID()}`);
  await captureScreen(page, '04-auction-detail-not-found');
});

test('profile', async ({ page }) => {
  await signIn(page, accounts.buyer, '/profile');
  await captureScreen(page, '18-profile');
});

for (const sheetName of ['preferred-makes', 'preferred-countries', 'language', 'sign-out']) {
  test(`${sheetName} sheet`, async ({ page }) => {
    await signIn(page, accounts.buyer, '/profile');
    await page.getByTestId(sheetName).click();
    await captureScreen(page, `18-profile-${sheetName}`);
  });
}

test('loading', async ({ page }) => {
  await page.route(HOME_REQUESTS, () => undefined);
  await signIn(page, await createBuyer());
  await captureHomeAndAuctions(page, 'loading');
  await page.goto(`/auctions/${randomUUID()}`);
  await captureScreen(page, '04-auction-detail-loading');
});

test('empty', async ({ page }) => {
  const json = { items: [], nextCursor: null, closingSoonest: [], newAuctions: [], counts: [] };
  await page.route(HOME_REQUESTS, route => route.fulfill({ json, headers: CORS_HEADERS }));
  await signIn(page, await createBuyer());
  await captureHomeAndAuctions(page, 'empty');
});

test('error', async ({ page }) => {
  const json = { code: 'internal_error', message: '' };
  await page.route(HOME_REQUESTS, route => route.fulfill({ status: 500, json, headers: CORS_HEADERS }));
  await signIn(page, await createBuyer());
  await captureHomeAndAuctions(page, 'error');
});

test('offline', async ({ page, context }) => {
  await signIn(page, accounts.buyer);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await context.setOffline(true);
  await captureScreen(page, '02-home-offline');
  await page.getByTestId('open-profile').click();
  await captureScreen(page, '18-profile-offline');
});

test('long names and a broken photo', async ({ page }) => {
  const companyId = await upsertCompany(undefined, {
    name: 'Kraftfahrzeughandelsgesellschaft Niederrhein-Westmünsterland mbH & Co. KG',
  });
  const buyer = await createBuyer({
    companyId,
    isAdmin: true,
    name: 'Maximiliane-Charlotte von Hohenzollern',
  });
  const vehicle = {
    make: 'Mercedes-AMG',
    model: 'GLE Coupé 53 4MATIC+',
    variant: 'Hybrid Premium Plus Night Edition 9G-TRONIC',
    photoUrls: ['/sample-photos/missing.webp'],
  };
  const auctionId = await createAuction({ title: 'Leasingrückläufer Nordrhein-Westfalen, Firmenfahrzeuge' });
  await sendAsBuyer(buyer, 'PUT', `/favourites/${await createLot(vehicle, auctionId)}`);
  await sendAsBuyer(buyer, 'PATCH', '/me', { preferredMakes: [vehicle.make, 'Lamborghini', 'Rolls-Royce'] });
  await signIn(page, buyer);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await captureScreen(page, '02-home-long-names');
  await page.getByTestId('open-profile').click();
  await captureScreen(page, '18-profile-long-names');
  await page.goto(`/auctions/${auctionId}`);
  await expect(page.getByRole('link').first()).toBeAttached();
  await captureScreen(page, '04-auction-detail-long-names');
});
