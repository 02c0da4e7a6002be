import { expect, findText, signIn, submitSignInForm, test } from '../support/app';
import { createBuyer, upsertCompany } from '../support/backend';

test('acceptance check 1: a suspended company gets the message and does not reach Home', async ({ page }) => {
  const buyer = await createBuyer({ companyId: await upsertCompany(undefined, { status: 'suspended' }) });
  await page.goto('/');
  await submitSignInForm(page, buyer);
  await expect(findText(page, 'Your company account is suspended')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
});

test('the session survives a restart of the app', async ({ page }) => {
  await signIn(page, await createBuyer());
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});
