import { expect, findText, signIn, test } from '../support/app';
import { createBuyer, sendAsBuyer, sendAsOperator } from '../support/backend';
import { createDeliveredPurchase } from '../support/purchases';

const DESCRIPTION = 'The sliding door has a dent.\nIt is not in the damage report.';

async function fillClaimForm(page) {
  await page.getByRole('button', { name: 'Report a claim' }).click();
  await page.getByRole('combobox', { name: 'What is the problem?' }).selectOption('damage');
  await page.getByRole('textbox', { name: 'Description' }).fill(DESCRIPTION);
  await page.getByRole('button', { name: 'Gallery' }).click();
  await expect(findText(page, '2 / 10')).toBeVisible();
}

/** Runs in the page. Saving is asynchronous, and a reload aborts a write that has not committed. */
function readStoredDrafts(): Promise<string> {
  return new Promise(resolve => {
    const openRequest = indexedDB.open('claim-drafts');
    openRequest.onsuccess = () => {
      const [storeName] = openRequest.result.objectStoreNames;
      const readRequest = openRequest.result.transaction(storeName).objectStore(storeName).getAll();
      readRequest.onsuccess = () => resolve(JSON.stringify(readRequest.result));
    };
  });
}

test('acceptance check 11: 8 days after delivery, a claim is unavailable with its reason', async ({
  page,
}) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, `/purchases/${await createDeliveredPurchase(buyer, 8)}`);
  await expect(page.getByRole('button', { name: 'Report a claim' })).toBeDisabled();
  await expect(findText(page, /^The 7-day claim period ended on \d+ \w+\.$/)).toBeVisible();
});

test('a claim with photos from the gallery and the camera is stored and decided', async ({ page }) => {
  const buyer = await createBuyer();
  const purchaseId = await createDeliveredPurchase(buyer, 1);
  await signIn(page, buyer, `/purchases/${purchaseId}`);
  await fillClaimForm(page);
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(findText(page, '3 of 10 photos')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Submit claim' }).click();
  await expect(findText(page, 'Claim open')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 3 of 3' })).toBeVisible();

  const { items } = await sendAsBuyer(buyer, 'GET', `/purchases/${purchaseId}/claims`);
  expect(items).toMatchObject([{ category: 'damage', description: DESCRIPTION }]);
  await sendAsOperator('PATCH', `/claims/${items[0].id}`, { status: 'resolved' });
  await page.reload();
  await expect(findText(page, 'Resolved')).toBeVisible();
});

test('a claim whose response is lost is stored once', async ({ page }) => {
  const buyer = await createBuyer();
  const purchaseId = await createDeliveredPurchase(buyer, 1);
  await signIn(page, buyer, `/purchases/${purchaseId}`);
  await page.getByRole('button', { name: 'Report a claim' }).click();
  await page.getByRole('combobox', { name: 'What is the problem?' }).selectOption('documents');
  await page.getByRole('textbox', { name: 'Description' }).fill(DESCRIPTION);
  await page.route('**/claims', async route => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Submit claim' }).click();
  await expect(findText(page, 'Claim submitted')).toBeVisible();
  await expect(findText(page, 'Claim open')).toBeVisible();
  expect((await sendAsBuyer(buyer, 'GET', `/purchases/${purchaseId}/claims`)).items).toHaveLength(1);
});

test('a draft survives a restart of the app', async ({ page }) => {
  const buyer = await createBuyer();
  const path = `/purchases/${await createDeliveredPurchase(buyer, 1)}`;
  await signIn(page, buyer, path);
  await fillClaimForm(page);
  await expect.poll(() => page.evaluate(readStoredDrafts)).toContain('estate-blue-rear');
  await page.goto(path);
  await page.getByRole('button', { name: 'Continue your claim' }).click();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(DESCRIPTION);
});
