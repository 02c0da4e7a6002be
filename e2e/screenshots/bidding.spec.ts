import { findText, expect, signIn, slideToConfirm, test } from '../support/app';
import { createLot, submitBid } from '../support/backend';
import { accounts, captureScreen } from '../support/screenshots';

test('bid flow', async ({ page }) => {
  const lotId = await createLot({ startPriceEur: 14_200 });
  await submitBid(accounts.rival, lotId, 14_200);
  await signIn(page, accounts.buyer, `/vehicles/${lotId}`);
  await page.getByRole('button', { name: 'Bid €14,300' }).click();
  await captureScreen(page, '09-bid-sheet');
  await page.getByRole('button', { name: /^Review bid/ }).click();
  await captureScreen(page, '10-bid-confirmation');
  await slideToConfirm(page);
  await expect(findText(page, 'Leading')).toBeVisible();
  await captureScreen(page, '10b-bid-placed');
});
