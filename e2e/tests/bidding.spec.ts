import { expect, findText, openTab, placeSuggestedBid, signIn, slideToConfirm, test } from '../support/app';
import {
  createAuction,
  createBuyer,
  createLot,
  formatTimeFromNow,
  sendAsBuyer,
  submitBid,
} from '../support/backend';

test('acceptance check 3: €8,050 is refused with the minimum, and €8,100 leads', async ({ page }) => {
  const lotId = await createLot();
  await submitBid(await createBuyer(), lotId, 8000);
  await signIn(page, await createBuyer(), `/vehicles/${lotId}`);

  await page.getByRole('button', { name: 'Bid €8,100' }).click();
  await page.getByLabel('Bid amount').fill('8050');
  await expect(findText(page, 'Too low. The minimum bid is €8,100.')).toBeVisible();

  await page.getByLabel('Bid amount').fill('8100');
  await page.getByRole('button', { name: 'Review bid of €8,100' }).click();
  await slideToConfirm(page);
  await expect(findText(page, 'Leading')).toBeVisible();
});

test("acceptance check 6: a bid over a colleague's leading bid is refused", async ({ page }) => {
  const [lotId, colleague] = [await createLot(), await createBuyer()];
  await submitBid(colleague, lotId, 8000);
  await signIn(page, await createBuyer({ companyId: colleague.companyId }), `/vehicles/${lotId}`);
  await placeSuggestedBid(page);
  await expect(findText(page, 'Your company is already leading.')).toBeVisible();
});

test('acceptance check 9: a won lot appears as a purchase awaiting payment', async ({ page }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer);
  const lotId = await createLot(
    { lotEndsAt: formatTimeFromNow(25) },
    await createAuction({ extensionSec: 0 }),
  );
  await submitBid(await createBuyer(), lotId, 8000);
  await page.goto(`/vehicles/${lotId}`);
  await placeSuggestedBid(page);
  await expect(findText(page, 'Leading')).toBeVisible();

  await expect
    .poll(() => sendAsBuyer(buyer, 'GET', `/vehicles/${lotId}`), { timeout: 60_000 })
    .toMatchObject({ status: 'sold' });
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Activity');
  await expect(findText(page, 'Awaiting payment')).toBeVisible();
});
