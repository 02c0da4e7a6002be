import { randomUUID } from 'node:crypto';
import { expect, findText, signIn, submitSignInForm, test } from '../support/app';
import { createBuyer, upsertCompany } from '../support/backend';
import { waitForResetLink } from '../support/purchases';

test('acceptance check 1: a suspended company gets the message and does not reach Home', async ({ page }) => {
  const buyer = await createBuyer({ companyId: await upsertCompany(undefined, { status: 'suspended' }) });
  await page.goto('/');
  await submitSignInForm(page, buyer);
  await expect(findText(page, 'Your company account is suspended')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
});

test('the session survives a restart of the app', async ({ page }) => {
  await signIn(page, await createBuyer());
  await expect.poll(() => page.evaluate('services.tokenStorage.load()')).not.toBeNull();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('a forgotten password is reset through the mailed link', async ({ page }) => {
  const { email } = await createBuyer();
  const password = randomUUID();
  await page.goto('/');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(findText(page, 'Check your e-mail')).toBeVisible();

  await page.goto(await waitForResetLink(email));
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Your password is saved' })).toBeVisible();

  await signIn(page, { email, password });
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});
