import { randomUUID } from 'node:crypto';
import { expect, findText, signIn, test } from '../support/app';
import { createBuyer, sendAsBuyer } from '../support/backend';
import { createDeliveredPurchase } from '../support/purchases';
import { accounts, captureScreen } from '../support/screenshots';
import { API_URL } from '../support/stack.mjs';

const DESCRIPTION =
  'The rear door has a scratch of about 10 cm below the handle. It is not in the damage report.';

async function limitUploadSpeed(session, bytesPerSec) {
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSec,
  });
}

async function openSeededPurchase(page, status, claimRestriction) {
  const { items } = await sendAsBuyer(accounts.buyer, 'GET', '/purchases');
  const purchase = items.find(item => item.status === status && item.claimRestriction === claimRestriction);
  await signIn(page, accounts.buyer, `/purchases/${purchase.id}`);
  await expect(page.getByTestId('report-claim')).toBeVisible();
}

test('purchase list', async ({ page }) => {
  await signIn(page, accounts.buyer, '/activity?section=purchases');
  await expect(page.getByTestId('purchase-item').first()).toBeVisible();
  await captureScreen(page, '12b-activity-purchases');
});

for (const [name, status, claimRestriction] of [
  ['13b-purchase-awaiting-payment', 'awaiting_payment', 'not_delivered'],
  ['13c-purchase-claim-open', 'claim_open', 'claim_open'],
  ['13d-purchase-claim-period-over', 'delivered', 'period_over'],
]) {
  test(name, async ({ page }) => {
    await openSeededPurchase(page, status, claimRestriction);
    await captureScreen(page, name);
  });
}

test('delivered purchase with a past claim', async ({ page }) => {
  await openSeededPurchase(page, 'delivered', null);
  await captureScreen(page, '13-purchase-detail');
  await page.getByTestId('claim-photo').first().scrollIntoViewIfNeeded();
  await captureScreen(page, '13e-purchase-past-claim');
  await page.getByTestId('claim-photo').first().click();
  await captureScreen(page, '13f-claim-photo');
});

test('claim form', async ({ page }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, `/purchases/${await createDeliveredPurchase(buyer, 2.5)}`);
  await page.getByTestId('report-claim').click();
  await page.evaluate('services.camera.access = "denied"');
  await page.getByTestId('open-camera').click();
  await page.getByTestId('submit-claim').click();
  await captureScreen(page, '14b-claim-form-errors');

  await page.getByRole('combobox').selectOption('damage');
  await page.getByRole('textbox').fill(DESCRIPTION);
  await page.getByTestId('open-gallery').click();
  await captureScreen(page, '14-claim-form');

  await page.evaluate('services.camera.access = "granted"');
  await page.getByTestId('open-camera').click();
  await page.getByTestId('shutter').click();
  await captureScreen(page, '14c-camera');
  await page.getByTestId('close-camera').click();

  const json = { code: 'unsupported_media_type', message: '', fields: [{ field: 'photos.1', message: '' }] };
  await page.route('**/claims', route => route.fulfill({ status: 415, json }));
  await page.getByTestId('submit-claim').click();
  await captureScreen(page, '14e-claim-photo-refused');
});

test('claim upload', async ({ page, context }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, `/purchases/${await createDeliveredPurchase(buyer, 1)}`);
  await page.getByTestId('report-claim').click();
  await page.getByRole('combobox').selectOption('damage');
  await page.getByRole('textbox').fill(DESCRIPTION);
  await page.getByTestId('open-gallery').click();
  await expect(findText(page, '2 / 10')).toBeVisible();

  const session = await context.newCDPSession(page);
  await limitUploadSpeed(session, 5000);
  await page.getByTestId('submit-claim').click();
  await expect(page.getByRole('progressbar', { name: 'Sending your claim' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  );
  await limitUploadSpeed(session, 1);
  await captureScreen(page, '14d-claim-uploading');
});

test('loading and unknown purchase', async ({ page }) => {
  const purchaseId = randomUUID();
  const pendingRoute = new Promise(resolve => page.route(`${API_URL}/purchases/${purchaseId}`, resolve));
  await signIn(page, accounts.buyer, `/purchases/${purchaseId}`);
  await captureScreen(page, '13g-purchase-loading');
  await (await pendingRoute).continue();
  await captureScreen(page, '13h-purchase-not-found');
});
