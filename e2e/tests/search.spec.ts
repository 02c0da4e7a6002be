import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, findText, openTab, signIn, test } from '../support/app';
import { createAuction, createBuyer, createLot, formatTimeFromNow } from '../support/backend';

/** A make that no other lot in the shared database has. */
function createUniqueMake(): string {
  return `Make${randomUUID().replace(/[^a-f]/g, '')}`;
}

async function setRange(page: Page, name: string, minimum: string, maximum: string): Promise<void> {
  await page.getByTestId(`filter-${name}`).click();
  await page.getByRole('textbox', { name: 'From' }).fill(minimum);
  await page.getByRole('textbox', { name: 'To' }).fill(maximum);
  await page.getByRole('button', { name: /^Done/ }).click();
}

test('acceptance check 7: a saved search sends one push for a matching lot', async ({ page }) => {
  const pushFrames: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      if (String(payload).includes('"saved_search"')) {
        pushFrames.push(String(payload));
      }
    }),
  );
  await signIn(page, await createBuyer(), '/search');
  await page.getByTestId('open-filters').click();
  await page.getByRole('combobox', { name: 'Fuel' }).selectOption('diesel');
  await setRange(page, 'registration', '2019', '2021');
  await setRange(page, 'mileage', '', '100.000');
  await page.getByRole('button', { name: /^Show [\d,]+ vehicle/ }).click();
  await page.getByRole('button', { name: 'Save search', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Vans DE');
  await expect(page.getByRole('switch', { name: 'Alert me to new matches' })).toBeChecked();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(findText(page, 'Search saved')).toBeVisible();

  await openTab(page, 'Favourites');
  await findText(page, 'Saved searches').click();
  await expect(findText(page, 'Diesel · 2019–2021 · Up to 100,000 km')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Alert for Vans DE' })).toBeChecked();

  await createLot({ fuel: 'petrol', mileageKm: 100_000 });
  await createLot({ fuel: 'diesel', firstRegistration: '2021-12-31', mileageKm: 100_000 });
  await expect.poll(() => pushFrames).toHaveLength(1);
  await page.goto('/alerts');
  await page.getByText('1 new match for “Vans DE”').click();
  await expect(page.getByRole('button', { name: 'Filters, 3 set' })).toBeVisible();
  expect(pushFrames).toHaveLength(1);
});

test('typed text finds a lot by make, translated fuel and year', async ({ page }) => {
  const make = createUniqueMake();
  await createLot({ make, model: 'Alpha', fuel: 'petrol', firstRegistration: '2020-05-01' });
  await createLot({ make, model: 'Beta', fuel: 'diesel', firstRegistration: '2020-05-01' });
  await signIn(page, await createBuyer());
  await page.getByRole('button', { name: /^Search by make/ }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(`${make} benzine 2020`);
  await page.keyboard.press('Enter');
  await expect(findText(page, '1 vehicle')).toBeVisible();
  await expect(findText(page, /^Alpha/)).toBeVisible();
});

test('dragging the slider sets a maximum price', async ({ page }) => {
  await signIn(page, await createBuyer(), '/search');
  await page.getByTestId('open-filters').click();
  const thumb = page.getByRole('slider', { name: 'Maximum price' });
  await thumb.hover();
  const { y, height } = (await thumb.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(200, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: /^Price: Up to €/ })).toBeVisible();
});

test('the list loads its second page and keeps its position after a visit to a vehicle', async ({ page }) => {
  const make = createUniqueMake();
  const auctionId = await createAuction();
  for (let number = 1; number <= 24; number += 1) {
    await createLot(
      { make, model: `No${number}`, lotEndsAt: formatTimeFromNow(3600 + 60 * number) },
      auctionId,
    );
  }
  await signIn(page, await createBuyer(), `/search?query=${make}`);
  await findText(page, /^No1 /).hover();
  const lastLot = findText(page, /^No24 /);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(findText(page, 'You have seen every match.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await lastLot.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(lastLot).toBeInViewport();
});
