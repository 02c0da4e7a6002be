import { randomUUID } from 'node:crypto';
import { expect, findText, openTab, signIn, test } from '../support/app';
import { createAuction, createBuyer, createLot, formatTimeFromNow } from '../support/backend';

test('acceptance check 2: a new user sees empty states with a helpful action', async ({ page }) => {
  await signIn(page, await createBuyer());

  for (const [tabName, sectionName, expectedTitle] of [
    ['Favourites', 'Vehicles', 'No favourites yet'],
    ['Favourites', 'Saved searches', 'No saved searches yet'],
    ['Activity', 'Bids', 'No bids yet'],
    ['Activity', 'Purchases', 'No purchases yet'],
  ] as const) {
    await openTab(page, tabName);
    await page.getByRole('tab', { name: sectionName }).click();
    await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
    await page.getByRole('button', { name: 'Search vehicles' }).click();
    await expect(page.getByRole('tab', { name: 'Search', exact: true, selected: true })).toBeVisible();
  }
});

test('Home follows a new preferred make at once', async ({ page }) => {
  await createLot({ make: 'Alpine', model: 'A110' });
  await signIn(page, await createBuyer());
  await page.getByRole('button', { name: 'Profile and settings' }).click();
  await page.getByRole('button', { name: /Preferred makes/ }).click();
  await page.getByRole('checkbox', { name: 'Alpine' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('link', { name: /One of your preferred makes/ }).first()).toContainText(
    'Alpine A110',
  );
});

test('an auction enters and leaves the Live tab without a refresh', async ({ page }) => {
  await signIn(page, await createBuyer());
  const title = `Tallinn Sale ${randomUUID()}`;
  const times = { startsAt: formatTimeFromNow(5), endsAt: formatTimeFromNow(30) };
  await createLot({}, await createAuction({ title, country: 'EE', ...times }));
  const row = page.getByRole('link', { name: title });

  await openTab(page, 'Auctions');
  await expect(row).toContainText('1 lot · Ends');
  await expect(row).toBeHidden({ timeout: 50_000 });
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(row).toContainText('1 lot · Ended');
  await row.click();
  await expect(findText(page, 'Golf Variant 2.0 TDI')).toBeVisible();
});

test('the chosen language survives a restart and changes the number format', async ({ page }) => {
  const auctionId = await createAuction({ incrementEur: 1500 });
  await signIn(page, await createBuyer(), '/profile');
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeHidden();
  await page.goto(`/auctions/${auctionId}`);
  await expect(findText(page, '1.500 €')).toBeVisible();
});

// European clocks go forward at 01:00 UTC on 25 March 2040, between the start and the end.
const DAYLIGHT_SAVING_AUCTION = { startsAt: '2040-03-24T22:30:00Z', endsAt: '2040-03-25T12:00:00Z' };

for (const [timezoneId, expectedStart, expectedEnd] of [
  ['Europe/Lisbon', '24 Mar 22:30', '25 Mar 13:00'],
  ['Europe/Berlin', '24 Mar 23:30', '25 Mar 14:00'],
  ['Europe/Helsinki', '25 Mar 00:30', '25 Mar 15:00'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('auction times are local across a daylight-saving change', async ({ page }) => {
      await signIn(page, await createBuyer(), `/auctions/${await createAuction(DAYLIGHT_SAVING_AUCTION)}`);
      await expect(page.getByText(`Bidding opens ${expectedStart}.`)).toBeVisible();
      await expect(findText(page, expectedEnd)).toBeVisible();
    });
  });
}
