import { signIn, test } from '../support/app';
import { createBuyer, sendAsBuyer, upsertCompany } from '../support/backend';
import { accounts, captureScreen, simulateApiState } from '../support/screenshots';

test('profile', async ({ page, context }) => {
  await signIn(page, accounts.buyer, '/profile');
  await captureScreen(page, '18-profile');
  await context.setOffline(true);
  await captureScreen(page, '18-profile-offline');
});

for (const sheetName of ['preferred-makes', 'preferred-countries', 'language', 'sign-out']) {
  test(`${sheetName} sheet`, async ({ page }) => {
    await signIn(page, accounts.buyer, '/profile');
    await page.getByTestId(sheetName).click();
    await captureScreen(page, `18-profile-${sheetName}`);
  });
}

for (const state of ['loading', 'error'] as const) {
  test(`preferred-makes sheet, ${state}`, async ({ page }) => {
    await simulateApiState(page, '/vehicles/summary', state);
    await signIn(page, await createBuyer(), '/profile');
    await page.getByTestId('preferred-makes').click();
    await captureScreen(page, `18-profile-preferred-makes-${state}`);
  });
}

test('long names', async ({ page }) => {
  const companyId = await upsertCompany(undefined, {
    name: 'Kraftfahrzeughandelsgesellschaft Niederrhein-Westmünsterland mbH & Co. KG',
  });
  const buyer = await createBuyer({
    companyId,
    isAdmin: true,
    name: 'Maximiliane-Charlotte von Hohenzollern',
  });
  await sendAsBuyer(buyer, 'PATCH', '/me', {
    preferredMakes: ['Mercedes-AMG', 'Lamborghini', 'Rolls-Royce'],
  });
  await signIn(page, buyer, '/profile');
  await captureScreen(page, '18-profile-long-names');
});
