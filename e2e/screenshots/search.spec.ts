import type { Page } from '@playwright/test';
import { expect, signIn, test } from '../support/app';
import { createBuyer } from '../support/backend';
import { accounts, captureScreen, SEED_TAG } from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';
import { createLongNamedLot, holdRequests } from '../support/states';

const SAVED_SEARCHES_PATH = '/favourites?section=savedSearches';
const SEARCH_REQUEST_PATTERN = /\/vehicles(\/summary)?(\?|$)/;

async function fillRange(page: Page, minimum: string, maximum: string): Promise<void> {
  await page.getByTestId('range-minimum').fill(minimum);
  await page.getByTestId('range-maximum').fill(maximum);
}

test('filters and results', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer, '/search');
  await captureScreen(page, '05b-search-unfiltered');
  await page.getByTestId('open-filters').click();
  await page.getByTestId('filter-make').click();
  await captureScreen(page, '06b-filter-makes');
  await page.getByTestId('close-filter-page').click();
  await page.getByTestId('filter-registration').click();
  await fillRange(page, '2024', '2019');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '06c-filter-range-invalid');
  await fillRange(page, '2019', '2024');
  await page.getByTestId('close-filter-page').click();
  await page.getByTestId('filter-price').click();
  await fillRange(page, '6000', '22000');
  await page.getByTestId('close-filter-page').click();
  await page.getByRole('combobox').first().selectOption('diesel');
  await page.getByTestId('option-estate').click();
  await captureScreen(page, '06-filter-sheet');
  await page.getByTestId('apply-filters').click();
  await captureScreen(page, '05-search-results');
  await page.getByTestId('save-search').click();
  await captureScreen(page, '05c-save-search');
});

test('typed search', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer, '/search?focus=query');
  await captureScreen(page, '05d-search-examples');
  await page.getByRole('searchbox').fill('vw');
  await captureScreen(page, '05e-search-suggestions');
  await page.getByRole('searchbox').fill('trabant');
  await page.keyboard.press('Enter');
  await captureScreen(page, '05f-search-no-results');
});

test('loading and failure', async ({ page }) => {
  const failRequests = await holdRequests(page, SEARCH_REQUEST_PATTERN);
  await signIn(page, accounts.buyer, '/search');
  await captureScreen(page, '21-loading-skeleton');
  failRequests();
  await captureScreen(page, '05g-search-error');
  await page.getByTestId('open-filters').click();
  await captureScreen(page, '06d-filter-counts-failed');
});

test('result with long names and no photo', async ({ page }) => {
  await createLongNamedLot();
  await signIn(page, accounts.buyer, '/search?query=extralang');
  await expect(page.getByRole('link', { name: /Extralang/ }).first()).toBeVisible();
  await captureScreen(page, '05h-search-long-names');
});

test('saved searches', SEED_TAG, async ({ page }) => {
  await signIn(page, accounts.buyer, SAVED_SEARCHES_PATH);
  await expect(page.getByTestId('saved-search-menu').first()).toBeVisible();
  await captureScreen(page, '16-saved-searches');
  await page.getByTestId('saved-search-menu').first().click();
  await captureScreen(page, '16b-saved-search-menu');
  await page.getByTestId('delete-search').click();
  await captureScreen(page, '16c-saved-search-delete');
});

test('saved searches loading and failure', async ({ page }) => {
  const failRequests = await holdRequests(page, `${API_URL}/saved-searches*`);
  await signIn(page, await createBuyer(), SAVED_SEARCHES_PATH);
  await captureScreen(page, '16e-saved-searches-loading');
  failRequests();
  await captureScreen(page, '16f-saved-searches-error');
});

test('no saved searches', async ({ page }) => {
  await signIn(page, await createBuyer(), SAVED_SEARCHES_PATH);
  await captureScreen(page, '16d-saved-searches-empty');
});
