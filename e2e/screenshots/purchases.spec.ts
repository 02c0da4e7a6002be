import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, findText, signIn, test } from '../support/app';
import { createBuyer, sendAsBuyer } from '../support/backend';
import { createDeliveredPurchase } from '../support/purchases';
import { accounts, captureScreen, simulateApiState } from '../support/screenshots';

const DESCRIPTION =
  'The rear door has a scratch of about 10 cm below the handle. It is not in the damage report.';

/** Runs in the page. Every upload then reports 60% and never ends. */
function stallUploads(): void {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    if (body instanceof FormData) {
      this.upload.dispatchEvent(
        new ProgressEvent('progress', { lengthComputable: true, loaded: 60, total: 100 }),
      );
    } else {
      send.call(this, body);
    }
  };
}

async function openSeededPurchase(
  page: Page,
  status: string,
  claimRestriction: string | null,
): Promise<void> {
  const { items } = await sendAsBuyer(accounts.buyer, 'GET', '/purchases');
  const purchase = items.find(item => item.status === status && item.claimRestriction === claimRestriction);
  await signIn(page, accounts.buyer, `/purchases/${purchase.id}`);
  await expect(page.getByTestId('report-claim')).toBeVisible();
}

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
  await captureScreen(page, '13e-purchase-past-claim');
  await page.getByTestId('claim-photo').first().click();
  await captureScreen(page, '13f-claim-photo');
});

test('claim form', async ({ page }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, `/purchases/${await createDeliveredPurchase(buyer, 2.5)}`);
  await expect(page.getByTestId('report-claim')).toBeVisible();
  await captureScreen(page, '13-purchase-detail');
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

test('claim upload', async ({ page }) => {
  const buyer = await createBuyer();
  await signIn(page, buyer, `/purchases/${await createDeliveredPurchase(buyer, 1)}`);
  await page.getByTestId('report-claim').click();
  await page.getByRole('combobox').selectOption('damage');
  await page.getByRole('textbox').fill(DESCRIPTION);
  await page.getByTestId('open-gallery').click();
  await expect(findText(page, '2 / 10')).toBeVisible();

  await page.evaluate(stallUploads);
  await page.getByTestId('submit-claim').click();
  await expect(findText(page, '60%')).toBeVisible();
  await captureScreen(page, '14d-claim-uploading');
});

for (const state of ['loading', 'error'] as const) {
  test(`purchase, ${state}`, async ({ page }) => {
    await simulateApiState(page, '/purchases/', state);
    await signIn(page, accounts.buyer, `/purchases/${randomUUID()}`);
    await captureScreen(page, `13g-purchase-${state}`);
  });
}

test('unknown purchase', async ({ page }) => {
  await signIn(page, accounts.buyer, `/purchases/${randomUUID()}`);
  await captureScreen(page, '13h-purchase-not-found');
});
