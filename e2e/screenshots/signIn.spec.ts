import { expect, submitSignInForm, test } from '../support/app';
import { createBuyer } from '../support/backend';
import { waitForResetLink } from '../support/purchases';
import { accounts, captureScreen } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, '01-sign-in');
  await submitSignInForm(page, accounts.suspended);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, '01b-sign-in-suspended');
});

test('password reset', async ({ page }) => {
  const { email, password } = await createBuyer();
  await page.goto('/');
  await page.getByTestId('forgot-password').click();
  await captureScreen(page, '01c-forgot-password');
  await page.getByRole('textbox').fill(email);
  await page.getByTestId('send-reset-link').click();
  const link = await waitForResetLink(email);
  await captureScreen(page, '01d-forgot-password-sent');

  await page.goto(link);
  await captureScreen(page, '01e-reset-page');
  await page.locator('#password').fill(password);
  await page.locator('#confirmation').fill(password);
  await page.getByRole('button').click();
  await captureScreen(page, '01f-reset-page-saved');
  await page.goto(link);
  await captureScreen(page, '01g-reset-page-expired');
});
