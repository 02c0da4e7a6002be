import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/app';
import { createAuction, createBuyer, createLot, formatTimeFromNow, sendAsBuyer } from '../support/backend';
import {
  accounts,
  captureScreen,
  LONG_NAMED_VEHICLE,
  SEED_TAG,
  simulateApiState,
} from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';

const HOME_PATHS = '/(recommendations|auctions)';

async function captureHomeAndAuctions(page: Page, state: string): Promise<void> {
  await captureScreen(page, `02-home-${state}`);
  await page.goto('/auctions');
  await captureScreen(page, `03-auctions-${state}`);
}

test('home', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await captureScreen(page, '02-home');
  await page.getByTestId('home-content').evaluate(element => (element.scrollTop = 620));
  await captureScreen(page, '02b-home-scrolled');
});

for (const status of ['live', 'upcoming', 'closed']) {
  test(`${status} auctions`, SEED_TAG, async ({ page }) => {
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

for (const state of ['loading', 'error'] as const) {
  test(state, async ({ page }) => {
    await simulateApiState(page, HOME_PATHS, state);
    await signIn(page, await createBuyer());
    await captureHomeAndAuctions(page, state);
    await page.goto(`/auctions/${randomUUID()}`);
    await captureScreen(page, `04-auction-detail-${state}`);
  });
}

test('failed recommendations', SEED_TAG, async ({ page }) => {
  await simulateApiState(page, '/recommendations', 'error');
  await signIn(page, accounts.newUser);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await captureScreen(page, '02-home-partial-error');
});

test('empty', async ({ page }) => {
  const json = { items: [], nextCursor: null, closingSoonest: [], newAuctions: [], counts: [] };
  await page.route(new RegExp(`^${API_URL}${HOME_PATHS}`), route => route.fulfill({ json }));
  await signIn(page, await createBuyer());
  await captureHomeAndAuctions(page, 'empty');
});

test('offline', SEED_TAG, async ({ page, context }) => {
  await signIn(page, accounts.buyer);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await context.setOffline(true);
  await captureScreen(page, '02-home-offline');
});

test('long names and a broken photo', async ({ page }) => {
  const buyer = await createBuyer({ name: 'Maximiliane-Charlotte von Hohenzollern' });
  const auctionId = await createAuction({ title: 'Leasingrückläufer Nordrhein-Westfalen, Firmenfahrzeuge' });
  await sendAsBuyer(buyer, 'PUT', `/favourites/${await createLot(LONG_NAMED_VEHICLE, auctionId)}`);
  await sendAsBuyer(buyer, 'PATCH', '/me', { preferredMakes: [LONG_NAMED_VEHICLE.make] });
  await signIn(page, buyer);
  await expect(page.getByTestId('auction-list-item').first()).toBeAttached();
  await captureScreen(page, '02-home-long-names');
  await page.getByTestId('auction-list-item').first().scrollIntoViewIfNeeded();
  await captureScreen(page, '02b-home-long-names');
  await page.goto(`/auctions/${auctionId}`);
  await expect(page.getByRole('link').first()).toBeAttached();
  await captureScreen(page, '04-auction-detail-long-names');
});
