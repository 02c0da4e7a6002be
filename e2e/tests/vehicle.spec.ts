import { expect, signIn, test } from '../support/app';
import { createBuyer, createLot, submitBid } from '../support/backend';

test('the bid history follows the bids of a rival', async ({ page }) => {
  const [buyer, rival, lotId] = await Promise.all([createBuyer(), createBuyer(), createLot()]);
  await submitBid(buyer, lotId, 8000);
  await signIn(page, buyer, `/vehicles/${lotId}`);
  const history = page.getByTestId('bid-history');
  await expect(history).toContainText(/You.*Leading.*€8,000/);

  await submitBid(rival, lotId, 8100);

  await expect(history).toContainText(/Bidder 2.*Highest.*€8,100.*You.*Outbid.*€8,000/);
});

test('a section tab scrolls to its section', async ({ page }) => {
  await signIn(page, await createBuyer(), `/vehicles/${await createLot()}`);
  await page.getByTestId('vehicle-sections').hover();
  await page.mouse.wheel(0, 300);

  await page.getByRole('tab', { name: 'Bids' }).click();

  await expect(page.getByRole('tab', { name: 'Bids' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('heading', { name: 'Bid history' })).toBeInViewport();
});

test('a swiped gallery opens at the visible photo', async ({ page }) => {
  await signIn(page, await createBuyer(), `/vehicles/${await createLot()}`);
  await page.getByTestId('photo-pager').hover();

  await page.mouse.wheel(390, 0);
  await expect(page.getByText('2 / 3')).toBeVisible();
  await page.getByRole('button', { name: 'Open photo 2 of 3' }).click();

  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.9 });
});

test('a double tap zooms the photo, and the button zooms out', async ({ page }) => {
  await signIn(page, await createBuyer(), `/vehicles/${await createLot()}`);
  await page.getByRole('button', { name: 'Open photo 1 of 3' }).click();

  await page.getByRole('img', { name: 'Photo 1 of 3' }).dblclick();
  await page.getByRole('button', { name: 'Zoom out' }).click();

  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
});
