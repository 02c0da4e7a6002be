import { expect, findText, signIn, test } from '../support/app';
import { createBuyer, createLot, sendAsBuyer } from '../support/backend';
import { swipeLeft } from '../support/vehicle';

async function createBuyerWithFavourite() {
  const buyer = await createBuyer();
  await sendAsBuyer(buyer, 'PUT', `/favourites/${await createLot()}`);
  return buyer;
}

test('acceptance check 12: a vehicle unfavourited on its screen leaves Favourites', async ({ page }) => {
  const buyer = await createBuyerWithFavourite();
  await signIn(page, buyer, '/favourites');

  await page.getByRole('link', { name: /Golf Variant/ }).click();
  await expect(page.getByRole('heading', { name: 'Volkswagen Golf Variant' })).toBeVisible();
  await page.getByRole('button', { name: 'Remove Volkswagen Golf Variant from favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(findText(page, 'No favourites yet')).toBeVisible();
  await expect.poll(() => sendAsBuyer(buyer, 'GET', '/favourites')).toMatchObject({ totalCount: 0 });
});

test('a favourite removed with a swipe comes back with Undo', async ({ page }) => {
  const buyer = await createBuyerWithFavourite();
  await signIn(page, buyer, '/favourites');
  const card = page.getByRole('link', { name: /Golf Variant/ });

  await swipeLeft(page, card);
  await page.getByTestId('swipe-remove').click();
  await expect(card).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(card).toBeVisible();
  await expect.poll(() => sendAsBuyer(buyer, 'GET', '/favourites')).toMatchObject({ totalCount: 1 });
});

test('a favourite that was never viewed opens offline', async ({ page, context }) => {
  await signIn(page, await createBuyerWithFavourite(), '/favourites');
  const card = page.getByRole('link', { name: /Golf Variant/ });
  await expect(card).toBeVisible();

  await context.setOffline(true);
  await card.click();

  await expect(page.getByRole('heading', { name: 'Volkswagen Golf Variant' })).toBeVisible();
});
