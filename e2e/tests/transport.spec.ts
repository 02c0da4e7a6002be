import { randomUUID } from 'node:crypto';
import { expect, findText, signIn, test } from '../support/app';
import { createBuyer, createLot, createPurchase, sendAsBuyer, sendAsOperator } from '../support/backend';

const BERLIN = { deliveryCountry: 'DE', deliveryPostcode: '10115' };

test('acceptance check 8: a quote follows the tariff, and a route without one is not available', async ({
  page,
}) => {
  const buyer = await createBuyer();
  const vehicleId = await createLot();
  const quote = await sendAsBuyer(buyer, 'POST', '/transport-quotes', {
    vehicleId,
    destCountry: 'DE',
    destPostcode: '10115',
    service: 'standard',
  });
  // The seeded tariff from NL to DE is €150 plus 58 cents a km.
  const expectedPriceEur = Math.ceil((15_000 + 58 * quote.distanceKm) / 100);

  await signIn(page, buyer, `/vehicles/${vehicleId}`);
  await page.getByRole('button', { name: /Transport estimate/ }).click();
  await page.getByRole('textbox', { name: 'Postcode' }).fill('10115');
  await expect(page.getByRole('radio', { name: /Standard/, checked: true })).toContainText(
    `€${expectedPriceEur}`,
  );
  await expect(findText(page, `Tariff ${quote.tariffVersion}`)).toBeVisible();

  await page.getByRole('combobox', { name: 'Country' }).selectOption('PT');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('4000-008');
  await expect(findText(page, 'Transport not available for this route.')).toBeVisible();
});

test('a won vehicle is booked once, and the purchase shows the booking', async ({ page }) => {
  const buyer = await createBuyer();
  await sendAsBuyer(buyer, 'PATCH', '/me', BERLIN);
  const purchaseId = await createPurchase(buyer);

  await signIn(page, buyer, `/purchases/${purchaseId}`);
  await page.getByRole('button', { name: 'Book transport' }).click();
  await page.getByRole('button', { name: 'Add transport to purchase' }).click();
  await page.getByRole('textbox', { name: 'Street and number' }).fill('Chausseestraße 48');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+49 30 23125 048');
  await page.getByRole('button', { name: /^Book transport for €/ }).dblclick();

  await expect(findText(page, 'Chausseestraße 48, 10115 Berlin')).toBeVisible();
  const { items } = await sendAsOperator('GET', '/transport-orders');
  expect(items.filter((order: { purchaseId: string }) => order.purchaseId === purchaseId)).toHaveLength(1);
});

test('saving a delivery address prices the vehicle', async ({ page }) => {
  await sendAsOperator('PUT', `/tariffs/${randomUUID()}`, {
    version: 'flat',
    fromCountry: 'SI',
    toCountry: 'DE',
    baseEur: 600,
    perKmEur: 0,
    expressFactor: 1.5,
    leadDays: 7,
  });
  const vehicleId = await createLot({ locationCountry: 'SI', locationPostcode: '1000' });
  await signIn(page, await createBuyer(), `/vehicles/${vehicleId}`);
  await page.getByRole('button', { name: 'Add delivery address' }).click();
  await page.getByRole('textbox', { name: 'Postcode' }).fill('D-01067');
  await expect(findText(page, 'Dresden')).toBeVisible();
  await page.getByRole('button', { name: 'Save delivery address' }).click();
  await expect(page.getByRole('button', { name: /Transport estimate/ })).toContainText('€8,600 total');
});
